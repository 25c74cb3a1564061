import {newStartIn, opensDay, placeOf, planAt} from '../../../engine';
import {tripStartMin} from '../../../models/clock';
import {afterInterval, atClock} from '../../../models/dive';
import {
  deleteDive,
  duplicateDive,
  moveDive,
  repeatDay,
  saveDive,
  saveDivesIn,
  transferDive,
} from '../../../state/edits/dives';
import {saveTrip, saveTripCopy} from '../../../state/edits/trips';
import {seeded} from '../../support/random-trips';
import {at, dive, edited, libraryOf, planned, timeOf} from '../trips/trips';

// Each dive takes 30 min.
const WEEK = libraryOf({
  week: [
    dive('a', '12 07:00'),
    dive('b', 60),
    dive('c', 180),
    dive('d', '13 07:00'),
    dive('e', 60),
  ],
});
const [TRIP] = WEEK.trips;
const [A, B, C, D] = WEEK.dives;
const NEW = {...A, id: 'x', name: 'x'};
const NEXT_DAY = 'd 13 07:00, e 13 08:30';

const timeline = (...inputs) =>
  planned(...inputs)
    .map(each =>
      each.dive ? `${each.dive.name} ${timeOf(each.startMin)}` : 'lost',
    )
    .join(', ');

const startingAt = (saved, time) =>
  saveDive({...saved, start: atClock(at(time))});
const addedOn = day => {
  const position = {dayMin: at(`${day} 00:00`)};
  return saveDive({...NEW, start: newStartIn(TRIP, WEEK, position)}, position);
};

test.each([
  [
    'a shorter interval',
    saveDive({...C, start: afterInterval(60)}),
    `a 12 07:00, b 12 08:30, c 12 10:00, ${NEXT_DAY}`,
  ],
  [
    'a later first dive',
    startingAt(A, '12 09:00'),
    `a 12 09:00, b 12 10:30, c 12 14:00, ${NEXT_DAY}`,
  ],
  [
    'the same from the trip’s sheet',
    saveTrip({...TRIP, dayStartMin: 540}),
    `a 12 09:00, b 12 10:30, c 12 14:00, ${NEXT_DAY}`,
  ],
  [
    'a start on another day',
    startingAt(A, '13 07:45'),
    'b 12 08:30, c 12 12:00, d 13 07:00, a 13 07:45, e 13 08:30',
  ],
  [
    'reordering',
    moveDive('week', 'd', 0),
    'd 12 07:00, a 12 08:30, b 12 12:00, c 13 07:00, e 13 08:30',
  ],
  ['deleting', deleteDive('week', 'b'), `a 12 07:00, c 12 12:00, ${NEXT_DAY}`],
  [
    'deleting the first dive',
    deleteDive('week', 'a'),
    `b 12 08:30, c 12 12:00, ${NEXT_DAY}`,
  ],
  [
    'deleting what is gone',
    deleteDive('week', 'x'),
    `a 12 07:00, b 12 08:30, c 12 12:00, ${NEXT_DAY}`,
  ],
  [
    'duplicating',
    duplicateDive(A),
    `a 12 07:00, a 12 09:30, b 12 11:00, c 12 14:30, ${NEXT_DAY}`,
  ],
  [
    'adding to a day',
    addedOn(12),
    `a 12 07:00, b 12 08:30, c 12 12:00, x 12 14:30, ${NEXT_DAY}`,
  ],
  [
    'adding to an empty day',
    addedOn(10),
    `x 10 07:00, a 12 07:00, b 12 08:30, c 12 12:00, ${NEXT_DAY}`,
  ],
  [
    'repeating a day',
    repeatDay('week', at('13 00:00'), 2),
    `a 12 07:00, b 12 08:30, c 12 12:00, ${NEXT_DAY}, d 14 07:00, e 14 08:30, d 15 07:00, e 15 08:30`,
  ],
  [
    'a new date',
    saveTrip({...TRIP, startDate: '2027-06-20'}),
    'a 20 07:00, b 20 08:30, c 20 12:00, d 21 07:00, e 21 08:30',
  ],
  [
    'saving several',
    saveDivesIn('week', [
      {...NEW, start: atClock(at('12 10:00'))},
      {...D, start: atClock(at('13 09:00'))},
    ]),
    'a 12 07:00, b 12 08:30, x 12 10:00, c 12 12:00, d 13 09:00, e 13 10:30',
  ],
])('days keep their times after %s', (_, edit, expected) => {
  const library = edited(WEEK, edit);
  expect(timeline(library)).toBe(expected);
  expect(tripStartMin(library.trips[0])).toBe(planned(library)[0].startMin);
});

test.each([
  ['the one before it is deleted', deleteDive('week', 'd'), 'e 13 08:30'],
  [
    'its interval spans the night',
    saveDive({...D, start: afterInterval(1170)}),
    'd 13 08:00',
  ],
])('a dive that opens a day because %s stays there', (_, edit, expected) =>
  expect(timeline(edited(WEEK, edit, startingAt(A, '12 05:00')))).toContain(
    expected,
  ),
);

test('the arrival stays put when the first dive goes', () => {
  const arrival = {fromElevationM: 0, clockMin: at('12 05:00')};
  const library = edited(
    WEEK,
    saveTrip({...TRIP, elevationM: 2000, arrival}),
    deleteDive('week', 'a'),
  );
  expect(library.trips[0].arrival).toEqual(arrival);
  expect(timeline(library)).toContain(NEXT_DAY);
});

test('a dive moves to another trip, and the rest of both stay', () => {
  const library = edited(
    libraryOf({
      week: WEEK.dives,
      lake: [dive('l', '20 09:00'), dive('m', 240)],
    }),
    transferDive(B, {tripId: 'lake', start: atClock(at('20 11:00'))}),
  );
  expect(timeline(library, 'week')).toBe(`a 12 07:00, c 12 12:00, ${NEXT_DAY}`);
  expect(timeline(library, 'lake')).toBe('l 20 09:00, b 20 11:00, m 20 13:30');
  expect(library.dives).toHaveLength(7);
});

test('a lost dive stays a gap in a copy of its trip', () => {
  const library = edited(
    {...WEEK, dives: WEEK.dives.filter(each => each !== C)},
    saveTripCopy(TRIP),
  );
  expect(timeline(library)).toContain('b 12 08:30, lost, d 13 07:00');
  expect(new Set(library.trips.flatMap(trip => trip.diveIds)).size).toBe(10);
});

test('whatever start a dive is given, the planner shows the plan that is saved', () => {
  const random = seeded(16);
  const below = count => random.int(0, count - 1);
  let library = libraryOf({
    week: WEEK.dives.map(each => ({
      ...dive(each.id, 0, '27/25'),
      start: each.start,
    })),
    shore: [dive('s', '12 18:00', '30/25'), dive('t', '13 15:00', '24/35')],
  });
  for (let round = 0; round < 150; round++) {
    const saved = library.dives[below(library.dives.length)];
    const trip = library.trips.find(({id}) => id === saved.tripId);
    const start =
      saved.start.kind === 'clock' || below(2)
        ? atClock(at('12 00:00') + below(3 * 1440))
        : afterInterval(below(900));
    const draft =
      round % 10
        ? {...saved, start}
        : {...saved, id: `new${round}`, start: afterInterval(below(900))};
    const shown = planAt(placeOf(trip, library, draft), draft);
    library = edited(library, saveDive(draft));
    const tripDives = planned(library, trip.id);
    expect(tripDives[shown.index].results).toEqual(shown.results);
    expect(
      tripDives.filter(
        each =>
          opensDay(each) && !each.blockedBy && each.dive.start.kind !== 'clock',
      ).length,
    ).toBe(0);
  }
});
