import exercises from '../../data/programs/exercises.json';

/** Selects the rep scheme of a block. `deadlift` is a main lift that is kept to lower reps. */
export type ExerciseRole = 'main' | 'deadlift' | 'compound' | 'isolation';

export interface Exercise {
  id: string;
  name: string;
  role: ExerciseRole;
  region: 'lower' | 'upper';
  equipment: 'barbell' | 'dumbbell' | 'machine' | 'bodyweight';
  muscles: string[];
  restSeconds: number;
  /** The weight suggested for the first session. */
  startingWeightKg: number;
  cue: string;
}

export const EXERCISES = exercises as readonly Exercise[];
export const MAIN_LIFTS = EXERCISES.filter(({ role }) => role === 'main' || role === 'deadlift');
export const INCREMENT_KG_BY_REGION = { lower: 2.5, upper: 1.25 } as const;

const EXERCISES_BY_ID = new Map(EXERCISES.map(exercise => [exercise.id, exercise]));

/** Returns undefined for a stored `exerciseId` that is no longer bundled. */
export function findExercise(exerciseId: string): Exercise | undefined {
  return EXERCISES_BY_ID.get(exerciseId);
}
