import {flightAfter, opensDay, placeOf, planAt} from '../../../engine';
import {DAY_MIN, midnightOf} from '../../../models/clock';
import {afterInterval, atClock} from '../../../models/dive';
import {
  deleteDive,
  moveDive,
  saveDive,
  transferDive,
} from '../../../state/edits/dives';
import {saveTrip} from '../../../state/edits/trips';
import {kitOf} from '../../support/planning';
import {seeded} from '../../support/random-trips';
import {at, dive, edited, libraryOf, planned} from './trips';

const SEEDS = Array.from(
  {length: 40 * Number(process.env.SWEEP ?? 1)},
  (_, i) => i + 1,
);
const DIVERS = ['me', 'buddy', 'guide'];

const timeOn = ({int}, day) =>
  atClock(at('12 06:00') + day * DAY_MIN + 90 * int(0, 5));

const randomDive = ({chance, int, pick}, id, start) => {
  const diverId = pick(...DIVERS);
  const others = DIVERS.filter(each => each !== diverId);
  const buddyIds = others.filter(() => chance(0.3));
  return {
    ...dive(id, 0, `${int(12, 33)}/${int(15, 35)}`, {
      diverId,
      gases: [[pick(21, 32), 0]],
      buddies: buddyIds.map(each => kitOf(each)),
      satOutIds: others.filter(each => !buddyIds.includes(each) && chance(0.3)),
    }),
    start,
  };
};

/** Trips of one week that interleave, overlap, start together or are marked as alternatives. */
const randomLibrary = random => {
  const {chance, int, pick, some} = random;
  const sketchOf = id => {
    const firstDay = pick(0, 0, 1, 2, 5);
    const dayOf = day =>
      some(1, 2, index =>
        randomDive(
          random,
          `${id}${day}${index}`,
          index ? afterInterval(int(30, 180)) : timeOn(random, firstDay + day),
        ),
      );
    return {
      dives: some(1, 3, dayOf).flat(),
      elevationM: pick(0, 0, 1500),
      alternativeIds: id !== 'a' && chance(0.2) ? ['a'] : [],
    };
  };
  return libraryOf(
    Object.fromEntries([...'abcd'].map(id => [id, sketchOf(id)])),
  );
};

const allPlanned = library =>
  Object.fromEntries(
    library.trips
      .flatMap(trip => planned(library, trip.id))
      .map(each => [each.id, each]),
  );

const figuresOf = tripDive =>
  [
    tripDive.startMin,
    flightAfter(tripDive)?.clockMin,
    ...tripDive.results.flatMap(plan => [
      plan.totalRunTimeMin,
      plan.surfacingGfPct,
      plan.cnsPct,
    ]),
  ]
    .map(figure => figure?.toFixed(5))
    .join();

const failing = holds =>
  SEEDS.filter(seed => {
    const random = seeded(seed);
    return !holds(randomLibrary(random), random);
  });

test('plans do not depend on the order in which trips are stored or opened', () =>
  expect(
    failing(library => {
      const reversed = allPlanned({
        trips: [...library.trips].reverse(),
        dives: library.dives.map(each => ({...each})),
      });
      return Object.values(allPlanned(library)).every(
        each => figuresOf(each) === figuresOf(reversed[each.id]),
      );
    }),
  ).toEqual([]));

test('a draft shows the plan that it has once saved, whatever its time and team', () =>
  expect(
    failing((library, random) => {
      const {int, pick} = random;
      const {
        id,
        dive: saved,
        site,
      } = pick(...Object.values(allPlanned(library)));
      const draft = {
        ...randomDive(
          random,
          pick(id, 'new'),
          pick(saved.start, timeOn(random, int(0, 7))),
        ),
        tripId: saved.tripId,
      };
      const diverIds = draft.team.map(kit => kit.diverId);
      const place = placeOf(site.trip, library, {...draft, diverIds});
      return (
        figuresOf(planAt(place, draft)) ===
        figuresOf(allPlanned(edited(library, saveDive(draft)))[draft.id])
      );
    }),
  ).toEqual([]));

test('no edit of a dive or a site moves the morning of another day', () =>
  expect(
    failing((library, random) => {
      const {int, pick} = random;
      const {
        id,
        dive: saved,
        site: {trip},
        startMin,
      } = pick(...planned(library, 'a'));
      const edit = pick(
        deleteDive(trip.id, id),
        moveDive(trip.id, id, int(0, trip.diveIds.length - 1)),
        saveDive({...saved, start: atClock(startMin + int(-120, 120))}),
        saveDive({...randomDive(random, id, saved.start), tripId: trip.id}),
        saveTrip({...trip, elevationM: 2500}),
        transferDive(saved, {tripId: 'b', start: atClock(startMin)}),
      );
      const morningsOf = state =>
        Object.values(allPlanned(state))
          .filter(each => opensDay(each) && each.dive.start.kind === 'clock')
          .map(each => each.startMin)
          .filter(clockMin => midnightOf(clockMin) !== midnightOf(startMin))
          .join();
      return morningsOf(edited(library, edit)) === morningsOf(library);
    }),
  ).toEqual([]));
