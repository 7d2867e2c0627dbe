import { sumBy } from '../common/numbers';
import type { NumberInputRule } from '../common/parseNumberInput';
import { isAttempted } from './progression';
import type { ExerciseLog, Session, SetLog } from './types';

export const SET_WEIGHT_RULE: NumberInputRule = { minimum: 0, maximum: 1000, unit: 'kg' };
export const SET_REPS_RULE: NumberInputRule = {
  minimum: 0,
  maximum: 100,
  unit: 'reps',
  isInteger: true,
};

export interface SetEdit {
  exerciseIndex: number;
  setIndex: number;
  changes: Partial<SetLog>;
}

/** A new `weightKg` also applies to the later sets that are not done and had the same weight. */
function editSets(sets: SetLog[], { setIndex, changes }: SetEdit): SetLog[] {
  const previousWeightKg = sets[setIndex]?.weightKg;
  const { weightKg } = changes;
  return sets.map((set, index) => {
    if (index === setIndex) {
      return { ...set, ...changes };
    }
    const isLinked = index > setIndex && !set.done && set.weightKg === previousWeightKg;
    return isLinked && weightKg !== undefined ? { ...set, weightKg } : set;
  });
}

export function applySetEdit<Edited extends Session>(session: Edited, edit: SetEdit): Edited {
  const exercises = session.exercises.map((exercise, index) =>
    index === edit.exerciseIndex ? { ...exercise, sets: editSets(exercise.sets, edit) } : exercise,
  );
  return { ...session, exercises };
}

export function hasDoneSets(session: Session): boolean {
  return session.exercises.some(isAttempted);
}

export function countSets(exercises: readonly ExerciseLog[]): number {
  return sumBy(exercises, exercise => exercise.sets.length);
}

export function countDoneSets(exercises: readonly ExerciseLog[]): number {
  return sumBy(exercises, exercise => exercise.sets.filter(set => set.done).length);
}

/** Returns the sum of weight × reps over the done sets. */
export function calculateVolumeKg(exercises: readonly ExerciseLog[]): number {
  return sumBy(exercises, exercise =>
    sumBy(exercise.sets, set => (set.done ? set.weightKg * set.reps : 0)),
  );
}

/** Returns the first exercise with a set to do, searching cyclically from `startIndex`, or null. */
export function findUnfinishedExerciseIndex(
  exercises: readonly ExerciseLog[],
  startIndex = 0,
): number | null {
  const indexes = exercises.map((_, offset) => (startIndex + offset) % exercises.length);
  return indexes.find(index => exercises[index]!.sets.some(set => !set.done)) ?? null;
}
