import { addDays, DAYS_PER_WEEK, getWeekday, type LocalDate } from '../../src/domain/common/dates';
import { DEFAULT_TRAINING_WEEKDAYS } from '../../src/domain/profile/trainingWeekdays';
import { findExercise } from '../../src/domain/training/exercises';
import type { ExerciseLog, SetLog, TrainingState } from '../../src/domain/training/types';
import type { AppStore } from '../../src/store/createAppStore';
import { selectCurrentSession, selectDayStatus } from '../../src/store/training/selectors';
import { editSet, endSession } from '../../src/store/training/thunks';
import { createOnboardedStore } from '../../test/createOnboardedStore';
import { logPlannedSession } from '../../test/logPlannedSession';
import type { SampleStates } from '../sampleStates';

const SKIPPED_DAY_OFFSET = 29;

/** Starts at twice the suggested weight, and misses a rep above a limit that rises each week. */
function simulateSet(
  exercise: ExerciseLog,
  setIndex: number,
  training: TrainingState,
): Partial<SetLog> {
  const baseKg = findExercise(exercise.exerciseId)!.startingWeightKg;
  const weightKg = training.lifts[exercise.exerciseId] ? exercise.targetKg : baseKg * 2;
  const limitKg = (baseKg + 2) * (3.1 + training.position.week / 40);
  const isMissed = weightKg > limitKg && setIndex === exercise.sets.length - 1;
  return { weightKg, reps: isMissed ? exercise.reps - 1 : exercise.reps };
}

/** Follows the 4-day program for the `dayCount` days before `today`, with one skipped session. */
function simulateTraining(today: LocalDate, dayCount: number) {
  const startDate = addDays(today, -dayCount);
  // The first day is a training day, whichever weekday it is.
  const trainingWeekdays = DEFAULT_TRAINING_WEEKDAYS[4].map(weekday =>
    getWeekday(addDays(startDate, weekday - 1)),
  );
  const { store, advanceToDate } = createOnboardedStore(startDate, { trainingWeekdays });
  for (let dayOffset = 0; dayOffset < dayCount; dayOffset += 1) {
    const { training } = store.getState();
    if (dayOffset === SKIPPED_DAY_OFFSET) {
      store.dispatch(endSession());
    } else if (selectDayStatus(store.getState()) === 'due') {
      logPlannedSession(store, (exercise, setIndex) => simulateSet(exercise, setIndex, training));
    }
    advanceToDate(addDays(startDate, dayOffset + 1));
  }
  return { store, advanceToDate };
}

function simulateUntilWeek(today: LocalDate, week: number, extraDayCount = 0) {
  return simulateTraining(today, (week - 1) * DAYS_PER_WEEK + extraDayCount);
}

function tickSets(store: AppStore, setCount: number) {
  selectCurrentSession(store.getState())!
    .exercises.flatMap(({ sets }, exerciseIndex) =>
      sets.map((_, setIndex) => ({ exerciseIndex, setIndex, changes: { done: true } })),
    )
    .slice(0, setCount)
    .forEach(edit => store.dispatch(editSet(edit)));
}

export const sampleStates: SampleStates = {
  'training-week-6': today => simulateUntilWeek(today, 6).store.getState(),
  'training-rest-day': today => simulateUntilWeek(today, 6, 2).store.getState(),
  'training-deload': today => simulateUntilWeek(today, 8).store.getState(),
  'training-year-finished': today => simulateUntilWeek(today, 53).store.getState(),
  'training-half-logged': today => {
    const { store, advanceToDate } = simulateUntilWeek(addDays(today, -1), 6);
    tickSets(store, 5);
    advanceToDate(today);
    return store.getState();
  },
  'training-all-sets-done': today => {
    const { store } = simulateUntilWeek(today, 7, 1);
    tickSets(store, Infinity);
    store.dispatch(editSet({ exerciseIndex: 1, setIndex: 3, changes: { reps: 4 } }));
    store.dispatch(editSet({ exerciseIndex: 4, setIndex: 2, changes: { reps: 7 } }));
    return store.getState();
  },
};
