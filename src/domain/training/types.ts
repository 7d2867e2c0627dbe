import { z } from 'zod';
import { localDateSchema } from '../common/dates';
import { profileSchema } from '../profile/types';

const loadKgSchema = z.number().nonnegative();
const loadPctSchema = z.number().positive();

const setLogSchema = z.object({
  /** For a bodyweight exercise, the added weight. */
  weightKg: loadKgSchema,
  reps: z.int().nonnegative(),
  done: z.boolean(),
});
export type SetLog = z.infer<typeof setLogSchema>;

/** Holds a copy of its prescription, so it stays valid when the bundled programs change. */
const exerciseLogSchema = z.object({
  exerciseId: z.string(),
  name: z.string(),
  isBodyweight: z.boolean(),
  incrementKg: z.number().positive(),
  /** The prescribed reps of each set. */
  reps: z.int().positive(),
  loadPct: loadPctSchema,
  targetKg: loadKgSchema,
  /** One entry for each prescribed set. */
  sets: z.array(setLogSchema).min(1),
});
export type ExerciseLog = z.infer<typeof exerciseLogSchema>;

const positionSchema = z.object({
  year: z.int().positive(),
  /** 1 to 52, or 53 when the year is finished. */
  week: z.int().positive(),
  /** The count of sessions finished or skipped in `week`. */
  sessionIndex: z.int().nonnegative(),
});
export type Position = z.infer<typeof positionSchema>;

const sessionSchema = z.object({
  name: z.string(),
  /** The date of the first done set, or of the latest change while no set is done. */
  date: localDateSchema,
  /** Identifies the program. */
  daysPerWeek: profileSchema.shape.trainingDays,
  position: positionSchema,
  isDeload: z.boolean(),
  exercises: z.array(exerciseLogSchema),
});
export type Session = z.infer<typeof sessionSchema>;

/** A session in the history. It counts as skipped if none of its sets is done. */
export const sessionLogSchema = sessionSchema.extend({ id: z.string() });
export type SessionLog = z.infer<typeof sessionLogSchema>;

const liftSchema = z.object({
  /** Null until the first session outside a deload. `loadPct` is that of the session that set `kg`. */
  workingLoad: z.object({ kg: loadKgSchema, loadPct: loadPctSchema }).nullable(),
  /** Consecutive failed sessions since the last success or reset. */
  failureCount: z.int().nonnegative(),
  lastSession: z.object({ loadPct: loadPctSchema, sets: z.array(setLogSchema) }),
});
export type Lift = z.infer<typeof liftSchema>;

export const trainingStateSchema = z.object({
  position: positionSchema,
  /** Keyed by exercise id. An exercise has no entry before its first done set is in the history. */
  lifts: z.record(z.string(), liftSchema),
  activeSession: sessionSchema.nullable(),
});
export type TrainingState = z.infer<typeof trainingStateSchema>;
export type Lifts = TrainingState['lifts'];
