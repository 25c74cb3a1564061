import {z} from 'zod';
import {diveSchema} from './dive';
import {tripSchema} from './trip';

/** The inputs of the plan that belongs to no trip. */
export const quickPlanSchema = z.object({
  /** Null until it is first edited. */
  dive: diveSchema.nullable(),
  elevationM: tripSchema.shape.elevationM,
  arrival: tripSchema.shape.arrival,
});

export type QuickPlan = z.infer<typeof quickPlanSchema>;

export const NO_QUICK_PLAN: QuickPlan = {
  dive: null,
  elevationM: 0,
  arrival: null,
};
