import {
  hasPlan,
  isStop,
  plannedReport,
  reportedEntry,
  simplified,
  withTeamAlong,
} from '../../../engine';
import {diveSchema} from '../../../models/dive';
import {
  divedEntrySchema,
  runTimeMinOf,
  withEntries,
} from '../../../models/dived';
import {totalBottomMin} from '../../../models/levels';
import {asDived, stepsOf, withLog} from '../../support/dived';
import {
  AIR,
  diveOf,
  EAN50,
  kitOf,
  loop,
  nameOf,
  OXYGEN,
  tripDivesOf,
} from '../../support/planning';
import {
  EXTREME,
  ORDINARY,
  randomTrip,
  seeded,
  withLoopsAndFeet,
} from '../../support/random-trips';

const divedOf = (dive, member = 0) => tripDivesOf([dive])[0].dived[member];
const typed = (levels, runTimeMin, fields) =>
  divedOf(asDived(diveOf('18/20', fields), {levels, runTimeMin}));
const stopsOf = ({segments}) =>
  segments
    .filter(isStop)
    .map(stop => `${stop.toM}:${Number(stop.durationMin.toFixed(1))}`)
    .join(' ');
const codesOf = ({warnings}) =>
  warnings.map(({severity, code}) => `${severity} ${code}`);

const firstDives = count =>
  Array.from({length: count}, (_, seed) => {
    const style = withLoopsAndFeet(seed % 3 ? ORDINARY : EXTREME);
    const {dives, site} = randomTrip(seed, seed % 2 ? style : ORDINARY, {
      dives: 2,
      levels: 3,
      divers: 2,
    });
    return {seed, dives, site, tripDives: tripDivesOf(dives, site)};
  });

describe('dived as planned', () => {
  test('crosses no line, and changes nothing for the next dive', () => {
    const planned = firstDives(90).filter(({tripDives}) =>
      tripDives[0].results.every(hasPlan),
    );
    expect(planned.length).toBeGreaterThan(60);
    for (const {seed, dives, site, tripDives} of planned) {
      const [first, next] = tripDivesOf(
        [asDived(dives[0], {}, site), ...dives.slice(1)],
        site,
      );
      const stops = tripDive => tripDive?.results.map(plan => plan.stops);
      expect([seed, first.endMin, stops(next)]).toEqual([
        seed,
        tripDives[0].endMin,
        stops(tripDives[1]),
      ]);
      first.dived.forEach((dived, member) => {
        const plan = first.results[member];
        expect([seed, dived.crossing]).toEqual([seed, null]);
        expect(dived.surfacingGfPct).toBeCloseTo(plan.surfacingGfPct, 6);
        expect(dived.cnsPct).toBeCloseTo(plan.cnsPct, 6);
      });
    }
  });

  test('stays as it was when the plan is edited', () => {
    const dive = asDived(diveOf('40/20', {gases: [AIR, EAN50]}));
    const edited = {
      ...diveOf('12/10', {gases: [[32, 0]], gf: [80, 95]}),
      dived: dive.dived,
    };
    expect(divedOf(edited).tissuesAtSurface).toEqual(
      divedOf(dive).tissuesAtSurface,
    );
  });

  test('keeps its profile when an earlier dive grows, and then shows the crossing', () => {
    const second = asDived(diveOf('30/25'), {laterMin: 150});
    const [
      ,
      {
        dived: [dived],
      },
    ] = tripDivesOf([diveOf('40/25'), second]);
    expect(stopsOf(dived)).toBe(stopsOf(divedOf(second)));
    expect(codesOf(dived)).toEqual(['caution crossedLine']);
  });
});

describe('a typed entry', () => {
  test('makes the stops that its levels need', () => {
    expect(stopsOf(typed('40/20', null))).toBe('18:1 15:1 12:1 9:4 6:6 3:16');
  });

  test('takes missing time off the shallowest stops, and says by how much the line was crossed', () => {
    expect(stopsOf(typed('40/20', 45))).toBe('18:1 15:1 12:1 9:4 6:6 3:7.6');
    expect(stopsOf(typed('40/20', 35))).toBe('18:1 15:1 12:1 9:4 6:3.6');
    const dived = typed('40/20', 45);
    expect(dived.surfacingGfPct).toBeGreaterThan(80);
    expect(dived.warnings).toEqual([
      {
        severity: 'caution',
        code: 'crossedLine',
        depthM: 0,
        limitPct: 70,
        gfPct: Math.ceil(dived.surfacingGfPct),
      },
    ]);
  });

  test('gives spare time to the last level', () => {
    const {segments} = typed('24/10 9/10', 50);
    expect(segments.at(-1)).toMatchObject({
      fromM: 9,
      startMin: expect.closeTo(49),
    });
  });

  test('fits the stops that spare time needs, and so crosses no line', () => {
    const dived = typed('40/20', 70);
    const {startMin, durationMin} = dived.segments.find(
      each => each.kind === 'level',
    );
    expect(startMin + durationMin).toBeGreaterThan(24);
    expect(dived).toMatchObject({
      crossing: null,
      totalRunTimeMin: expect.closeTo(70),
    });
  });

  test('over GF 100 is a danger on it and on the dives of the next 48 h', () => {
    const [first, soon, late] = tripDivesOf([
      asDived(diveOf('40/20'), {runTimeMin: 23}),
      diveOf('10/20', {surfaceIntervalMin: 47 * 60}),
      diveOf('10/20', {surfaceIntervalMin: 120}),
    ]);
    expect(codesOf(first.dived[0])).toEqual([
      'danger overMValue',
      'caution crossedLine',
    ]);
    expect(codesOf(soon.results[0])).toEqual(['danger afterOverMValue']);
    expect(codesOf(late.results[0])).toEqual([]);
  });

  test('is not refused past the range of the planner, and blocks no later dive', () => {
    const dive = asDived(diveOf('100/200'), {runTimeMin: 900});
    const [first, next] = tripDivesOf([
      dive,
      diveOf('10/20', {surfaceIntervalMin: 5000}),
    ]);
    expect(first.results[0].kind).toBe('outOfRange');
    expect(first.dived[0].totalRunTimeMin).toBeCloseTo(900);
    expect(next.results[0].kind).toBe('noStop');
  });

  test("keeps a level's chosen gas only near its planned depth", () => {
    const dive = diveOf('18/20 6/10@1r', {gases: [AIR, OXYGEN]});
    const gasOn = levels =>
      nameOf(
        divedOf(asDived(dive, {levels})).segments.findLast(
          each => each.kind === 'level',
        ).gas,
      );
    expect([gasOn('20/20 5/12'), gasOn('20/20 15/5')]).toEqual(['O2', 'air']);
  });

  test('always surfaces when it says, and can always be stored', () => {
    for (const {
      seed,
      tripDives: [tripDive],
    } of firstDives(60)) {
      const {int, pick} = seeded(seed);
      const runTimeMin =
        Math.ceil(totalBottomMin(tripDive.dive)) +
        pick(0, int(1, 10), int(1, 200));
      const {entry} = reportedEntry(tripDive, 0, {
        ...plannedReport(tripDive),
        runTimeMin,
      });
      expect([seed, runTimeMinOf(entry.steps), entry.steps.at(-1).toM]).toEqual(
        [seed, expect.closeTo(runTimeMin, 4), 0],
      );
      expect([seed, divedEntrySchema.safeParse(entry).error]).toEqual([
        seed,
        undefined,
      ]);
      const [dived] = tripDivesOf([withEntries(tripDive.dive, [entry])]);
      expect([seed, dived.endMin - dived.startMin]).toEqual([seed, runTimeMin]);
    }
  });
});

describe('a log', () => {
  test('that goes above its stops crosses the line there, even if it surfaces within it', () => {
    const dived = divedOf(
      withLog(diveOf('40/20'), '2:40 18:40 4:6 40:5 20:3 1:0'),
    );
    expect(dived.surfacingGfPct).toBeLessThan(70);
    expect(dived).toMatchObject({neededStops: true, crossing: {depthM: 6}});
  });

  test('of a no-stop dive is held to GF high alone', () => {
    const dived = divedOf(
      withLog(diveOf('18/30', {gf: [10, 95]}), '1:18 39:18 1:9 0.7:3 0.3:0'),
    );
    expect(dived).toMatchObject({neededStops: false, crossing: null});
  });

  test('deeper than any plan may go is a valid dive', () => {
    expect(
      diveSchema.safeParse(withLog(diveOf('40/20'), '9:180:4/80 600:0'))
        .success,
    ).toBe(true);
  });

  test('gives buddies its depths on their own gases', () => {
    const buddies = [
      kitOf('air'),
      kitOf('trimix', {gases: [[10, 70], [21, 35], OXYGEN], travel: 1}),
      kitOf('loop', {gases: [[21, 35]], ...loop()}),
    ];
    const dive = withLog(
      diveOf('45/25', {buddies}),
      '3:45:21/35 22:45 3:21 8:6:50/0 25:6 1:0',
    );
    const {dived} = withTeamAlong(tripDivesOf([dive])[0], dive);
    const breathed = ({steps}) =>
      [
        ...new Set(
          steps.map(
            step =>
              `${nameOf(step)}${step.setpoint ? `@${step.setpoint}` : ''}`,
          ),
        ),
      ].join(' ');
    expect(dived.map(breathed)).toEqual([
      '21/35 EAN50',
      'air',
      '21/35 10/70 O2',
      '21/35@0.7 21/35@1.3',
    ]);
    expect(dived[2].steps[0].toM).toBe(9);
    dived.forEach(({steps}) => expect(runTimeMinOf(steps)).toBeCloseTo(62));
  });

  test('credits a buddy with no deco gas on a no-stop dive', () => {
    const dive = withLog(
      diveOf('18/20', {buddies: [kitOf('b', {gases: [AIR, EAN50]})]}),
      '1:18 15:18 2:8 20:8 1:0',
    );
    expect(
      new Set(divedOf(dive, 1).segments.map(each => nameOf(each.gas))),
    ).toEqual(new Set(['air']));
  });

  test.each(['', '@1.3'])(
    'is simplified without changing its figures (loop: %j)',
    bar => {
      const {int} = seeded(7);
      const corners = stepsOf(
        `3:50:18/45${bar} 20:48${bar} 4:21${bar} 15:6:50/0 30:5 1:0`,
      );
      const steps = corners.flatMap((corner, index) =>
        Array.from({length: corner.durationS / 2}, (_, i) => {
          const fromM = corners[index - 1]?.toM ?? 0;
          const toM =
            fromM + ((corner.toM - fromM) * 2 * (i + 1)) / corner.durationS;
          return {
            ...corner,
            durationS: 2,
            toM: toM && toM + 0.7 * Math.sin(i / 20) ** 2 + int(0, 20) / 100,
            setpoint: corner.setpoint && corner.setpoint + int(-4, 4) / 100,
          };
        }),
      );
      const dive = withLog(diveOf('50/23'), '1:1');
      const fewer = simplified(steps, dive.team[0]);
      const [full, kept] = [steps, fewer].map(each =>
        divedOf({...dive, dived: [{...dive.dived[0], steps: each}]}),
      );
      expect(fewer.length).toBeLessThan(steps.length / 8);
      expect(kept).toMatchObject({
        maxDepthM: full.maxDepthM,
        totalRunTimeMin: expect.closeTo(73),
        surfacingGfPct: expect.closeTo(full.surfacingGfPct, 0),
        cnsPct: expect.closeTo(full.cnsPct, 0),
      });
    },
  );
});
