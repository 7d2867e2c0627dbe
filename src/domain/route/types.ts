import { z } from 'zod';
import { localDateSchema } from '../common/dates';
import { macrosSchema } from '../common/macros';

export const weighInSchema = z.object({
  id: z.string(),
  date: localDateSchema,
  weightKg: z.number().positive(),
});
export type WeighIn = z.infer<typeof weighInSchema>;

const phaseSchema = z.object({
  id: z.string(),
  type: z.enum(['bulk', 'cut', 'maintain']),
  startDate: localDateSchema,
  startWeightKg: z.number().positive(),
  targetWeightKg: z.number().positive(),
  weeklyRatePct: z.number().nonnegative(),
  /** Null for maintain, which has no end. */
  estEndDate: localDateSchema.nullable(),
  status: z.enum(['planned', 'active', 'done']),
});
export type Phase = z.infer<typeof phaseSchema>;
export type PhaseType = Phase['type'];

const targetsSchema = macrosSchema.extend({
  id: z.string(),
  effectiveFrom: localDateSchema,
  phaseId: z.string(),
});
export type Targets = z.infer<typeof targetsSchema>;

export const routeStateSchema = z.object({
  phases: z.array(phaseSchema),
  /** Oldest first. */
  targets: z.array(targetsSchema),
});
export type RouteState = z.infer<typeof routeStateSchema>;
