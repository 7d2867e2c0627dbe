import { roundToDecimals, roundToStep } from '../common/numbers';
import type { ExerciseLog, Lift, Lifts, Session } from './types';

export const FAILURE_LIMIT = 3;
const RESET_FACTOR = 0.9;

type WorkingLoad = NonNullable<Lift['workingLoad']>;
type LoadRule = Pick<ExerciseLog, 'loadPct' | 'incrementKg'>;

export function isAttempted(exercise: ExerciseLog): boolean {
  return exercise.sets.some(set => set.done);
}

export function isSuccessful(exercise: ExerciseLog): boolean {
  return exercise.sets.every(set => set.done && set.reps >= exercise.reps);
}

/** Returns the weight of the lightest done set. Requires at least one done set. */
export function getLiftedKg({ sets }: Pick<ExerciseLog, 'sets'>): number {
  return Math.min(...sets.filter(set => set.done).map(set => set.weightKg));
}

/** The result is exact at the `loadPct` that set the working load, else rounded to the increment. */
export function calculateTargetKg(workingLoad: WorkingLoad, rule: LoadRule): number {
  const loadKg = (workingLoad.kg * rule.loadPct) / 100;
  return workingLoad.loadPct === rule.loadPct
    ? roundToDecimals(loadKg, 2)
    : roundToStep(loadKg, rule.incrementKg);
}

function toWorkingLoad(targetKg: number, loadPct: number): WorkingLoad {
  return { kg: (targetKg * 100) / loadPct, loadPct };
}

/** Lowers the target by 10%, or by one increment if the rounding would cancel that. */
function resetWorkingLoad(workingLoad: WorkingLoad, rule: LoadRule): WorkingLoad {
  const loadKg = (workingLoad.kg * RESET_FACTOR * rule.loadPct) / 100;
  const roundedKg = roundToStep(loadKg, rule.incrementKg);
  const isLower = roundedKg < calculateTargetKg(workingLoad, rule);
  const targetKg = isLower ? roundedKg : Math.max(0, roundedKg - rule.incrementKg);
  return toWorkingLoad(targetKg, rule.loadPct);
}

/** Returns the lift after `exercise`, which must have at least one done set. */
function progressLift(lift: Lift | undefined, exercise: ExerciseLog, isDeload: boolean): Lift {
  const { loadPct, incrementKg, sets } = exercise;
  const lastSession = { loadPct, sets };
  if (isDeload) {
    return { workingLoad: null, failureCount: 0, ...lift, lastSession };
  }
  const liftedKg = getLiftedKg(exercise);
  if (isSuccessful(exercise)) {
    const workingLoad = toWorkingLoad(liftedKg + incrementKg, loadPct);
    return { workingLoad, failureCount: 0, lastSession };
  }
  const workingLoad = lift?.workingLoad ?? toWorkingLoad(liftedKg, loadPct);
  const failureCount = (lift?.failureCount ?? 0) + 1;
  return failureCount < FAILURE_LIMIT
    ? { workingLoad, failureCount, lastSession }
    : { workingLoad: resetWorkingLoad(workingLoad, exercise), failureCount: 0, lastSession };
}

export function applySession(lifts: Lifts, session: Session): Lifts {
  const nextLifts = { ...lifts };
  for (const exercise of session.exercises.filter(isAttempted)) {
    const { exerciseId } = exercise;
    nextLifts[exerciseId] = progressLift(lifts[exerciseId], exercise, session.isDeload);
  }
  return nextLifts;
}

/**
 * Returns the lift that results from `sessions` (newest first). A success outside a deload
 * determines the whole lift, so the sessions before the newest success are not read.
 */
function replayLift(exerciseId: string, sessions: readonly Session[]): Lift | undefined {
  const attempts: { exercise: ExerciseLog; isDeload: boolean }[] = [];
  for (const { exercises, isDeload } of sessions) {
    const exercise = exercises.find(candidate => candidate.exerciseId === exerciseId);
    if (exercise && isAttempted(exercise)) {
      attempts.push({ exercise, isDeload });
      if (!isDeload && isSuccessful(exercise)) {
        break;
      }
    }
  }
  return attempts.reduceRight<Lift | undefined>(
    (lift, { exercise, isDeload }) => progressLift(lift, exercise, isDeload),
    undefined,
  );
}

/** Returns `lifts` with the entries of `exercises` recalculated from `sessions` (newest first). */
export function recalculateLifts(
  lifts: Lifts,
  exercises: readonly ExerciseLog[],
  sessions: readonly Session[],
): Lifts {
  const nextLifts = { ...lifts };
  for (const { exerciseId } of exercises) {
    const lift = replayLift(exerciseId, sessions);
    if (lift) {
      nextLifts[exerciseId] = lift;
    } else {
      delete nextLifts[exerciseId];
    }
  }
  return nextLifts;
}
