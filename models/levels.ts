import {z} from 'zod';
import {idField, numberIn} from './fields';
import {RANGES} from './limits';

export const levelSchema = z.object({
  depthM: numberIn(RANGES.depthM),
  /** Includes the travel to the level. */
  timeMin: numberIn(RANGES.bottomTimeMin),
  /** Takes the deco ppO2 limit and the deco SAC. */
  isResting: z.boolean(),
  /** The gas that a diver chose, by diver id. One that they do not carry is ignored. */
  gasIds: z.record(idField, idField),
});

export type Level = z.infer<typeof levelSchema>;

export const newLevel = (depthM: number, timeMin: number): Level => ({
  depthM,
  timeMin,
  isResting: false,
  gasIds: {},
});

interface Profile {
  levels: Pick<Level, 'depthM' | 'timeMin'>[];
}

export const deepestM = ({levels}: Profile): number =>
  levels.reduce((depthM, level) => Math.max(depthM, level.depthM), 0);

export const totalBottomMin = ({levels}: Profile): number =>
  levels.reduce((sum, level) => sum + level.timeMin, 0);

export const withLevel = <D extends {levels: Level[]}>(
  dive: D,
  index: number,
  change: Partial<Level>,
): D => ({
  ...dive,
  levels: dive.levels.map((level, i) =>
    i === index ? {...level, ...change} : level,
  ),
});
