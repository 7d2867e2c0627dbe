import { z } from 'zod';
import { localDateSchema, type LocalDate } from '../common/dates';
import { macrosSchema } from '../common/macros';
import type { Profile } from '../profile/types';

export const weighInSchema = z.object({
  id: z.string(),
  date: localDateSchema,
  weightKg: z.number().positive(),
});
export type WeighIn = z.infer<typeof weighInSchema>;

/** Keyed by `YYYY`, each year in date order. A year without weigh-ins has no key. */
export type WeighInsByYear = Record<string, WeighIn[]>;

const adjustmentSchema = z.object({
  date: localDateSchema,
  kcal: z.int(),
  /** The confirming trend, in percent of body weight a week. Negative for a loss. */
  trendPct: z.number(),
  /** The number of weeks that the confirming trend covers. */
  weekCount: z.int().positive(),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

const phaseTypeSchema = z.enum(['bulk', 'cut', 'maintain']);
export type PhaseType = z.infer<typeof phaseTypeSchema>;

const phaseSchema = z.object({
  id: z.string(),
  type: phaseTypeSchema,
  startDate: localDateSchema,
  startWeightKg: z.number().positive(),
  targetWeightKg: z.number().positive(),
  weeklyRatePct: z.number().nonnegative(),
  /** Null for an open-ended maintain phase. The actual end date once the phase is done. */
  estEndDate: localDateSchema.nullable(),
  status: z.enum(['planned', 'active', 'done']),
  /** The time limit of a bulk or of a cut between bulks. Null if only weight ends the phase. */
  maximumWeekCount: z.int().positive().nullable(),
  /** Null until the phase is done. */
  endWeightKg: z.number().positive().nullable(),
  /** Oldest first. */
  adjustments: z.array(adjustmentSchema),
});
export type Phase = z.infer<typeof phaseSchema>;

const targetsReasonSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal(['onboarding', 'profile', 'correction', 'age']) }),
  z.object({ kind: z.literal('weight'), weightKg: z.number().positive() }),
  z.object({ kind: z.literal('phase'), phaseType: phaseTypeSchema }),
  adjustmentSchema.extend({ kind: z.literal('adjustment'), phaseType: phaseTypeSchema }),
]);
export type TargetsReason = z.infer<typeof targetsReasonSchema>;

const targetsSchema = macrosSchema.extend({
  id: z.string(),
  effectiveFrom: localDateSchema,
  phaseId: z.string(),
  /** Most significant first. */
  reasons: z.array(targetsReasonSchema),
  /** The adherence (0 to 1) when the row was created, or null if nothing was planned. */
  adherence: z.number().nullable(),
});
export type Targets = z.infer<typeof targetsSchema>;

export const routeStateSchema = z.object({
  /** In date order. No phase is active while a due cut awaits the user's answer. */
  phases: z.array(phaseSchema),
  /** Oldest first. */
  targets: z.array(targetsSchema),
  /** When the calorie formula was last recomputed, and at which weight. */
  formulaBasis: z.object({ date: localDateSchema, weightKg: z.number().nonnegative() }),
  /** The rows of `targets` from this index on are announced on Today. */
  seenTargetsCount: z.int().nonnegative(),
  isGoalCardVisible: z.boolean(),
});
export type RouteState = z.infer<typeof routeStateSchema>;

/** Everything outside `RouteState` that the route rules read. */
export interface RouteContext {
  profile: Profile;
  weighIns: WeighInsByYear;
  today: LocalDate;
  adherence: number | null;
}
