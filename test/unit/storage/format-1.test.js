import {isoDateTime} from '../../../models/clock';
import {isValidDive} from '../../../models/dive';
import {divesToReview} from '../../../models/review';
import {parseBackup} from '../../../services/backup-service';
import {fixturesOf} from './fixtures';
import {edited, idsOf, without} from './records';

const file = JSON.parse(fixturesOf(1).backup);
const old = file.data;
const upgraded = data => parseBackup(JSON.stringify({...file, data})).library;
const library = upgraded(old);
const [wreck, second, lake] = library.dives;

const startOf = ({start}) =>
  start.kind === 'clock' ? isoDateTime(start.clockMin) : start.intervalMin;

test('every record opens, and within the limits', () => {
  for (const collection of ['trips', 'dives', 'divers', 'gases']) {
    expect(idsOf(library[collection])).toEqual(idsOf(old[collection]));
  }
  expect(library.dives.every(isValidDive)).toBe(true);
});

test('a dive takes its limits from the settings, and keeps its 3 m stops', () => {
  expect(wreck.options).toMatchObject({
    units: 'metric',
    lastStopM: 6,
    ppO2Bottom: 1.3,
    ppO2Deco: 1.6,
    decoAscentRate: 3,
    switchMin: 2,
    oxygenBreaks: {onMin: 12, offMin: 6},
    turnRule: 'halves',
    sharedSchedule: true,
  });
});

test('imperial rates that were never typed become 60 and 30 ft/min, for new dives only', () => {
  const withRates = (units, descentRate, ascentRate) =>
    upgraded({
      ...old,
      settings: {...old.settings, units, descentRate, ascentRate},
    });
  const {settings, dives} = withRates('imperial', 18, 9);
  expect(settings).toEqual({
    ...old.settings,
    descentRate: expect.closeTo(18.288, 9),
    ascentRate: expect.closeTo(9.144, 9),
  });
  expect(dives[0].options).toMatchObject({descentRate: 18, ascentRate: 9});
  expect(withRates('imperial', 18, 6).settings.ascentRate).toBe(6);
  expect(withRates('metric', 18, 9).settings.ascentRate).toBe(9);
});

test('only the old default stress factor changes', () => {
  const own = upgraded(edited(old, 'dives', 'r1', {stressFactor: 1.4}));
  expect(wreck.options.stressFactor).toBe(2);
  expect(own.dives[0].options.stressFactor).toBe(1.4);
});

test('a what-if that read 10 ft is 10 ft, and one of 3 m is 3 m', () => {
  const metric = upgraded({
    ...old,
    settings: {...old.settings, units: 'metric'},
  });
  expect(wreck.options.whatIfDepthM).toBeCloseTo(3.048, 9);
  expect(metric.dives[0].options.whatIfDepthM).toBe(3);
});

test('levels, team, gases and notes are kept', () => {
  expect(wreck.team.map(kit => kit.diverId)).toEqual(['me', 'buddy']);
  expect(wreck.team[0].gases).toMatchObject([
    {o2Pct: 15, hePct: 55, cylinders: [{volumeL: 12, startPressureBar: 190}]},
    {name: 'Stage', isTravel: true, switchDepthM: 18},
    {o2Pct: 100, isTravel: false, cylinders: [{volumeL: 12}]},
  ]);
  const {maxDepthM, bottomTimeMin, levels, notes} = old.dives[1];
  expect(second).toMatchObject({
    levels: [{depthM: maxDepthM, timeMin: bottomTimeMin}, ...levels],
    offTeam: [{diverId: 'guide', part: 'satOut'}],
    notes,
  });
});

test('the first dive and the arrival get clock times', () => {
  expect(startOf(lake)).toBe('2027-08-07T10:30:00');
  expect(isoDateTime(library.trips[1].arrival.clockMin)).toBe(
    '2027-08-07T08:00:00',
  );
});

describe('a trip of several days', () => {
  // Format 1 ran these for 21 min, and today's safety stop makes it 25.
  const [gas] = old.dives[0].gases;
  const onAir = {
    ...old.dives[2],
    tripId: 'reef',
    waterType: 'salt',
    gases: [{...gas, o2Pct: 21, hePct: 0}],
    gfLow: 70,
    gfHigh: 85,
    maxDepthM: 30,
    bottomTimeMin: 16,
    levels: [],
    safetyStop: {depthM: 5, timeMin: 5},
  };
  const dives = [
    {...onAir, id: 'a'},
    {...onAir, id: 'b', surfaceIntervalMin: 480},
    {...onAir, id: 'c', surfaceIntervalMin: 700},
    {...onAir, id: 'd', surfaceIntervalMin: 90},
  ];
  const week = {
    ...old,
    dives,
    trips: [{...old.trips[0], diveIds: idsOf(dives)}],
  };

  test('keeps the morning that format 1 showed, and its other intervals', () => {
    expect(upgraded(week).dives.map(startOf)).toEqual([
      '2027-06-12T09:00:00',
      480,
      '2027-06-13T05:22:00',
      90,
    ]);
  });

  test('keeps a lost dive’s place, and guesses no time after it', () => {
    const {trips, dives: left} = upgraded(without(week, 'dives', 'b'));
    expect(trips[0].diveIds).toEqual(['a', 'b', 'c', 'd']);
    expect(left.map(startOf)).toEqual(['2027-06-12T09:00:00', 700, 90]);
  });
});

test('24 L is a twinset, and a profile’s deco mix with no cylinder gets a stage', () => {
  const cylinder = {volumeL: 24, workingPressureBar: 232, reserveBar: 50};
  const {divers, gases} = upgraded(
    edited(edited(old, 'divers', 'me', {cylinder}), 'gases', 'me-50', {
      cylinder: null,
    }),
  );
  expect(divers[0].cylinder).toEqual({...cylinder, volumeL: 12, rig: 'twin'});
  expect(gases[1].cylinders).toMatchObject([{volumeL: 5.7, rig: 'single'}]);
  expect(library.gases[1].cylinders).toMatchObject([{volumeL: 11.1}]);
});

test.each([
  [{}, [1, 1, 2]],
  [{name: 'Spare'}, [1, 1, 1, 1]],
  [{switchDepthM: 3}, [1, 1, 1, 1]],
  [{o2Pct: 15, hePct: 55}, [1, 1, 1, 1]],
])('a further oxygen with %j gives gases of %j cylinders', (own, counts) => {
  const {gases} = old.dives[0];
  const more = {gases: [...gases, {...gases[2], id: 'more', ...own}]};
  const [{team}] = upgraded(edited(old, 'dives', 'r1', more)).dives;
  expect(team[0].gases.map(gas => gas.cylinders.length)).toEqual(counts);
});

test.each([
  ['a revision from a file', {id: 'lake--copy-x', startTimeMin: 640}, ['lake']],
  ['a duplicate', {id: 'twin', name: 'Lake (2)', startTimeMin: 640}, []],
])('%s is the alternative of the right trips', (_what, own, ids) => {
  const {trips} = upgraded({
    ...old,
    trips: [...old.trips, {...old.trips[1], diveIds: ['l2'], ...own}],
    dives: [...old.dives, {...old.dives[2], id: 'l2', tripId: own.id}],
  });
  expect(trips[2]).toMatchObject({
    id: own.id,
    alternativeIds: ids,
    changedAt: null,
  });
});

test('the dive whose oxygen is in a cylinder like the back gas’s is listed for review', () => {
  const toReview = divesToReview(library, library.notices[0].diveIds);
  expect(toReview.map(({dive}) => dive.name)).toEqual(['Wreck']);
});
