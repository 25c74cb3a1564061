import {z} from 'zod';
import {isoDate, midnightOf} from './clock';
import {atClock, type Dive, diveSchema} from './dive';
import {
  defaultOptions,
  type DiveOptions,
  diveOptionsSchema,
} from './dive-options';
import {NO_PROFILE_ID} from './diver';
import type {Kit} from './kit';
import type {Library} from './library';
import {diveAfter} from './profile-fill';
import {isOnTeam, withDiverId, withTeam} from './team';
import {newTrip, type Trip, tripSchema} from './trip';

/** The inputs of the plan that belongs to no trip. */
export const quickPlanSchema = z.object({
  /** Null until it is first edited. */
  dive: diveSchema.nullable(),
  /** What the settings gave a new dive then, which shows what has changed there since. */
  defaults: diveOptionsSchema.optional(),
  elevationM: tripSchema.shape.elevationM,
  arrival: tripSchema.shape.arrival,
});

export type QuickPlan = z.infer<typeof quickPlanSchema>;
export type QuickSite = Pick<QuickPlan, 'elevationM' | 'arrival'>;

export const NO_QUICK_PLAN: QuickPlan = {
  dive: null,
  elevationM: 0,
  arrival: null,
};

/** Of the quick plan's dive, and of the trip that stands in for it. */
export const QUICK_PLAN_ID = 'quick';

export const isQuickPlan = ({tripId}: {tripId: string}): boolean =>
  tripId === QUICK_PLAN_ID;

/** A trip of the quick plan alone, which is never stored under this id. */
export const quickTrip = (
  {elevationM, arrival}: QuickSite,
  startMin: number,
): Trip => ({
  ...newTrip('', isoDate(startMin)),
  id: QUICK_PLAN_ID,
  dayStartMin: startMin - midnightOf(startMin),
  elevationM,
  arrival,
  diveIds: [QUICK_PLAN_ID],
});

/** Earlier dives are found by profile, so a lead with none becomes the first there is. */
const withKnownDivers = (dive: Dive, {divers}: Library): Dive => {
  const isKnown = (kit: Kit) => divers.some(({id}) => id === kit.diverId);
  const [lead, ...buddies] = dive.team;
  const known = buddies.filter(isKnown);
  const heirId = divers[0]?.id ?? NO_PROFILE_ID;
  if (isKnown(lead)) {
    return withTeam(dive, [lead, ...known]);
  }
  return isOnTeam({...dive, team: known}, heirId)
    ? withTeam(dive, known)
    : withDiverId(
        {...dive, team: [lead, ...known], offTeam: []},
        lead.diverId,
        heirId,
      );
};

/** The remembered inputs, or a first diver's, starting at `startMin`. */
export const quickDive = (library: Library, startMin: number): Dive => {
  const {dive} = library.quickPlan;
  const place = {tripId: QUICK_PLAN_ID, start: atClock(startMin)};
  return {
    ...(dive
      ? withKnownDivers(dive, library)
      : diveAfter(null, place, library)),
    ...place,
    id: QUICK_PLAN_ID,
  };
};

/** A quick plan is always a new dive, so it takes what has changed in the settings. */
export const changedDefaults = ({
  quickPlan: {defaults},
  settings,
}: Library): Partial<DiveOptions> =>
  Object.fromEntries(
    Object.entries(defaultOptions(settings)).filter(
      ([key, value]) =>
        defaults && defaults[key as keyof DiveOptions] !== value,
    ),
  );
