import {teamDive} from '../../../dev/bench/libraries';
import {wrap, wrappedText} from '../../../services/storage/versioned';
import {saveDive} from '../../../state/edits/dives';

test('a file put together from its records’ texts is their plain JSON, after an edit too', () => {
  const library = teamDive();
  const edited = {...library.dives[3], notes: '"],\n潜水 🤿'};
  const {dives} = saveDive(edited)(library);
  for (const data of [...Object.values(library), dives, []]) {
    expect(wrappedText(data)).toBe(JSON.stringify(wrap(data)));
  }
});
