import {dive, startLibrary} from '../../../dev/library-builder';
import {isoDateTime} from '../../../models/clock';
import {isValidDive} from '../../../models/dive';
import {newTrip} from '../../../models/trip';
import {
  likeliestTrip,
  loggedElevationM,
} from '../../../services/log/candidates';
import {diveXml, square, uddfOf} from '../../support/logs';
import {importing} from './importing';

/** Planned for 09:00, 11:30 and 14:00. */
const planned = () => {
  const {library, addTrip, buddies} = startLibrary();
  addTrip({name: 'Winter', startDate: '2027-01-12'}, [dive('Ice', 9, 20)]);
  addTrip(
    {name: 'Reef', startDate: '2027-06-12'},
    ['Wall', 'Arch', 'Bay'].map(name => ({
      ...dive(name, 18, 28, 120),
      buddies,
    })),
  );
  return [library, library.trips[1]];
};

const logOf = (...times) =>
  uddfOf(
    times.map((time, i) => diveXml(`2027-06-12T${time}`, square(20 + i, 40))),
  );
const timeline = ({tripDives}) =>
  tripDives.map(
    each =>
      `${each.dive.name || '-'} ${isoDateTime(each.startMin).slice(11, 16)}${
        each.dived.length ? ' dived' : ''
      }`,
  );

test('a late day still matches dive for dive, and the next plan follows it', () => {
  const [library, trip] = planned();
  const result = importing(logOf('10:20', '13:00'), library, trip);
  expect(likeliestTrip(result.candidates, library)).toBe(trip);
  expect(timeline(result)).toEqual([
    'Wall 10:20 dived',
    'Arch 13:00 dived',
    'Bay 15:40',
  ]);
  expect(result.tripDives[0].dive.levels).toMatchObject([
    {depthM: 18, timeMin: 28},
  ]);
  expect(result.tripDives[0].dived.map(each => each.maxDepthM)).toEqual([
    20, 20, 20,
  ]);
});

test('the rest are added where their times put them, and move no plan', () => {
  const byNumber = {2: {diveId: null}};
  const result = importing(logOf('04:30', '10:00', '19:00'), ...planned(), {
    byNumber,
  });
  expect(timeline(result)).toEqual([
    '- 04:30 dived',
    'Wall 09:00',
    '- 10:00 dived',
    'Arch 11:30',
    'Bay 14:00',
    '- 19:00 dived',
  ]);
  expect(result.library.dives.every(isValidDive)).toBe(true);
});

test('a file opened twice adds nothing twice, even if its clock was corrected', () => {
  const file = logOf('03:05', '14:00');
  const first = importing(file, ...planned(), {shiftMin: 360});
  const second = importing(file, first.library, first.trip);
  expect(timeline(first)).toEqual([
    'Wall 09:05 dived',
    'Arch 11:45',
    'Bay 14:15',
    '- 20:00 dived',
  ]);
  expect(second.rows).toMatchObject([
    {knownIn: first.trip},
    {knownIn: first.trip},
  ]);
  expect(second.library).toEqual(first.library);
});

test("a second computer replaces no log unasked, and a buddy's becomes their own", () => {
  const {library, trip} = importing(logOf('09:00'), ...planned());
  const other = uddfOf([diveXml('2027-06-12T09:01', square(23, 40))]);
  expect(importing(other, library, trip).rows).toMatchObject([
    {replacesLog: true, isTicked: false},
  ]);
  const {tripDives} = importing(other, library, trip, {
    diverId: library.divers[1].id,
  });
  expect(tripDives[0].dived.map(each => each.maxDepthM)).toEqual([20, 23, 20]);
});

test('a dive that a file has twice is added once, and an overlap is marked', () => {
  const [once, during] = ['09:00', '09:20'].map(time =>
    diveXml(`2027-06-12T${time}`, square(20, 40)),
  );
  expect(
    importing(uddfOf([once, once, during]), ...planned()).rows,
  ).toMatchObject([
    {isTicked: true, overlaps: false},
    {isTicked: false, knownIn: 'file'},
    {overlaps: true},
  ]);
});

test('a dive with no gas is added only on the gas that the user gives', () => {
  const file = uddfOf([diveXml('2027-06-12T09:00', square(20, 40, ''))], []);
  expect(() => importing(file, ...planned())).toThrow('guessed');
  const {tripDives} = importing(file, ...planned(), {
    mix: {o2Pct: 36, hePct: 0},
  });
  expect(tripDives[0].dived.map(each => each.segments[0].gas.o2Pct)).toEqual([
    36, 32, 32,
  ]);
});

test('nothing personal is kept', () => {
  expect(
    JSON.stringify(importing(logOf('09:00', '19:00'), ...planned()).library),
  ).not.toMatch(/4711|27\.1234/);
});

test('a logged surface pressure gives an elevation', () => {
  const before = '<surfacepressure>81500</surfacepressure>';
  const file = uddfOf([diveXml('2027-06-12T09:00', square(20, 40), {before})]);
  expect(loggedElevationM(importing(file, ...planned()).candidates)).toBe(1800);
});

describe('a new trip from a logbook', () => {
  const days = [
    ...Array.from({length: 250}, (_, week) => week * 7),
    1750,
    1751,
  ];
  const file = uddfOf(
    days.map(day =>
      diveXml(isoDateTime((18_000 + day) * 1440 + 600), square(18, 40)),
    ),
  );
  const start = decisions =>
    importing(file, planned()[0], newTrip('Log', '2027-01-01'), decisions);

  test('starts with the latest run of dives', () => {
    expect(start().trip).toMatchObject({
      startDate: '2024-01-28',
      dayStartMin: 600,
      diveIds: {length: 2},
    });
  });

  test('takes the latest 200 at most', () => {
    const {rows, trip} = start({ticks: 'all'});
    expect(trip.diveIds).toHaveLength(200);
    expect(rows.findIndex(row => row.isTicked)).toBe(52);
  });
});
