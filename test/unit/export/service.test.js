import {exportFile, isExportable} from '../../../services/export-service';
import {diveOf} from '../../support/planning';
import {readCsv, readUddf} from './read-back';
import {
  DIVERS,
  fileOf,
  outOfRange,
  partlyDived,
  season,
  tripOf,
  wreck,
} from './samples';

const partly = tripOf([wreck(), outOfRange(), wreck()]);
const lost = tripOf([null, wreck()], {name: 'Lost'});

test('a dive out of range, lost or blocked is not exportable', () => {
  expect(partly.tripDives.map(each => isExportable(each, null))).toEqual([
    true,
    false,
    false,
  ]);
  expect(lost.tripDives.map(each => isExportable(each, null))).toEqual([
    false,
    false,
  ]);
});

describe.each([
  ['uddf', 'application/xml', file => readUddf(file).dives],
  ['csv', 'text/csv', readCsv],
])('%s', (format, mimeType, divesIn) => {
  test('leaves out dives with no plan, and trips that have no other', () => {
    const file = fileOf(format, [lost, partly, {...lost, tripDives: []}]);
    expect(divesIn(file)).toHaveLength(1);
    expect(file.text).not.toContain('Lost');
  });

  test('is still a readable file with nothing to export', () => {
    expect(divesIn(fileOf(format, [lost]))).toEqual([]);
  });

  test('pauses once for each dive written', () => {
    const work = exportFile(format, [...season(), partly], DIVERS);
    expect([...work]).toHaveLength(6);
  });

  test.each([
    ['2027-06-12-Bow-stern', [tripOf([wreck({name: '../Bow & stern'})])]],
    ['2027-06-12-Reef-dive-1', [tripOf([diveOf('18/25')])]],
    ['2027-12-31-Lake', season().slice(1)],
    ['Shotline-planned-dives', season()],
    ['Shotline-dives', [partlyDived(), ...season()]],
  ])('is named %s', (stem, trips) => {
    expect(fileOf(format, trips)).toMatchObject({
      name: `${stem}.${format}`,
      mimeType,
    });
  });
});
