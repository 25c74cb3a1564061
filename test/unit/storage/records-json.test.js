import {recordsJson} from '../../../services/storage/records-json';
import {fixturesOf} from './fixtures';
import {atDepth, edited} from './records';

test('gives the text that JSON.stringify gives, also after an edit', () => {
  const data = {...JSON.parse(fixturesOf(2).backup).data, notices: undefined};
  const deeper = edited(data, 'dives', data.dives[0].id, atDepth(31));
  for (const each of [data, deeper]) {
    expect(recordsJson(each)).toBe(JSON.stringify(each));
  }
});
