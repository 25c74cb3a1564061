import {z} from 'zod';
import {clockField, idField} from './fields';

// What was dived is never refused, so none of the forms' limits applies here.
// These bounds only keep out what cannot be a dive.

export const DEEPEST_DIVED_M = 500;
export const LONGEST_DIVED_S = 72 * 3600;
export const HIGHEST_LOOP_BAR = 5;

const percent = z.number().min(0).max(100);

/** A straight piece of a profile, from where the one before it ended. */
const stepSchema = z.object({
  durationS: z.number().min(0).max(LONGEST_DIVED_S),
  toM: z.number().min(0).max(DEEPEST_DIVED_M),
  o2Pct: percent,
  hePct: percent,
  /** The loop's ppO2, with the mix as its diluent; null on open circuit. */
  setpoint: z.number().min(0).max(HIGHEST_LOOP_BAR).nullable(),
  /** A log does not say which of its pieces were stops. */
  stop: z.enum(['deco', 'switch', 'break', 'safety']).optional(),
});

/** What one diver really dived. It holds the whole profile, so no later edit can change it. */
export const divedEntrySchema = z.object({
  diverId: idField,
  source: z.enum(['plan', 'typed', 'log']),
  /** Made for this diver alone, so that an entry for the team leaves it as it is. */
  isOwn: z.boolean(),
  /** The dive was added from a log, and its levels only stand in for a plan. */
  isUnplanned: z.boolean(),
  startMin: clockField,
  /** What the computer's clock read, by which a log is known again after a correction. */
  loggedStartMin: clockField.optional(),
  /** As they were typed or planned; none for a log. */
  levels: z.array(z.object({depthM: z.number(), timeMin: z.number()})),
  steps: z.array(stepSchema).min(1),
});

export type DivedEntry = z.infer<typeof divedEntrySchema>;
export type Step = z.infer<typeof stepSchema>;

interface MaybeDived {
  team: {diverId: string}[];
  dived: DivedEntry[];
}

export const isDived = ({dived}: MaybeDived): boolean => dived.length > 0;

export const wasPlanned = ({dived}: MaybeDived): boolean =>
  !dived.some(entry => entry.isUnplanned);

export const entryOf = ({dived}: MaybeDived, diverId: string) =>
  dived.find(entry => entry.diverId === diverId);

/** The entry whose depths and times hold for someone who has none. */
export const teamEntryOf = (dive: MaybeDived): DivedEntry =>
  dive.dived.find(entry => !entry.isOwn) ??
  entryOf(dive, dive.team[0].diverId) ??
  dive.dived[0];

export const entryFor = (dive: MaybeDived, member: number): DivedEntry =>
  entryOf(dive, dive.team[member].diverId) ?? teamEntryOf(dive);

/** When the lead really went in; null for a dive that is only planned. */
export const divedStartMin = (dive: MaybeDived): number | null =>
  isDived(dive) ? entryFor(dive, 0).startMin : null;

export const runTimeMinOf = (steps: Pick<Step, 'durationS'>[]): number =>
  steps.reduce((sum, step) => sum + step.durationS, 0) / 60;

export const maxDepthMOf = (steps: Pick<Step, 'toM'>[]): number =>
  steps.reduce((depthM, step) => Math.max(depthM, step.toM), 0);

/** Puts these entries in place of their divers' earlier ones. */
export const withEntries = <D extends MaybeDived>(
  dive: D,
  entries: DivedEntry[],
): D => ({
  ...dive,
  dived: [
    ...entries,
    ...dive.dived.filter(({diverId}) =>
      entries.every(entry => entry.diverId !== diverId),
    ),
  ],
});
