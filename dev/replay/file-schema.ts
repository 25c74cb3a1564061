import {z} from 'zod';
import {roundUp} from '../../format/rounding';
import {type Level, newLevel} from '../../models/levels';
import {isInRange, LIMITS, type Range, RANGES} from '../../models/limits';
import {
  gradientProblems,
  mixProblems,
  profileProblems,
  setpointProblems,
} from '../../models/rules';
import {DEFAULT_SETTINGS, settingsSchema} from '../../models/settings';

// The app's own limits and rules, reported under the replay file's keys.

export const within = (range: Range) =>
  z.number().refine(value => isInRange(value, range), {
    error: ({input}) =>
      `Expected a ${range.whole === 'stored' ? 'whole ' : ''}number ` +
      `${range.aboveMin ? 'above' : 'from'} ${range.min} ` +
      `up to ${range.max}, received ${input}`,
    abort: true,
  });

const depthM = within(RANGES.depthM);
const timeMin = within(RANGES.bottomTimeMin);
const elevationM = within(RANGES.elevationM);

export const gas = z
  .tuple([within(RANGES.o2Pct), within(RANGES.hePct), depthM.optional()])
  .refine(
    ([o2Pct, hePct]) => !mixProblems({o2Pct, hePct}).length,
    'Oxygen and helium add up to more than 100 %',
  );

const gf = z
  .tuple([within(RANGES.gf), within(RANGES.gf)])
  .refine(
    ([gfLow, gfHigh]) => !gradientProblems({gfLow, gfHigh}).length,
    'GF low is above GF high',
  );

const setpoint = within(RANGES.setpoint);

const member = z.object({
  gf,
  bottomGas: gas,
  decoGases: z.array(gas).max(LIMITS.decoGases).default([]),
  sacBottom: within(RANGES.sac).optional(),
  sacDeco: within(RANGES.sac).optional(),
  setpoints: z
    .tuple([setpoint, setpoint])
    .refine(
      ([lowSetpoint, highSetpoint]) =>
        !setpointProblems({lowSetpoint, highSetpoint}).length,
      'The low setpoint is above the high one',
    )
    .optional(),
  decoSetpoint: z.tuple([setpoint, depthM]).optional(),
  bailoutGf: gf.optional(),
  sacBailout: within(RANGES.sac).optional(),
});

const level = z.tuple([depthM, timeMin]).transform(pair => newLevel(...pair));

export const levelsOf = (input: {
  depthM: number;
  bottomTimeMin: number;
  levels: Level[];
}) => [newLevel(input.depthM, input.bottomTimeMin), ...input.levels];

const levelPath = (index: number) =>
  index ? ['levels', index - 1] : ['bottomTimeMin'];

const dive = member
  .extend({
    depthM,
    bottomTimeMin: timeMin,
    surfaceIntervalMin: within(RANGES.intervalMin).default(0),
    descentRate: within(RANGES.rate).default(DEFAULT_SETTINGS.descentRate),
    ascentRate: within(RANGES.rate).default(DEFAULT_SETTINGS.ascentRate),
    // Only a replay may switch, or solve a problem, in no time, to match other planners.
    switchMin: within({...RANGES.switchMin, min: 0}).default(1),
    problemMin: within({...RANGES.problemMin, min: 0}).default(1),
    ppO2Deco: within(RANGES.ppO2).default(DEFAULT_SETTINGS.ppO2Deco),
    levels: z
      .array(level)
      .max(LIMITS.levels - 1)
      .default([]),
    team: z.array(member).max(LIMITS.buddies).default([]),
  })
  .superRefine((each, context) =>
    profileProblems({
      levels: levelsOf(each),
      options: {...each, decoAscentRate: null},
    }).forEach(({field, minimumMin = 0}) =>
      context.addIssue({
        code: 'custom',
        message: `Reaching this depth takes ${roundUp(minimumMin, 2)} min`,
        path: levelPath(Number(field.split('.')[1])),
      }),
    ),
  );

export const fileSchema = z.array(
  z.object({
    id: z.string(),
    elevationM,
    water: settingsSchema.shape.waterType,
    lastStopM: settingsSchema.shape.lastStopM,
    stopsInFeet: z.boolean().default(false),
    arrival: z
      .object({fromElevationM: elevationM, hours: within(RANGES.arrivalHours)})
      .nullable()
      .default(null),
    dives: z.array(dive),
  }),
);

export type MemberInput = z.infer<typeof member>;
