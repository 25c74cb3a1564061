import {isDanger} from '../../../engine';
import {diveSchema} from '../../../models/dive';
import {filled} from '../../../models/gas';
import {diveAfter} from '../../../models/profile-fill';
import {refillsOf, withBuddies, withDiverInPlace} from '../../../models/refill';
import {hasMixesOf, withMixesOf} from '../../../models/same-mixes';
import {smallStage} from '../../../models/standards';
import {withKit, withLead, withPart} from '../../../models/team';
import {deleteDiver} from '../../../state/edits/divers';
import {safeRefills} from '../../../state/refills';
import {
  cylinder,
  cylinders,
  finish,
  kitOf,
  nameOf,
  tripDivesOf,
} from '../../support/planning';
import {
  ORDINARY,
  randomTrip,
  seeded,
  withLoopsAndFeet,
} from '../../support/random-trips';
import {libraryOf} from './library';

// No copy or refill removes a danger, other than by the change that it names.

const SEEDS = Array.from({length: 40}, (_, index) => index + 1);

const randomCylinders = ({int, pick, some}) =>
  cylinders(
    ...some(1, 2, () =>
      cylinder(pick(3, 7, 12, 18), pick(200, 232), pick(30, 50), {
        rig: pick('single', 'twin', 'sidemount'),
        startPressureBar: pick(null, int(60, 260)),
      }),
    ),
  );

const cases = SEEDS.map(seed => {
  const random = seeded(seed + 1000);
  const style = seed % 2 ? ORDINARY : withLoopsAndFeet(ORDINARY);
  const [planned] = randomTrip(seed, style, {levels: 3, divers: 4}).dives;
  const team = planned.team.map(kit => ({
    ...kit,
    gases: kit.gases.map(gas => ({...gas, ...randomCylinders(random)})),
  }));
  return {seed, random, dive: {...planned, team, offTeam: []}};
});
const teams = cases.filter(({dive}) => dive.team.length > 1);

const resultsOf = dive => tripDivesOf([diveSchema.parse(dive)])[0].results;

const dangersOf = (dive, rename = id => id) =>
  resultsOf(dive)
    .flatMap(({diverId, warnings}) =>
      warnings
        .filter(isDanger)
        .map(
          ({code, gas}) =>
            `${rename(diverId)} ${code} ${gas ? nameOf(gas) : ''}`,
        ),
    )
    .sort();

const withBottom = (kit, change) => ({
  ...kit,
  gases: [{...kit.gases[0], ...change}, ...kit.gases.slice(1)],
});

/** One change to a kit, as if it were typed. */
const changed = (kit, {pick}) => {
  const [back, ...stages] = kit.gases[0].cylinders;
  const startPressureBar =
    back.startPressureBar && Math.min(back.startPressureBar, 207);
  const other = {
    ...back,
    volumeL: pick(2, 20),
    workingPressureBar: 207,
    startPressureBar,
  };
  return pick(
    {...kit, sacBottom: pick(10, 30)},
    {...kit, gfLow: 10, gfHigh: pick(55, 100)},
    withBottom(kit, {o2Pct: 17, hePct: 40}),
    withBottom(kit, {cylinders: [other, ...stages]}),
  );
};

test('the cases have teams, and dangers to lose', () => {
  expect(teams.length).toBeGreaterThan(25);
  expect(
    cases.filter(({dive}) => dangersOf(dive).length).length,
  ).toBeGreaterThan(25);
});

test('a refill has the dangers that typing the profile’s change would give, and loses none unasked', () => {
  let tickedCount = 0;
  for (const {seed, random, dive} of cases) {
    const typed = withKit(dive, 0, changed(dive.team[0], random));
    const library = libraryOf(dive, typed.team);
    const refills = refillsOf(library.trips[0], library);
    expect([seed, dangersOf(refills[0].dive)]).toEqual([
      seed,
      dangersOf(typed),
    ]);
    for (const ticked of finish(safeRefills(library, refills))) {
      tickedCount++;
      expect(dangersOf(ticked.dive)).toEqual(
        expect.arrayContaining(dangersOf(dive)),
      );
    }
  }
  expect(tickedCount).toBeGreaterThan(5);
});

test('what is typed for one dive is no reason to refill it', () => {
  for (const {seed, dive} of cases) {
    const library = libraryOf(dive);
    expect([seed, refillsOf(library.trips[0], library)]).toEqual([seed, []]);
  }
});

test('the lead’s mixes come in the buddy’s own cylinders or a small stage', () => {
  for (const {dive} of teams) {
    const [lead, buddy] = dive.team;
    const copy = withMixesOf(buddy, lead, [], 'metric');
    diveSchema.parse(withKit(dive, 1, copy));
    expect(hasMixesOf(copy, lead)).toBe(true);
    expect({...copy, gases: []}).toEqual({...buddy, gases: []});
    expect(copy.gases[0].cylinders).toEqual(buddy.gases[0].cylinders);
    const own = new Set(buddy.gases.slice(1).map(gas => gas.cylinders));
    const added = copy.gases.slice(1).filter(gas => !own.delete(gas.cylinders));
    expect(added.map(gas => gas.cylinders)).toEqual(
      added.map(() => [filled(smallStage('metric'))]),
    );
  }
});

test.each([
  ['making a buddy lead', dive => withLead(dive, 1)],
  [
    'sitting out and joining',
    (dive, {divers, gases}) =>
      withBuddies(
        withPart(dive, divers[1].id, 'satOut'),
        [divers[1]],
        gases,
        false,
      ),
  ],
  [
    'choosing another diver and then the first again',
    (dive, {divers, gases}) =>
      [divers.at(-1), divers[0]].reduce(
        (each, diver) => withDiverInPlace(each, 0, diver, gases),
        dive,
      ),
  ],
  [
    'carrying the kit on to the next dive',
    (dive, library) => ({
      ...dive,
      team: diveAfter(dive, {}, library).team,
    }),
  ],
])('%s keeps every danger', (_, shortcut) => {
  for (const {seed, dive} of teams) {
    const library = libraryOf(dive, [...dive.team, kitOf('other')]);
    expect([seed, dangersOf(shortcut(dive, library))]).toEqual([
      seed,
      dangersOf(dive),
    ]);
  }
});

test('an heir who takes the kit as planned takes its dangers too', () => {
  for (const {seed, dive} of cases) {
    const library = libraryOf(dive, [...dive.team, kitOf('heir')]);
    const [{diverId}] = dive.team;
    const heir = {diver: library.divers.at(-1), bringsOwnKit: false};
    const [handed] = deleteDiver(diverId, heir)(library).dives;
    const asHeir = id => (id === diverId ? 'heir' : id);
    expect([seed, dangersOf(handed)]).toEqual([seed, dangersOf(dive, asHeir)]);
  }
});
