import {
  type Bailout,
  gasUse,
  hasPlan,
  isAssessed,
  type PlannedDive,
  type PlanResult,
  type Water,
  waterAt,
} from '../../engine';
import {roundNearest} from '../../format/rounding';
import type {Kit} from '../../models/kit';

export const rounded = (value: number) => roundNearest(value, 3);

const figuresOf = (result: PlanResult | Bailout, kit: Kit, water: Water) => {
  if (!hasPlan(result)) {
    return {kind: result.kind};
  }
  const ids = kit.gases.map(gas => gas.id);
  const isBailout = 'fromMin' in result;
  const draws = gasUse(
    kit,
    result.segments.filter(each => !isBailout || each.setpoint === null),
    water,
  );
  return {
    kind: result.kind,
    stops: result.stops.map(stop => [
      rounded(stop.depthM),
      stop.timeMin,
      ids.indexOf(stop.gasId),
    ]),
    runTimeMin: rounded(result.totalRunTimeMin),
    surfacingGfPct: rounded(result.surfacingGfPct),
    cnsPct: rounded(result.cnsPct),
    otu: rounded(result.otu),
    gasUseL: kit.gases.map(gas =>
      rounded(
        draws.reduce(
          (sum, draw) => sum + (draw.gas === gas ? draw.usedL : 0),
          0,
        ),
      ),
    ),
    ...(result.kind === 'deco' && {firstStopM: result.firstStopM}),
    ...('noStopLimitMin' in result && {noStopLimitMin: result.noStopLimitMin}),
  };
};

/** One diver's result, as the replay script prints it. */
export const planRow = (tripDive: PlannedDive, member: number) => {
  const result = tripDive.results[member];
  const kit = tripDive.dive.team[member];
  const bailout = isAssessed(result) && result.bailout;
  return {
    ...figuresOf(result, kit, waterAt(tripDive)),
    ...(bailout &&
      hasPlan(result) && {bailout: figuresOf(bailout, kit, waterAt(tripDive))}),
  };
};

/** The lead's row, with the buddies' under `team`. */
export const teamRow = <Row>(
  tripDive: PlannedDive,
  rowOf: (tripDive: PlannedDive, member: number) => Row,
) => {
  const [lead, ...team] = tripDive.results.map((_, member) =>
    rowOf(tripDive, member),
  );
  return {...lead, ...(team.length > 0 && {team})};
};
