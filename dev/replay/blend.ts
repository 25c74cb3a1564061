import {z} from 'zod';
import {blend} from '../../engine';
import {RANGES} from '../../models/limits';
import {gas, within} from './file-schema';
import {rounded} from './rows';

const mix = gas.transform(([o2Pct, hePct]) => ({o2Pct, hePct}));

const blendsSchema = z.array(
  z.object({
    startBar: within({...RANGES.pressureBar, min: 0}),
    startMix: mix,
    bar: within(RANGES.pressureBar),
    mix,
    topUp: mix,
  }),
);

/** A row for each blend. One that cannot be made has its cause, and no pressures. */
export const blendRows = (json: unknown) =>
  blendsSchema.parse(json).map(each => {
    const result = blend({
      start: {mix: each.startMix, bar: each.startBar},
      wanted: each,
      topUp: each.topUp,
    });
    return result.kind === 'impossible'
      ? {impossible: result.obstacle}
      : {
          heliumToBar: rounded(result.heliumToBar),
          oxygenToBar: rounded(result.oxygenToBar),
          drainToBar: result.drainToBar && rounded(result.drainToBar),
        };
  });
