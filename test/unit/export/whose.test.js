import {isExportable} from '../../../services/export-service';
import {cylinder, diveOf, kitOf} from '../../support/planning';
import {readCsv, readUddf} from './read-back';
import {DIVERS, fileOf, tripOf} from './samples';

const buddy = kitOf('-9', {gases: [[32, 0, cylinder(15)]], gf: [50, 85]});
const trip = tripOf([diveOf('30/25', {buddies: [buddy]}), diveOf('12/30')]);
const [lead, own] = trip.tripDives[0].results;

test("a buddy's CSV has their own plan, gas and gradient factors", () => {
  expect(own.totalRunTimeMin).toBeLessThan(lead.totalRunTimeMin - 5);
  expect(readCsv(fileOf('csv', [trip], DIVERS, '-9'))).toMatchObject([
    {
      Diver: 'Buddy',
      Gases: 'EAN32',
      'Cylinder size (l)': '15',
      'GF high': '85',
      'Run time (min)': String(Math.ceil(own.totalRunTimeMin)),
      Notes: expect.stringContaining('Buddies: Me'),
    },
  ]);
});

test("a buddy's UDDF is theirs, and is named for them", () => {
  const file = fileOf('uddf', [trip], DIVERS, '-9');
  const {diver, dives} = readUddf(file);
  expect(file.name).toBe('2027-06-12-Reef-dive-1-Buddy.uddf');
  expect(diver.owner.personal.firstname).toBe('Buddy');
  expect(diver.buddy).toMatchObject([{personal: {firstname: 'Me'}}]);
  expect(dives).toMatchObject([{switches: [[0, [32, 0]]]}]);
});

test('a dive that does not list them is not theirs to export', () => {
  expect(trip.tripDives.map(each => isExportable(each, '-9'))).toEqual([
    true,
    false,
  ]);
});
