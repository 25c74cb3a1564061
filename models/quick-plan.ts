import {z} from 'zod';
import {isoDate, midnightOf} from './clock';
import {atClock, type Dive, diveSchema, newDive} from './dive';
import {
  defaultOptions,
  type DiveOptions,
  diveOptionsSchema,
} from './dive-options';
import {newAir, newDiver} from './diver';
import type {Kit} from './kit';
import type {Library} from './library';
import {kitFromProfile} from './profile-fill';
import {isOnTeam, withKit, withTeam} from './team';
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
/** The quick plan's diver while there is no profile. */
export const NO_PROFILE_ID = 'no-profile';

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

type Profiles = Pick<Library, 'divers' | 'gases' | 'settings'>;

const firstKit = ({divers, gases}: Profiles): Kit => {
  const air = {...newAir(), id: NO_PROFILE_ID};
  return divers.length
    ? kitFromProfile(divers[0], gases)
    : kitFromProfile({...newDiver('', [air]), id: NO_PROFILE_ID}, [air]);
};

/** Hands the lead's kit, and their choice of gas at each level, to another diver. */
export const ledBy = (dive: Dive, diverId: string): Dive => ({
  ...withKit(dive, 0, {diverId}),
  levels: dive.levels.map(level => {
    const {[dive.team[0].diverId]: gasId, ...gasIds} = level.gasIds;
    return gasId ? {...level, gasIds: {...gasIds, [diverId]: gasId}} : level;
  }),
});

/** Earlier dives are found by profile, so a lead with none becomes the first there is. */
const withKnownDivers = (dive: Dive, {divers}: Profiles): Dive => {
  const isKnown = (kit: Kit) => divers.some(({id}) => id === kit.diverId);
  const [lead, ...buddies] = dive.team;
  const known = buddies.filter(isKnown);
  const heirId = divers[0]?.id ?? NO_PROFILE_ID;
  if (isKnown(lead)) {
    return withTeam(dive, [lead, ...known]);
  }
  return isOnTeam({...dive, team: known}, heirId)
    ? withTeam(dive, known)
    : ledBy(withTeam(dive, [lead, ...known]), heirId);
};

/** The remembered inputs, or a first diver's, starting at `startMin`. */
export const quickDive = (
  {dive}: QuickPlan,
  profiles: Profiles,
  startMin: number,
): Dive => {
  const place = {tripId: QUICK_PLAN_ID, start: atClock(startMin)};
  return {
    ...(dive
      ? withKnownDivers(dive, profiles)
      : newDive(place, [firstKit(profiles)], profiles.settings)),
    ...place,
    id: QUICK_PLAN_ID,
  };
};

/** A quick plan is always a new dive, so it takes what has changed in the settings. */
export const changedDefaults = (
  {defaults}: QuickPlan,
  {settings}: Profiles,
): Partial<DiveOptions> =>
  Object.fromEntries(
    Object.entries(defaultOptions(settings)).filter(
      ([key, value]) =>
        defaults && defaults[key as keyof DiveOptions] !== value,
    ),
  );
