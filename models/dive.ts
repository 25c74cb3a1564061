import {z} from 'zod';
import {roundDepthM} from '../format/units';
import {
  defaultOptions,
  type DiveOptions,
  diveOptionsSchema,
} from './dive-options';
import {divedEntrySchema} from './dived';
import {
  allDifferent,
  clockField,
  idField,
  listUpTo,
  numberIn,
  obeying,
  optionalName,
  textUpTo,
} from './fields';
import {newId} from './ids';
import {type Kit, kitSchema} from './kit';
import {levelSchema, newLevel} from './levels';
import {LIMITS, RANGES} from './limits';
import {profileProblems} from './rules';
import type {Settings} from './settings';

/** A day's first dive keeps its time. The others may follow the dive before. */
const startSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('clock'), clockMin: clockField}),
  z.object({
    kind: z.literal('interval'),
    intervalMin: numberIn(RANGES.intervalMin),
  }),
]);

/** What is known of someone who is not on the team. */
const offTeamSchema = z.object({
  diverId: idField,
  /** `assumed` follows the lead's profile and gases, as anyone with no entry does. */
  part: z.enum(['assumed', 'ownGases', 'satOut']),
  /** What they breathe for `ownGases`, and get back on joining the team. */
  kit: kitSchema.nullable(),
});

export const diveSchema = z
  .object({
    id: idField,
    /** Finds a dive its trip again if the file of trips is lost. */
    tripId: idField,
    name: optionalName,
    notes: textUpTo(LIMITS.notesLength),
    status: z.enum(['draft', 'planned']),
    start: startSchema,
    levels: listUpTo(levelSchema, LIMITS.levels).min(1),
    /** The lead diver, then the buddies. Results come in the same order. */
    team: listUpTo(kitSchema, 1 + LIMITS.buddies).min(1),
    offTeam: z.array(offTeamSchema),
    options: diveOptionsSchema,
    /** Empty while the dive is only planned. */
    dived: z.array(divedEntrySchema),
  })
  .superRefine(obeying(profileProblems))
  .refine(
    dive =>
      allDifferent([...dive.team, ...dive.offTeam].map(each => each.diverId)),
    'a diver is listed twice',
  );

/** About four times as fast, for every edit and for all dives at a start. */
export const compiledDiveSchema = z.compile(diveSchema);

export type Dive = z.infer<typeof diveSchema>;
export type DiveStart = Dive['start'];
export type OffTeam = z.infer<typeof offTeamSchema>;

/** Within the forms' limits, as the engine needs it to be. */
export const isValidDive = (dive: Dive): boolean =>
  compiledDiveSchema.safeParse(dive).success;

export const DEFAULT_INTERVAL_MIN = 120;

export const atClock = (clockMin: number): DiveStart => ({
  kind: 'clock',
  clockMin,
});

export const afterInterval = (
  intervalMin = DEFAULT_INTERVAL_MIN,
): DiveStart => ({kind: 'interval', intervalMin});

export const withOptions = (
  dive: Dive,
  change: Partial<DiveOptions>,
): Dive => ({
  ...dive,
  options: {...dive.options, ...change},
});

export const newDive = (
  place: Pick<Dive, 'tripId' | 'start'>,
  team: Kit[],
  settings: Settings,
): Dive => ({
  id: newId(),
  ...place,
  name: '',
  notes: '',
  status: 'draft',
  levels: [newLevel(roundDepthM(settings.units, 18, 60), 25)],
  team,
  offTeam: [],
  options: defaultOptions(settings),
  dived: [],
});
