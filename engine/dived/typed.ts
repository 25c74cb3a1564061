import type {Dive} from '../../models/dive';
import type {DivedEntry, Step} from '../../models/dived';
import {newLevel, totalBottomMin, withLevel} from '../../models/levels';
import {waterOf} from '../pressure';
import {type DiverStart, hasPlan} from '../results';
import {scheduleDiver} from '../schedule';
import {namedStopM} from '../stop-grid';
import {fitToRunTime} from './fit-time';
import {onOwnGases, type Outline} from './own-gases';
import {stepsOf} from './steps';

/** What a diver remembers of a dive. */
export interface Typed {
  levels: DivedEntry['levels'];
  /** Null for as long as the levels need. */
  runTimeMin: number | null;
}

export interface TypedProfile {
  steps: Step[];
  /** Minutes that went to the last level. */
  spareMin: number;
  /** Minutes that the ascent was short of. */
  missingMin: number;
}

/** A level this close to the planned one is on the gas that was chosen for it. */
const SAME_LEVEL_M = 3.1;
const PRECISION_MIN = 0.05;
const NOISE_MIN = 1e-9;

const withTypedLevels = (dive: Dive, {levels}: Typed): Dive => ({
  ...dive,
  levels: levels.map(({depthM, timeMin}, index) => {
    const planned = dive.levels[index];
    return planned && Math.abs(planned.depthM - depthM) <= SAME_LEVEL_M
      ? {...planned, depthM, timeMin}
      : newLevel(depthM, timeMin);
  }),
});

/** The levels, and then one even ascent in the time that is left. */
const evenOutline = (dive: Dive, ascentMin: number): Outline => [
  ...dive.levels.flatMap(({depthM: toM, timeMin}, index) => {
    const dropM = toM - (dive.levels[index - 1]?.depthM ?? 0);
    const {descentRate, ascentRate} = dive.options;
    const travelMin = Math.min(
      timeMin,
      dropM > 0 ? dropM / descentRate : Math.abs(dropM) / ascentRate,
    );
    return [
      {durationS: travelMin * 60, toM},
      {durationS: (timeMin - travelMin) * 60, toM},
    ];
  }),
  {durationS: Math.max(0, ascentMin) * 60, toM: 0},
];

/**
 * One diver's profile from typed depths and times. It makes the stops that its levels
 * need: spare time goes to the last level, and missing time comes off the shallowest stops.
 */
export const typedProfile = (
  planned: Dive,
  surfaceBar: number,
  starts: DiverStart[],
  member: number,
  typed: Typed,
): TypedProfile => {
  const {runTimeMin} = typed;
  const dive = withTypedLevels(planned, typed);
  const {options, levels, team} = dive;
  const planOf = (variant: Dive) => {
    const schedule = scheduleDiver(variant, surfaceBar, starts, member);
    return hasPlan(schedule) ? schedule : null;
  };
  const last = levels.length - 1;
  const longerBy = (minutes: number) =>
    planOf(withLevel(dive, last, {timeMin: levels[last].timeMin + minutes}));

  // Levels that are past the planner's range were dived all the same.
  const needed = planOf(dive);
  const boldTeam = team.map(kit => ({...kit, gfLow: 100, gfHigh: 100}));
  let plan = needed ?? planOf({...dive, team: boldTeam});
  if (!plan) {
    const ascentMin =
      runTimeMin === null
        ? levels[last].depthM / options.ascentRate
        : runTimeMin - totalBottomMin(dive);
    const steps = onOwnGases(evenOutline(dive, ascentMin), {
      kit: team[member],
      tissues: starts[member].tissues,
      options,
      water: waterOf(surfaceBar, options.waterType),
    });
    return {steps, spareMin: 0, missingMin: 0};
  }
  if (runTimeMin === null) {
    return {steps: stepsOf(plan.segments), spareMin: 0, missingMin: 0};
  }

  // More time at the last level needs more stops, and those have to fit as well.
  const freeMin = runTimeMin - plan.totalRunTimeMin;
  let spareMin = 0;
  let tooMuchMin = needed ? freeMin : 0;
  for (let trialMin = tooMuchMin; tooMuchMin - spareMin > NOISE_MIN; ) {
    const longer = longerBy(trialMin);
    if (longer && longer.totalRunTimeMin <= runTimeMin + NOISE_MIN) {
      plan = longer;
      spareMin = trialMin;
    } else {
      tooMuchMin = trialMin;
    }
    if (tooMuchMin - spareMin < PRECISION_MIN) {
      break;
    }
    trialMin = (spareMin + tooMuchMin) / 2;
  }
  const lastStopM = namedStopM(options.units, options.lastStopM);
  return {
    steps: fitToRunTime(stepsOf(plan.segments), runTimeMin, lastStopM),
    spareMin,
    missingMin: Math.max(0, -freeMin),
  };
};
