import {totalVolumeL} from '../../models/gas';
import {AIR} from '../../models/standards';
import {type Contents, pureGasFor} from './blend';
import type {Fill} from './fill-list';

/** The pure gas that these fills take when topped up with air: from empty, and onto what is left. */
export const pureGasTotals = (fills: Fill[]) => {
  const total = (startOf: (fill: Fill) => Contents | null) =>
    fills.reduce(
      (sum, fill) => {
        const {wanted, cylinder} = fill;
        const {oxygenL, heliumL} = pureGasFor(
          {start: startOf(fill) ?? {...wanted, bar: 0}, wanted, topUp: AIR},
          totalVolumeL(cylinder),
        );
        return {oxygenL: sum.oxygenL + oxygenL, heliumL: sum.heliumL + heliumL};
      },
      {oxygenL: 0, heliumL: 0},
    );
  return {fromEmpty: total(() => null), ontoLeft: total(fill => fill.left)};
};
