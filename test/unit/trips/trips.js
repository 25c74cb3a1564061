import {chainOf, planAtOnce} from '../../../engine';
import {isoDate, isoDateTime, midnightOf} from '../../../models/clock';
import {afterInterval, atClock} from '../../../models/dive';
import {newTrip} from '../../../models/trip';
import {diveOf} from '../../support/planning';

/** A day of June 2027 and a time, such as `'12 09:00'`. */
export const at = text =>
  Date.parse(`2027-06-${text.replace(' ', 'T')}:00Z`) / 60_000;

export const timeOf = clockMin =>
  isoDateTime(clockMin).slice(8, 16).replace('T', ' ');

/** `when` is a time, or the minutes of an interval. */
export const dive = (id, when, levels = '9/29', fields) => ({
  ...diveOf(levels, fields),
  id,
  name: id,
  start: typeof when === 'string' ? atClock(at(when)) : afterInterval(when),
});

/** Each trip by its id, as its dives or as its fields with `dives`. */
export const libraryOf = sketches => {
  const all = Object.entries(sketches).map(([id, sketch]) => {
    const {dives, ...fields} = Array.isArray(sketch) ? {dives: sketch} : sketch;
    const {clockMin} = dives[0].start;
    return {
      trip: {
        ...newTrip(id, isoDate(clockMin)),
        id,
        dayStartMin: clockMin - midnightOf(clockMin),
        diveIds: dives.map(each => each.id),
        ...fields,
      },
      dives: dives.map(each => ({...each, tripId: id})),
    };
  });
  return {
    trips: all.map(each => each.trip),
    dives: all.flatMap(each => each.dives),
  };
};

export const planned = (library, tripId = library.trips.at(-1).id) =>
  planAtOnce(
    chainOf(
      library.trips.find(({id}) => id === tripId),
      library,
    ),
  );

export const edited = (library, ...edits) =>
  edits.reduce((before, edit) => ({...before, ...edit(before)}), library);
