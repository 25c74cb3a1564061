import type {Dive} from '../../models/dive';
import {type CarriedCylinder, totalVolumeL} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {RANGES} from '../../models/limits';
import {fillProblems} from '../../models/rules';
import {turnAllowanceL} from '../assess/turn';
import {gaugeOf, litresIn, supplyOf} from '../breathing/gas-use';
import {planDive} from '../plan-dive';
import {type Assessed, type CylinderUse, isAssessed} from '../results';
import type {PlannedDive} from '../trip';

/** Keeps a fill clear of the limit that it was worked out from. */
const MARGIN_BAR = 0.001;
const BEYOND_ANY_FILL_BAR = RANGES.pressureBar.max + 1;

/** Start pressures go in the order of a plan's cylinders. */
export const withFills = (kit: Kit, bars: (number | null)[]): Kit => {
  let place = 0;
  const fill = (cylinder: CarriedCylinder) => ({
    ...cylinder,
    startPressureBar: bars[place++] ?? cylinder.startPressureBar,
  });
  const {gases, rebreather} = kit;
  return {
    ...kit,
    gases: gases.map(gas => ({...gas, cylinders: gas.cylinders.map(fill)})),
    rebreather: rebreather && {
      ...rebreather,
      oxygenCylinder: fill(rebreather.oxygenCylinder),
    },
  };
};

/** With less in this cylinder, the next one of its mix would need more. */
const isReliedOn = (use: CylinderUse, plan: Assessed, kit: Kit) => {
  const supply = supplyOf(plan.cylinders, kit, use.gas);
  const last = supply.pop();
  return (
    use.doneAtMin !== null ||
    (supply.includes(use) && last?.role !== 'back' && Boolean(last?.minimum))
  );
};

/** Covers what is drawn, down to the reserve by the gauge and in litres, and the minimum. */
const barToCover = (use: CylinderUse) => {
  const {cylinder, usedL, startBar, minimum} = use;
  const {reserveBar} = cylinder;
  const litres = (bar: number) => litresIn(use, bar);
  const spareL = minimum
    ? litres(minimum.plannedBar) - litres(minimum.neededBar)
    : Infinity;
  return Math.max(
    RANGES.pressureBar.min,
    reserveBar + usedL / totalVolumeL(cylinder),
    gaugeOf(use, litres(reserveBar) + usedL),
    gaugeOf(use, litres(startBar) - spareL),
  );
};

/** The back gas that lets a diver use these litres before the turn. */
const barToAllow = (litres: number, kit: Kit, use: CylinderUse, dive: Dive) => {
  let [low, high] = [0, BEYOND_ANY_FILL_BAR];
  while (high - low > MARGIN_BAR) {
    const bar = (low + high) / 2;
    const allowedL = turnAllowanceL(
      withFills(kit, [bar]),
      dive.options.turnRule,
      use.minimum ?? undefined,
    );
    [low, high] = allowedL < litres ? [bar, high] : [low, bar];
  }
  return high;
};

/** What these plans ask of each cylinder, by diver. */
const needsOf = (dive: Dive, plans: Assessed[]) => {
  // The team turns on its smallest allowance, so each must allow what the thirstiest uses.
  const turnL = Math.max(
    0,
    ...plans
      .flatMap(plan => plan.warnings)
      .map(warning => (warning.code === 'pastTurn' ? warning.usedL / 2 : 0)),
  );
  return dive.team.map((kit, member) =>
    plans[member].cylinders.map(use => {
      if (isReliedOn(use, plans[member], kit)) {
        return use.startBar;
      }
      const forTurn =
        turnL && use.role === 'back' ? barToAllow(turnL, kit, use, dive) : 0;
      return Math.max(barToCover(use), forTurn) + MARGIN_BAR;
    }),
  );
};

/**
 * By diver and cylinder, the lowest start pressures that together raise no danger
 * and pass no turn. Null where the cylinder cannot be filled so far.
 */
export const leastFills = (
  {dive, site, starts}: PlannedDive,
  plans: Assessed[],
): (number | null)[][] => {
  // A plan tells only its worst level's minimum, and a turn only once it is passed.
  const raised = (fills: number[][]): number[][] => {
    const team = dive.team.map((kit, member) => withFills(kit, fills[member]));
    const lean = {...dive, team};
    const needs = needsOf(
      lean,
      planDive(lean, site.surfaceBar, starts).filter(isAssessed),
    ).map((bars, member) =>
      bars.map((bar, place) => Math.max(bar, fills[member][place])),
    );
    const before = fills.flat();
    return needs.flat().some((bar, i) => bar > before[i] + MARGIN_BAR / 2)
      ? raised(needs)
      : fills;
  };
  return raised(needsOf(dive, plans)).map((bars, member) =>
    bars.map((bar, place) => {
      const {cylinder} = plans[member].cylinders[place];
      const isPossible =
        bar <= RANGES.pressureBar.max &&
        !fillProblems({...cylinder, startPressureBar: bar}).length;
      return isPossible ? bar : null;
    }),
  );
};
