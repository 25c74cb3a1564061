import {levelsOf, type Profile} from './levels';

/** A broken rule between fields, and the field that should say so. */
export interface Problem {
  field: string;
  code:
    | 'mixOver100'
    | 'gfOrder'
    | 'reserveTooHigh'
    | 'startUnderReserve'
    | 'overfilled'
    | 'shorterThanDescent'
    | 'shorterThanTravel'
    | 'decoRateFaster';
  minimumMin?: number;
}

const when = (broken: boolean, code: Problem['code'], ...fields: string[]) =>
  broken ? fields.map((field): Problem => ({field, code})) : [];

export const mixProblems = (mix: {o2Pct: number; hePct: number}) =>
  when(mix.o2Pct + mix.hePct > 100, 'mixOver100', 'o2Pct', 'hePct');

export const gradientProblems = (pair: {gfLow: number; gfHigh: number}) =>
  when(pair.gfLow > pair.gfHigh, 'gfOrder', 'gfLow');

export const cylinderProblems = (cylinder: {
  workingPressureBar: number;
  reserveBar: number;
}) =>
  when(
    cylinder.reserveBar >= cylinder.workingPressureBar,
    'reserveTooHigh',
    'reserveBar',
  );

/** Generous fills are common. More than this is a slip that would invent gas. */
const MAX_FILL = 1.2;

export const fillProblems = (gas: {
  startPressureBar: number | null;
  cylinder: {workingPressureBar: number; reserveBar: number};
}) => [
  ...when(
    (gas.startPressureBar ?? 0) > MAX_FILL * gas.cylinder.workingPressureBar,
    'overfilled',
    'startPressureBar',
  ),
  ...when(
    (gas.startPressureBar ?? Infinity) <= gas.cylinder.reserveBar,
    'startUnderReserve',
    'startPressureBar',
  ),
];

export const profileProblems = (
  dive: Profile & {
    descentRate: number;
    ascentRate: number;
    decoAscentRate: number | null;
  },
): Problem[] => [
  ...levelsOf(dive).flatMap((level, index, levels): Problem[] => {
    const dropM = level.depthM - (index ? levels[index - 1].depthM : 0);
    const rate = dropM > 0 ? dive.descentRate : dive.ascentRate;
    const minimumMin = Math.abs(dropM) / rate;
    if (!(rate > 0 && level.timeMin < minimumMin - 1e-9)) {
      return [];
    }
    return index
      ? [{field: `levels.${index - 1}`, code: 'shorterThanTravel', minimumMin}]
      : [{field: 'bottomTimeMin', code: 'shorterThanDescent', minimumMin}];
  }),
  ...when(
    (dive.decoAscentRate ?? -Infinity) > dive.ascentRate,
    'decoRateFaster',
    'decoAscentRate',
  ),
];
