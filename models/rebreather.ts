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

const BAILOUT_FIELDS: PropertyKey[] = ['sacBailout', 'bailoutGf'];

/** Which of its two parts is outside the limits, since each is corrected on its own. */
export const faultsOf = (rebreather: Rebreather) => {
  const {error} = rebreatherSchema.safeParse(rebreather);
  const inBailout = (error?.issues ?? []).map(({path}) =>
    BAILOUT_FIELDS.includes(path[0]),
  );
  return {loop: inBailout.includes(false), bailout: inBailout.includes(true)};
};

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
