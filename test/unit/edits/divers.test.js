import {deleteDiver, saveDiver} from '../../../state/edits/divers';
import {aLibrary} from '../storage/records';
import {edited} from '../trips/trips';

describe('deleting a diver', () => {
  const teams = ({dives}) =>
    dives.map(dive =>
      [
        ...dive.team.map(kit => kit.diverId),
        ...dive.offTeam.map(({diverId}) => `(${diverId})`),
      ].join(' '),
    );

  test('is refused while they are on a dive', () => {
    expect(() => deleteDiver('buddy')(aLibrary())).toThrow('in use');
  });

  test.each([
    ['guide', undefined, ['me buddy', 'me', 'me']],
    ['me', 'guide', ['guide buddy', 'guide', 'guide']],
    ['me', 'buddy', ['buddy', 'buddy (guide)', 'buddy']],
    ['buddy', 'me', ['me', 'me (guide)', 'me']],
  ])('%s, with heir %s, lists nobody twice', (diverId, heirId, expected) => {
    expect(teams(edited(aLibrary(), deleteDiver(diverId, heirId)))).toEqual(
      expected,
    );
  });
});

test('saving a diver drops only their own deleted mixes', () => {
  const library = aLibrary();
  const {gases} = edited(
    library,
    saveDiver(library.divers[0], [library.gases[0]]),
  );
  expect(gases.map(({id}) => id).sort()).toEqual([
    'buddy-air',
    'guide-air',
    'me-air',
  ]);
});
