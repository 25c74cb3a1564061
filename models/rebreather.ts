import {z} from 'zod';
import {numberIn, obeying} from './fields';
import {carriedCylinderSchema} from './gas';
import {RANGES} from './limits';
import {gradientProblems, setpointProblems} from './rules';

/** With one, a diver's bottom gas is the diluent and their deco gases are bailout. */
export const rebreatherSchema = z
  .object({
    lowSetpoint: numberIn(RANGES.setpoint),
    highSetpoint: numberIn(RANGES.setpoint),
    deco: z
      .object({
        setpoint: numberIn(RANGES.setpoint),
        fromDepthM: numberIn(RANGES.depthM),
      })
      .nullable(),
    oxygenCylinder: carriedCylinderSchema,
    /** Litres a minute, losses included. */
    oxygenRate: numberIn(RANGES.oxygenRate),
    loopVolumeL: numberIn(RANGES.loopVolumeL),
    scrubberMin: numberIn(RANGES.scrubberMin),
    isDiluentBailout: z.boolean(),
    sacBailout: numberIn(RANGES.sac),
    /** Null for the dive's own. */
    bailoutGf: z
      .object({gfLow: numberIn(RANGES.gf), gfHigh: numberIn(RANGES.gf)})
      .superRefine(obeying(gradientProblems))
      .nullable(),
  })
  .superRefine(obeying(setpointProblems));

export type Rebreather = z.infer<typeof rebreatherSchema>;
