import {withKit} from '../../../models/team';
import {auditTrip} from '../../support/numerical/audit-trip';
import {diveOf, tripDivesOf} from '../../support/planning';
import {
  EXTREME,
  ORDINARY,
  randomTrip,
  withLoopsAndFeet,
} from '../../support/random-trips';

const TEAMS = {dives: 4, levels: 2, divers: 4};

/** `SWEEP=100` runs a hundred times as many. */
const SCALE = Number(process.env.SWEEP ?? 1);

const sweep = (count, style, shape) => {
  const faults = [];
  const tally = {deco: 0, noStop: 0, noStopDepth: 0, overLine: 0, bailouts: 0};
  for (let seed = 1; seed <= count * SCALE; seed++) {
    const {site, dives, diverIds} = randomTrip(seed, style, shape);
    const tripDives = tripDivesOf(dives, site);
    faults.push(
      ...auditTrip(tripDives, site, diverIds).map(
        fault => `seed ${seed}, ${fault}`,
      ),
    );
    for (const {kind, reason = kind, bailout} of tripDives.flatMap(
      tripDive => tripDive.results,
    )) {
      tally[reason] = (tally[reason] ?? 0) + 1;
      tally.bailouts += bailout?.kind === 'deco';
    }
  }
  return {faults, tally};
};

describe('integrating dP/dt finds every hold long enough, and none longer', () => {
  test.each([
    ['square dives', 1100, {}],
    ['multi-level dives', 400, {levels: 4}],
    ['team trips', 80, TEAMS],
  ])('on ordinary %s, which are hardly ever refused', (_, count, shape) => {
    const {faults, tally} = sweep(count, ORDINARY, shape);
    expect(faults).toEqual([]);
    expect(tally.noStopDepth + tally.overLine).toBeLessThan(
      tally.deco / 10_000,
    );
    expect(tally.deco + tally.noStop).toBeGreaterThan(count * 0.95);
    expect(tally.deco).toBeGreaterThan(count / 2);
  });

  test.each([
    ['square dives', 500, {}],
    ['multi-level dives', 300, {levels: 10}],
    ['team trips', 80, TEAMS],
  ])('on extreme %s', (_, count, shape) => {
    const {faults, tally} = sweep(count, EXTREME, shape);
    expect(faults).toEqual([]);
    expect(tally.deco).toBeGreaterThan(count / 15);
  });

  test.each([
    ['ordinary square dives', 400, ORDINARY, {}],
    ['ordinary multi-level dives', 200, ORDINARY, {levels: 4}],
    ['ordinary mixed teams', 50, ORDINARY, TEAMS],
    ['extreme multi-level dives', 300, EXTREME, {levels: 5}],
    ['extreme mixed teams', 80, EXTREME, TEAMS],
  ])(
    'with loops, bailouts, level gases and feet, on %s',
    (_, count, style, shape) => {
      const {faults, tally} = sweep(count, withLoopsAndFeet(style), shape);
      expect(faults).toEqual([]);
      expect(tally.bailouts).toBeGreaterThan(
        count / (style === ORDINARY ? 4 : 30),
      );
    },
  );
});

test.each([
  ['40/20', {gfHigh: 68}, 'over the line'],
  ['40/20', {gfHigh: 68}, 'too short at 3 m'],
  ['40/20', {gfHigh: 73}, 'too long at 3 m'],
  ['40/20', {gfLow: 12}, 'too short at 21 m'],
  ['18/33', {gfHigh: 68}, 'needs stops'],
  ['18/34', {gfHigh: 73}, 'needs no stops'],
  ['18/20', {gfHigh: 68}, 'limit too long'],
  ['18/20', {gfHigh: 73}, 'limit too short'],
])(
  'the check objects to %s at GF 30/70 for %j: %s',
  (levels, change, fault) => {
    const [tripDive] = tripDivesOf([diveOf(levels)]);
    const mismatched = {...tripDive, dive: withKit(tripDive.dive, 0, change)};
    const site = {elevationM: 0};
    expect(auditTrip([mismatched], site, ['me']).join()).toContain(fault);
  },
);
