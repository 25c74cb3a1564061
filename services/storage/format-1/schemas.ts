import {z} from 'zod';
import {idField} from '../../../models/fields';

// The shapes that version 1 stored. They are on users' phones, so never change them.

const cylinderSchema = z.object({
  volumeL: z.number(),
  workingPressureBar: z.number(),
  reserveBar: z.number(),
});

const mixFields = {
  id: idField,
  name: z.string(),
  o2Pct: z.number(),
  hePct: z.number(),
};

const personalFields = {
  sacBottom: z.number(),
  sacDeco: z.number(),
  gfLow: z.number(),
  gfHigh: z.number(),
};

const depthAndTime = z.object({depthM: z.number(), timeMin: z.number()});
const waterType = z.enum(['salt', 'fresh']);

export const gasMixSchema = z.object({
  ...mixFields,
  role: z.enum(['bottom', 'deco']),
  cylinder: cylinderSchema.nullable(),
});

export const diverSchema = z.object({
  id: idField,
  name: z.string(),
  ...personalFields,
  cylinder: cylinderSchema,
  gasIds: z.array(idField),
  createdAt: z.iso.datetime(),
});

const kitSchema = z.object({
  diverId: idField,
  ...personalFields,
  /** The bottom gas, and then the deco gases. */
  gases: z
    .array(
      z.object({
        ...mixFields,
        cylinder: cylinderSchema,
        startPressureBar: z.number().nullable(),
        switchDepthM: z.number().nullable(),
      }),
    )
    .min(1),
  travelGasId: idField.nullable(),
});

export const diveSchema = kitSchema.extend({
  id: idField,
  tripId: idField,
  order: z.number(),
  name: z.string(),
  notes: z.string(),
  status: z.enum(['draft', 'planned']),
  surfaceIntervalMin: z.number(),
  /** With `bottomTimeMin`, the first level. */
  maxDepthM: z.number(),
  bottomTimeMin: z.number(),
  levels: z.array(depthAndTime),
  waterType,
  descentRate: z.number(),
  ascentRate: z.number(),
  decoAscentRate: z.number().nullable(),
  switchMin: z.number(),
  oxygenBreaks: z.object({onMin: z.number(), offMin: z.number()}).nullable(),
  safetyStop: depthAndTime.nullable(),
  stressFactor: z.number(),
  turnRule: z.enum(['thirds', 'halves']),
  whatIfMin: z.number(),
  whatIfDepthM: z.number(),
  buddies: z.array(kitSchema),
  sharedSchedule: z.boolean(),
  satOutIds: z.array(idField),
});

export const tripSchema = z.object({
  id: idField,
  name: z.string(),
  elevationM: z.number(),
  startDate: z.iso.date(),
  startTimeMin: z.number(),
  arrival: z.object({fromElevationM: z.number(), hours: z.number()}).nullable(),
  diveIds: z.array(idField),
});

export type OldCylinder = z.infer<typeof cylinderSchema>;
export type OldGasMix = z.infer<typeof gasMixSchema>;
export type OldDiver = z.infer<typeof diverSchema>;
export type OldKit = z.infer<typeof kitSchema>;
export type OldDive = z.infer<typeof diveSchema>;
export type OldTrip = z.infer<typeof tripSchema>;
