import {tableOf} from '../../engine/explore/table';
import {hasPlan} from '../../engine/results';
import {chainOf, planAtOnce} from '../../engine/trip/chain';
import {diveSchema, newDive} from '../../models/dive';
import {mixName} from '../../models/gas';
import {profileOf} from '../../models/levels';
import {byId} from '../../models/library';
import {carry} from '../../models/profile-fill';
import {DEFAULT_SETTINGS, settingsSchema} from '../../models/settings';
import {carrying} from '../../models/team';
import {newTrip, tripSchema} from '../../models/trip';

export const AIR = [21, 0];
export const EAN50 = [50, 0];
export const OXYGEN = [100, 0];

export const cylinder = (
  volumeL,
  workingPressureBar = 200,
  reserveBar = 50,
) => ({
  cylinder: {volumeL, workingPressureBar, reserveBar},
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
  ...carrying(
    gases.map(([o2Pct, hePct, fields], i) => ({
      ...carry({id: `gas${i}`, name: '', o2Pct, hePct}, cylinder(12).cylinder),
      ...fields,
    })),
    `gas${travel}`,
  ),
  ...rest,
});

/** A valid dive from levels such as `'45/25 12/5'` (metres/minutes). */
export const diveOf = (levels, fields) =>
  diveSchema.parse({
    ...newDive({tripId: 'trip', order: 1}, {}, DEFAULT_SETTINGS),
    ...kitOf('me', fields),
    ...profileOf(
      levels.split(' ').map(level => {
        const [depthM, timeMin] = level.split('/').map(Number);
        return {depthM, timeMin};
      }),
    ),
  });

/** Plans a trip that starts at 09:00. A null is a dive that storage has lost. */
export const tripDivesOf = (dives, {settings, ...trip} = {}) => {
  const ids = dives.map((_, i) => `dive${i + 1}`);
  return planAtOnce(
    chainOf(
      tripSchema.parse({
        ...newTrip('Trip', '2027-06-12'),
        ...trip,
        diveIds: ids,
      }),
      byId(dives.flatMap((dive, i) => (dive ? {...dive, id: ids[i]} : []))),
      settingsSchema.parse({...DEFAULT_SETTINGS, ...settings}),
    ),
  );
};

export const tripDiveOf = (levels, fields, site) =>
  tripDivesOf([diveOf(levels, fields)], site)[0];

export const planOf = (...inputs) => tripDiveOf(...inputs).results[0];

export const finish = work => {
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value;
};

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
