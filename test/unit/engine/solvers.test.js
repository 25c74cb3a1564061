import {
  chainOf,
  hasPlan,
  isDanger,
  longestBottomTime,
  planAt,
  planAtOnce,
  shortestInterval,
} from '../../../engine';
import {roundUp} from '../../../format/rounding';
import {afterInterval, atClock} from '../../../models/dive';
import {withLevel} from '../../../models/levels';
import {saveDive} from '../../../state/edits/dives';
import {
  AIR,
  cylinder,
  diveOf,
  EAN50,
  finish,
  kitOf,
  loop,
  OXYGEN,
  tripDiveOf,
  tripDivesOf,
} from '../../support/planning';
import {
  ORDINARY,
  randomTrip,
  withLoopsAndFeet,
} from '../../support/random-trips';

const ample = (...mixes) => ({
  gases: mixes.map(mix => [...mix, cylinder(60)]),
  sacBottom: 1,
  sacDeco: 1,
});
const causeOf = ({obstacle}) => obstacle?.warning?.code ?? obstacle?.kind;
const libraryOf = tripDives => ({
  trips: [tripDives[0].site.trip],
  dives: tripDives.map(each => each.dive),
});
const savingIn = library => ({save: dive => saveDive(dive)(library)});

describe('the longest bottom time', () => {
  const solve = (...question) => finish(longestBottomTime(...question));
  const fits = (tripDive, timeMin, capMin = Infinity) =>
    planAt(tripDive, withLevel(tripDive.dive, 0, {timeMin})).results.every(
      plan =>
        !plan.warnings.some(
          each => isDanger(each) || each.code === 'pastTurn',
        ) && roundUp(plan.totalRunTimeMin) <= capMin,
    );

  test.each([
    ['underReserve', 0, '12/20', {}],
    ['minimumGas', 0, '36/20', {}],
    ['minimumGas', 0, '36/20 10/5', {}],
    ['cns', 0, '3/20', ample(OXYGEN)],
    ['runTime', 0, '30/20', {...ample(AIR), capMin: 45}],
    ['outOfRange', 0, '36/20', ample(AIR)],
    ['underReserve', 1, '12/20', {buddies: [kitOf('buddy', {sacBottom: 25})]}],
    ['pastTurn', 0, '12/20', {turnRule: 'sixths'}],
    ['bailoutUnderReserve', 0, '30/20', {...loop(), gases: [AIR, AIR]}],
    ['scrubber', 0, '9/20', {...loop({scrubberMin: 90}), gases: [AIR, AIR]}],
  ])(
    'ends where %s begins for diver %i on %s',
    (cause, member, levels, fields) => {
      const tripDive = tripDiveOf(levels, fields);
      let minutes = 2;
      while (fits(tripDive, minutes + 1, fields.capMin)) {
        minutes++;
      }
      const {withStops} = solve(tripDive, {runTimeCapMin: fields.capMin});
      expect(withStops).toMatchObject({
        minutes,
        obstacle: {member, atMin: minutes + 1},
      });
      expect(causeOf(withStops)).toBe(cause);
    },
  );

  test('is the no-stop limit without stops, and longer only with them', () => {
    const tripDive = tripDiveOf('30/8', {gases: [[...AIR, cylinder(24)]]});
    const {noStops, withStops} = solve(tripDive);
    expect(tripDive.results[0].noStopLimitMin).toBe(11);
    expect([noStops.minutes, causeOf(noStops)]).toEqual([11, 'stops']);
    expect(planAt(tripDive, withStops.dive).results[0].kind).toBe('deco');
  });

  test.each([
    ['noDirectAscent', '30/8 6/40', {...ample(AIR), gf: [70, 70]}],
    ['bailoutStops', '24/10', {...loop(), ...ample(AIR, AIR)}],
  ])('without stops ends before %s', (cause, levels, fields) =>
    expect(causeOf(solve(tripDiveOf(levels, fields)).noStops)).toBe(cause),
  );

  test('stops at the first failure, and says that the plan passes beyond it', () => {
    const tripDive = tripDiveOf('26/64', ample([21, 35]));
    expect([62, 63, 64].map(minutes => fits(tripDive, minutes, 159))).toEqual([
      true,
      false,
      true,
    ]);
    expect(solve(tripDive, {runTimeCapMin: 159}).withStops).toMatchObject({
      minutes: 62,
      planPassesBeyond: true,
    });
  });

  test('names a danger that no time cures, and still answers', () => {
    const {noStops, standing} = solve(tripDiveOf('36/10', ample([32, 0])));
    expect(standing[0].map(danger => danger.code)).toEqual(['ppO2High']);
    expect(causeOf(noStops)).toBe('stops');
  });

  test.each([
    ['gasShort', tripDiveOf('40/20', {gases: [[...AIR, cylinder(1)]]})],
    ['noBailout', tripDiveOf('20/20', loop())],
    [
      'bailoutShort',
      tripDiveOf('70/18', {
        ...loop(),
        gases: [[12, 60], [15, 55, cylinder(7)], [35, 25], EAN50, OXYGEN],
      }),
    ],
    ['outOfRange', tripDivesOf([null, diveOf('40/20')])[1]],
  ])('is none for %s on the shortest dive', (cause, tripDive) => {
    const {withStops} = solve(tripDive);
    expect([withStops.minutes, causeOf(withStops)]).toEqual([null, cause]);
  });

  test('leaves room for a later dive that keeps its clock time', () => {
    const first = diveOf('6/20', ample(AIR));
    const start = atClock(tripDivesOf([first])[0].startMin + 60);
    const tripDives = tripDivesOf([first, {...first, start}]);
    const {noStops} = solve(tripDives[0], savingIn(libraryOf(tripDives)));
    expect(noStops).toMatchObject({
      minutes: 59,
      obstacle: {later: {id: 'dive2'}},
    });
    expect(causeOf(noStops)).toBe('overlap');
  });

  test('gives a dive of another trip stops only with stops, and says so', () => {
    const [first, second] = tripDivesOf([
      diveOf('18/10', ample(AIR)),
      diveOf('18/33', {...ample(AIR), surfaceIntervalMin: 90}),
    ]);
    const {trip} = first.site;
    const library = {
      trips: [
        {...trip, diveIds: [first.id]},
        {...trip, id: 'other', diveIds: [second.id]},
      ],
      dives: [
        first.dive,
        {...second.dive, tripId: 'other', start: atClock(second.startMin)},
      ],
    };
    const {noStops, withStops} = solve(first, savingIn(library));
    expect(noStops.minutes).toBeLessThan(first.results[0].noStopLimitMin);
    expect(noStops.obstacle).toMatchObject({
      kind: 'stops',
      later: {id: second.id},
    });
    expect(withStops.laterGainingStops).toBe(1);
  });
});

describe('the shortest surface interval', () => {
  const ON_AIR = diveOf('30/30');
  const ON_OXYGEN = diveOf('45/30', {gases: [[21, 35], EAN50, OXYGEN]});
  const diveAfter = (first, levels, fields) =>
    tripDivesOf([first, diveOf(levels, {...ample(AIR), ...fields})])[1];
  const solve = (tripDive, runTimeCapMin, options) => {
    const {noStops, withStops} = finish(
      shortestInterval(tripDive, {runTimeCapMin, ...options}),
    );
    return withStops ?? noStops;
  };
  const plansAfter = (tripDive, minutes) =>
    planAt(tripDive, {...tripDive.dive, start: afterInterval(minutes)}).results;
  const passes = (tripDive, minutes, capMin) =>
    plansAfter(tripDive, minutes).every(
      plan =>
        !plan.warnings.some(isDanger) &&
        (capMin
          ? roundUp(plan.totalRunTimeMin) <= capMin
          : plan.heldAtM === null && plan.bailout?.kind !== 'deco'),
    );

  test.each([
    ['no stops', ON_AIR, '18/25', {}],
    ['a direct ascent', ON_AIR, '18/25 5/30', {}],
    ['a loop', ON_AIR, '18/25', {...loop(), ...ample(AIR, AIR)}],
    ['a team', ON_AIR, '18/20', {buddies: [kitOf('buddy', {gf: [30, 60]})]}],
    ['a run time', ON_AIR, '30/30', {capMin: 70}],
    ['a run time that is always kept', ON_AIR, '10/10', {capMin: 60}],
    ['a run time after oxygen', ON_OXYGEN, '27/26', {capMin: 41}],
    ['a run time missed for one minute', ON_OXYGEN, '33/18', {capMin: 35}],
  ])('for %s agrees with trying every minute', (_, first, levels, fields) => {
    const tripDive = diveAfter(first, levels, fields);
    let minutes = 400;
    while (minutes > 0 && passes(tripDive, minutes - 1, fields.capMin)) {
      minutes--;
    }
    expect(solve(tripDive, fields.capMin).minutes).toBe(minutes);
  });

  test('waits for the CNS to fall under 100 %', () => {
    const deep = diveOf('60/30', {
      gases: [[18, 45], EAN50, OXYGEN],
      lastStopM: 6,
    });
    const tripDive = diveAfter(deep, '17/60', ample(EAN50));
    const answer = solve(tripDive);
    expect(plansAfter(tripDive, 0)[0].kind).toBe('noStop');
    expect(causeOf(answer)).toBe('cns');
    expect(plansAfter(tripDive, answer.minutes)[0].cnsPct).toBeLessThan(100);
    expect(plansAfter(tripDive, answer.minutes - 1)[0].cnsPct).toBeGreaterThan(
      100,
    );
  });

  test('waits for a buddy who surfaces later', () => {
    const buddies = [kitOf('buddy', {gf: [20, 50]})];
    const tripDive = diveAfter(diveOf('30/30', {buddies}), '6/5', {buddies});
    expect(causeOf(solve(tripDive, 60))).toBe('overlap');
  });

  test('passes over a short interval that a longer one undoes', () => {
    const tripDive = diveAfter(ON_OXYGEN, '27/26', {surfaceIntervalMin: 75});
    expect([75, 90, 100].map(minutes => passes(tripDive, minutes, 41))).toEqual(
      [true, false, true],
    );
    expect(solve(tripDive, 41)).toMatchObject({
      minutes: 100,
      planPassesBeyond: true,
    });
  });

  test.each([
    ['needs stops on rested tissues', ON_AIR, '40/20'],
    ['is no-stop only on tissues washed out by oxygen', ON_OXYGEN, '45/6'],
    ['is blocked', null, '10/10'],
  ])('is none for a dive that %s', (_, first, levels) =>
    expect(solve(diveAfter(first, levels)).minutes).toBeNull(),
  );

  test('gives a dive that keeps a clock time another clock time', () => {
    const {previous} = diveAfter(ON_AIR, '18/25');
    const start = atClock(previous.endMin + 600);
    const {minutes, dive} = solve(diveAfter(ON_AIR, '18/25', {start}));
    expect(dive.start).toEqual(atClock(previous.endMin + minutes));
  });

  test('does not go before the arrival at altitude, and says so', () => {
    const arrival = {fromElevationM: 0, hours: -4};
    const [first, second] = tripDivesOf(
      [diveOf('6/10'), diveOf('6/10', {surfaceIntervalMin: 600})],
      {elevationM: 500, arrival},
    );
    const answer = solve(second);
    expect([first.endMin + answer.minutes, causeOf(answer)]).toEqual([
      first.startMin + 240,
      'arrival',
    ]);
  });

  test('is none if it would run into a later dive that keeps its time', () => {
    const tight = diveAfter(ON_AIR, '18/31', {surfaceIntervalMin: 30});
    const start = atClock(tight.previous.endMin + solve(tight).minutes + 20);
    const tripDives = tripDivesOf([ON_AIR, tight.dive, diveOf('3/5', {start})]);
    const answer = solve(
      tripDives[1],
      undefined,
      savingIn(libraryOf(tripDives)),
    );
    expect(tripDives[2].results[0].warnings).toEqual([]);
    expect([answer.minutes, causeOf(answer)]).toEqual([null, 'overlap']);
  });
});

test('no answer adds a danger, or changes more than it names, on seeded trips', () => {
  const dangersIn = tripDives =>
    tripDives.flatMap(({id, results}) =>
      results.flatMap(({diverId, warnings}) =>
        warnings
          .filter(isDanger)
          .map(({code, gas}) => `${id} ${diverId} ${code} ${gas?.o2Pct}`),
      ),
    );
  const directIn = tripDives =>
    tripDives.flatMap(({id, results}) =>
      results.flatMap(plan => (plan.heldAtM === null ? id + plan.diverId : [])),
    );
  let answers = 0;
  for (let seed = 1; seed <= 14; seed++) {
    const {dives, site} = randomTrip(seed, withLoopsAndFeet(ORDINARY), {
      dives: 4,
      levels: 2,
      divers: 2,
    });
    const before = tripDivesOf(dives, site);
    if (!before.every(each => each.results.every(hasPlan))) {
      continue;
    }
    const tripDive = before[seed % before.length];
    const {dive} = tripDive;
    const options = {...savingIn(libraryOf(before)), runTimeCapMin: 100};
    const questions = [
      [
        longestBottomTime,
        ({minutes}) => withLevel(dive, 0, {timeMin: minutes}),
      ],
      [shortestInterval, answer => ({...dive, start: answer.dive.start})],
    ].slice(0, tripDive.previous ? 2 : 1);
    for (const [solver, named] of questions) {
      const {noStops, withStops} = finish(solver(tripDive, options));
      for (const answer of [noStops, withStops].filter(each => each.dive)) {
        const library = options.save(answer.dive);
        const after = planAtOnce(chainOf(library.trips[0], library));
        const direct = answer === noStops ? directIn(before) : [];
        expect(answer.dive).toEqual(named(answer));
        expect(dangersIn(before)).toEqual(
          expect.arrayContaining(dangersIn(after)),
        );
        expect(directIn(after)).toEqual(expect.arrayContaining(direct));
        answers++;
      }
    }
  }
  expect(answers).toBeGreaterThan(10);
});
