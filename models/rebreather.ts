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

export const DEFAULT_REBREATHER: Rebreather = {
  lowSetpoint: 0.7,
  highSetpoint: 1.3,
  deco: null,
  oxygenCylinder: {
    volumeL: 3,
    rig: 'single',
    workingPressureBar: 200,
    reserveBar: 50,
    startPressureBar: null,
  },
  oxygenRate: 1.5,
  loopVolumeL: 7,
  scrubberMin: 180,
  isDiluentBailout: false,
  // SSI's XR standard for the first bailout gas.
  sacBailout: 50,
  bailoutGf: null,
};
