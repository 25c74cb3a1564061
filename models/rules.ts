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
    | 'decoRateFaster'
    | 'setpointOrder';
  minimumMin?: number;
}

const when = (broken: boolean, code: Problem['code'], ...fields: string[]) =>
  broken ? fields.map((field): Problem => ({field, code})) : [];

export const mixProblems = (mix: {o2Pct: number; hePct: number}) =>
  when(mix.o2Pct + mix.hePct > 100, 'mixOver100', 'o2Pct', 'hePct');

export const gradientProblems = (pair: {gfLow: number; gfHigh: number}) =>
  when(pair.gfLow > pair.gfHigh, 'gfOrder', 'gfLow');

export const setpointProblems = (pair: {
  lowSetpoint: number;
  highSetpoint: number;
}) =>
  when(pair.lowSetpoint > pair.highSetpoint, 'setpointOrder', 'lowSetpoint');

export const cylinderProblems = (cylinder: {
  workingPressureBar: number;
  reserveBar: number;
}) =>
  when(
    cylinder.reserveBar >= cylinder.workingPressureBar,
    'reserveTooHigh',
    'reserveBar',
  );

/** Cave fills come near this. More is a slip that would invent gas. */
const MAX_FILL = 1.5;
/** Keeps a fill typed in psi, exactly at the limit, from passing it by a rounding error. */
const NOISE_BAR = 1e-6;

export const fillProblems = (cylinder: {
  startPressureBar: number | null;
  workingPressureBar: number;
  reserveBar: number;
}) => [
  ...when(
    (cylinder.startPressureBar ?? 0) >
      MAX_FILL * cylinder.workingPressureBar + NOISE_BAR,
    'overfilled',
    'startPressureBar',
  ),
  ...when(
    (cylinder.startPressureBar ?? Infinity) <= cylinder.reserveBar,
    'startUnderReserve',
    'startPressureBar',
  ),
];

export const profileProblems = ({
  levels,
  options,
}: {
  levels: {depthM: number; timeMin: number}[];
  options: {
    descentRate: number;
    ascentRate: number;
    decoAscentRate: number | null;
  };
}): Problem[] => [
  ...levels.flatMap((level, index): Problem[] => {
    const dropM = level.depthM - (index ? levels[index - 1].depthM : 0);
    const rate = dropM > 0 ? options.descentRate : options.ascentRate;
    const minimumMin = Math.abs(dropM) / rate;
    if (!(rate > 0 && level.timeMin < minimumMin - 1e-9)) {
      return [];
    }
    const code = index ? 'shorterThanTravel' : 'shorterThanDescent';
    return [{field: `levels.${index}`, code, minimumMin}];
  }),
  ...when(
    (options.decoAscentRate ?? -Infinity) > options.ascentRate,
    'decoRateFaster',
    'decoAscentRate',
  ),
];
