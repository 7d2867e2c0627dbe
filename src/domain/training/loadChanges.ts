import { roundToDecimals } from '../common/numbers';
import { calculateTargetKg, getLiftedKg, isAttempted, isSuccessful } from './progression';
import type { ExerciseLog, Lift, Lifts, Session } from './types';

export interface LoadChange {
  exercise: ExerciseLog;
  outcome: 'increase' | 'repeat' | 'reset';
  /** The target of the exercise's next session at the same `loadPct`. */
  nextKg: number;
  failureCount: number;
}

function getOutcome(exercise: ExerciseLog, lift: Lift): LoadChange['outcome'] {
  if (isSuccessful(exercise)) {
    return 'increase';
  }
  return lift.failureCount === 0 && exercise.targetKg > 0 ? 'reset' : 'repeat';
}

/** `lifts` is the state directly after `session`. A deload has no load changes. */
export function listLoadChanges(session: Session, lifts: Lifts): LoadChange[] {
  if (session.isDeload) {
    return [];
  }
  return session.exercises.filter(isAttempted).flatMap(exercise => {
    const lift = lifts[exercise.exerciseId];
    if (!lift?.workingLoad) {
      return [];
    }
    return {
      exercise,
      outcome: getOutcome(exercise, lift),
      nextKg: calculateTargetKg(lift.workingLoad, exercise),
      failureCount: lift.failureCount,
    };
  });
}

/** Returns the target minus last time's weight, or 0 if their `loadPct` values differ. */
export function calculateChangeSinceLastKg(exercise: ExerciseLog, lift: Lift | undefined): number {
  return lift?.lastSession.loadPct === exercise.loadPct
    ? roundToDecimals(exercise.targetKg - getLiftedKg(lift.lastSession), 2)
    : 0;
}
