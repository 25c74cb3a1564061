import {midnightOfDate} from '../../../models/clock';
import {atClock} from '../../../models/dive';
import {byId, type Library} from '../../../models/library';
import {withRulesChanged} from '../../../models/notices';
import {withUnits} from '../../../models/settings';
import type {Trip} from '../../../models/trip';
import {versionsIn} from '../../backup/alternatives';
import {listReader, type OnDamage, type RawLibrary, READERS} from '../records';
import {diveFrom} from './dive';
import {diverFrom, gasMixFrom} from './kit';
import {
  diverSchema,
  diveSchema,
  gasMixSchema,
  type OldTrip,
  tripSchema,
} from './schemas';
import {dayStartsOf} from './times';

const readOld = (raw: RawLibrary, onDamage: OnDamage) => ({
  trips: listReader(tripSchema)(raw.trips, () => onDamage('trips')),
  dives: listReader(diveSchema)(raw.dives, () => onDamage('dives')),
  divers: listReader(diverSchema)(raw.divers, () => onDamage('divers')),
  gases: listReader(gasMixSchema)(raw.gases, () => onDamage('gases')),
  // The same in both formats.
  settings: READERS.settings(raw.settings, () => onDamage('settings')),
});

const tripFrom = ({startTimeMin, arrival, ...trip}: OldTrip): Trip => ({
  ...trip,
  dayStartMin: startTimeMin,
  arrival: arrival && {
    fromElevationM: arrival.fromElevationM,
    clockMin:
      midnightOfDate(trip.startDate) +
      startTimeMin -
      Math.round(arrival.hours * 60),
  },
  highestPointM: null,
  alternativeIds: [],
  changedAt: null,
});

/** Format 1 added each revised trip from a file as a copy, as "Keep both" does now. */
const withRevisionsLinked = (trips: Trip[]): Trip[] => {
  const versionsOf = versionsIn(trips);
  return trips.map(trip => ({
    ...trip,
    alternativeIds: versionsOf(trip).flatMap(({id}) =>
      id === trip.id ? [] : id,
    ),
  }));
};

export const fromFormat1 = (
  raw: RawLibrary,
  onDamage: OnDamage,
): Omit<Library, 'quickPlan'> => {
  const {settings, ...old} = readOld(raw, onDamage);
  const mixIds = new Set(old.gases.map(mix => mix.id));
  const untimed = old.dives
    .sort((a, b) => a.order - b.order)
    .map(dive => diveFrom(dive, settings, mixIds));
  const dives = byId(untimed);
  const trips = withRevisionsLinked(old.trips.map(tripFrom));
  const dayStarts = new Map(
    trips.flatMap(trip => [...dayStartsOf(trip, dives)]),
  );
  const isUsed = old.dives.length + old.divers.length > 0;
  return {
    trips,
    dives: untimed.map(dive => {
      const clockMin = dayStarts.get(dive.id);
      return clockMin === undefined
        ? dive
        : {...dive, start: atClock(clockMin)};
    }),
    divers: old.divers.map(diverFrom),
    gases: old.gases.map(mix => gasMixFrom(mix, settings.units)),
    // Format 1 had the metric default rates in either units.
    settings: withUnits({...settings, units: 'metric'}, settings.units),
    notices: isUsed ? withRulesChanged([], [...dives.keys()]) : [],
  };
};
