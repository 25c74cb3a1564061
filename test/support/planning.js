import {chainOf, hasPlan, planAtOnce, tableOf} from '../../engine';
import {tripStartMin} from '../../models/clock';
import {
  afterInterval,
  atClock,
  diveSchema,
  newDive,
  withOptions,
} from '../../models/dive';
import {mixName} from '../../models/gas';
import {newLevel} from '../../models/levels';
import {DEFAULT_REBREATHER} from '../../models/rebreather';
import {DEFAULT_SETTINGS} from '../../models/settings';
import {newTrip, tripSchema} from '../../models/trip';

export const AIR = [21, 0];
export const EAN50 = [50, 0];
export const OXYGEN = [100, 0];

/** Fields for a gas in one such cylinder. */
export const cylinder = (
  volumeL,
  workingPressureBar = 200,
  reserveBar = 50,
  rest = {},
) => ({
  cylinders: [
    {
      volumeL,
      rig: 'single',
      workingPressureBar,
      reserveBar,
      startPressureBar: null,
      ...rest,
    },
  ],
});

/** Fields for a gas in all of these. */
export const cylinders = (...each) => ({
  cylinders: each.flatMap(one => one.cylinders),
});

/** Fields for a diver on a rebreather. */
export const loop = fields => ({
  rebreather: {...DEFAULT_REBREATHER, ...fields},
});

/** A gas is `[O2, He, other fields]`; `travel` is a gas's place in the list. */
export const kitOf = (
  diverId,
  {gases = [AIR], gf = [30, 70], travel = null, ...rest} = {},
) => ({
  diverId,
  sacBottom: 20,
  sacDeco: 15,
  gfLow: gf[0],
  gfHigh: gf[1],
  maxEndM: null,
  rebreather: null,
  gases: gases.map(([o2Pct, hePct, fields], i) => ({
    id: `gas${i}`,
    name: '',
    o2Pct,
    hePct,
    switchDepthM: null,
    isTravel: i === travel,
    ...cylinder(12),
    ...fields,
  })),
  ...rest,
});

/** `metres/minutes`, then perhaps `@` and the place of the lead's gas, then perhaps `r` for resting. */
const levelOf = (text, diverId) => {
  const [, depthM, timeMin, gas, resting] =
    /^(.+)\/([^@r]+)(?:@(\d))?(r)?$/.exec(text);
  return {
    ...newLevel(Number(depthM), Number(timeMin)),
    isResting: Boolean(resting),
    gasIds: gas ? {[diverId]: `gas${gas}`} : {},
  };
};

/**
 * A valid dive from levels such as `'45/25 12/5'`. The fields may be the lead's,
 * the options' or the dive's own, or `buddies`, `satOutIds` and `surfaceIntervalMin`.
 */
export const diveOf = (levels, fields = {}) => {
  const {buddies = [], satOutIds = [], surfaceIntervalMin} = fields;
  const lead = kitOf('me', fields);
  const place = {tripId: 'trip', start: afterInterval(surfaceIntervalMin)};
  return diveSchema.parse({
    ...withOptions(
      newDive(place, [lead, ...buddies], DEFAULT_SETTINGS),
      fields,
    ),
    offTeam: satOutIds.map(diverId => ({diverId, part: 'satOut', kit: null})),
    ...fields,
    levels: levels.split(' ').map(text => levelOf(text, lead.diverId)),
  });
};

/**
 * Plans a trip that starts at 09:00. A null is a dive that storage has lost.
 * `settings` are options for every dive, and an arrival is `hours` before the start.
 */
export const tripDivesOf = (
  dives,
  {settings, arrival = null, ...fields} = {},
) => {
  const about = {...newTrip('Trip', '2027-06-12'), id: 'trip', ...fields};
  const startMin = tripStartMin(about);
  const trip = tripSchema.parse({
    ...about,
    arrival: arrival && {...arrival, clockMin: startMin - arrival.hours * 60},
    diveIds: dives.map((_, i) => `dive${i + 1}`),
  });
  const stored = dives.flatMap((dive, i) =>
    dive
      ? {
          ...withOptions(dive, settings),
          id: trip.diveIds[i],
          start:
            i || dive.start.kind === 'clock' ? dive.start : atClock(startMin),
        }
      : [],
  );
  return planAtOnce(chainOf(trip, {trips: [trip], dives: stored}));
};

export const tripDiveOf = (levels, fields, site) =>
  tripDivesOf([diveOf(levels, fields)], site)[0];

export const planOf = (...inputs) => tripDiveOf(...inputs).results[0];

export {finish} from '../../dev/replay/finish';

export const nameOf = gas => mixName(gas, {air: 'air', oxygen: 'O2'});

const short = number => Number(number.toFixed(1));

const rowText = ({kind, depthM, timeMin, runTimeMin}) => {
  const hold = `${short(depthM)}:${short(timeMin)}`;
  return (
    {
      level: `[${hold}]`,
      deco: hold,
      passing: `at ${short(depthM)}`,
      surface: `= ${short(runTimeMin)}`,
    }[kind] ?? `${hold} ${kind}`
  );
};

/** The table as `metres:minutes`, levels in brackets, a gas where it begins. */
export const lineOf = plan =>
  hasPlan(plan)
    ? tableOf(plan.segments)
        .map(row => (row.isSwitch ? `${nameOf(row.gas)} ` : '') + rowText(row))
        .join(' ')
    : `${plan.kind} ${plan.reason ?? plan.blockedById}`;

export const warningsOf = (plan, code) =>
  plan.warnings.filter(warning => warning.code === code);

/** Minutes at sea level that take as much gas as these at a mean depth. */
export const surfaceMinAt = (depthM, minutes) =>
  (minutes * (1.01325 + depthM / 10)) / 1.01325;
