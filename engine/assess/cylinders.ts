import {startBarOf} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {
  availableL,
  type Draw,
  gaugeOf,
  litresIn,
  litresLeft,
  supplyOf,
  usableL,
} from '../breathing/gas-use';
import type {CylinderUse, Minimum} from '../results';
import {caution, danger, type Warning} from '../warning';
import {isShort} from './minimum-gas';

const OVERFILL_FROM = 1.1 - 1e-9;

/** The supply that ends with this cylinder; empty if another would take over from it. */
const supplyEndingIn = (draw: Draw, draws: Draw[], kit: Kit) => {
  const open = supplyOf(draws, kit, draw.gas);
  const supply = open.includes(draw)
    ? open
    : draws.filter(each => each.role === draw.role);
  return supply.at(-1) === draw ? supply : [];
};

const totalsOf = (supply: Draw[]) => ({
  usedL: supply.reduce((sum, draw) => sum + draw.usedL, 0),
  availableL: supply.reduce((sum, draw) => sum + availableL(draw.cylinder), 0),
});

/** A plain shortage stands alone, so that one cause gives one warning. */
const shortages = (
  draw: Draw,
  draws: Draw[],
  kit: Kit,
  isBailout: boolean,
  minimum?: Minimum,
): Warning[] => {
  const {gas, cylinder} = draw;
  const totals = totalsOf(supplyEndingIn(draw, draws, kit));
  if (totals.usedL > totals.availableL) {
    return [
      danger({code: isBailout ? 'bailoutShort' : 'gasShort', gas, ...totals}),
    ];
  }
  const found: Warning[] = [];
  const {reserveBar} = cylinder;
  // In litres, because the gauge stops at 0 and so would pass a reserve of 0.
  if (litresLeft(draw) < litresIn(draw, reserveBar) - 1e-6) {
    const endBar = gaugeOf(draw, litresLeft(draw));
    found.push(
      danger({
        code: isBailout ? 'bailoutUnderReserve' : 'underReserve',
        gas,
        endBar,
        reserveBar,
      }),
    );
  }
  if (minimum && isShort(minimum)) {
    found.push(
      danger({
        code: 'minimumGas',
        gas,
        ...minimum,
        startBar: startBarOf(cylinder),
      }),
    );
  }
  return found;
};

/**
 * Each cylinder's gauge, and what is wrong with it. `outcomes` holds what the plan
 * draws, and then what each bailout would: a cylinder must cover its own worst.
 */
export const assessCylinders = (
  kit: Kit,
  outcomes: Draw[][],
  minimums: (Minimum | undefined)[],
  turnBar: number | null,
) => {
  const warnings: Warning[] = [];
  const cylinders = outcomes[0].map((planned, place): CylinderUse => {
    const worst = outcomes.reduce((a, b) =>
      b[place].usedL > a[place].usedL ? b : a,
    );
    const draw = worst[place];
    const {gas, cylinder} = draw;
    const isBailout = draw !== planned && usableL(planned) >= 0;
    const dangers = shortages(draw, worst, kit, isBailout, minimums[place]);
    const startBar = startBarOf(cylinder);
    const {workingPressureBar} = cylinder;
    warnings.push(...dangers);
    if (startBar >= OVERFILL_FROM * workingPressureBar) {
      warnings.push(
        caution({code: 'overfill', gas, startBar, workingPressureBar}),
      );
    }
    return {
      availableL: availableL(cylinder),
      startBar,
      endBar: draw.usedL ? gaugeOf(draw, litresLeft(draw)) : startBar,
      minimum: minimums[place] ?? null,
      turnBar: draw.role === 'back' ? turnBar : null,
      hasDanger: dangers.length > 0,
      ...draw,
    };
  });
  return {cylinders, warnings};
};
