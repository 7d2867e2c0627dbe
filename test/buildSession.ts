import type { ExerciseLog, Session, SetLog } from '../src/domain/training/types';

/** Returns done sets at `weightKg`, one for each entry of `repCounts`. */
export function buildSets(weightKg: number, repCounts = [6, 6, 6]): SetLog[] {
  return repCounts.map(reps => ({ weightKg, reps, done: true }));
}

/** Returns a successful squat, 3 × 6 at 70 kg. */
export function buildExerciseLog(overrides: Partial<ExerciseLog> = {}): ExerciseLog {
  return {
    exerciseId: 'squat',
    name: 'Squat',
    isBodyweight: false,
    incrementKg: 2.5,
    reps: 6,
    loadPct: 97,
    targetKg: 70,
    sets: buildSets(70),
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    name: 'Lower A',
    date: '2027-01-11',
    daysPerWeek: 4,
    position: { year: 1, week: 5, sessionIndex: 0 },
    isDeload: false,
    exercises: [buildExerciseLog()],
    ...overrides,
  };
}
