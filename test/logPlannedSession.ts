import type { ExerciseLog, SetLog } from '../src/domain/training/types';
import type { AppStore } from '../src/store/createAppStore';
import { selectCurrentSession } from '../src/store/training/selectors';
import { endSession } from '../src/store/training/thunks';
import { activeSessionChanged, nextYearStarted } from '../src/store/training/trainingSlice';

/**
 * Ticks every set of the current session, finishes it on `state.today` and returns the log's id.
 * Starts the next year first if the year is finished. `getSetChanges` overrides planned values.
 */
export function logPlannedSession(
  store: Pick<AppStore, 'dispatch' | 'getState'>,
  getSetChanges: (exercise: ExerciseLog, setIndex: number) => Partial<SetLog> = () => ({}),
): string {
  if (!selectCurrentSession(store.getState())) {
    store.dispatch(nextYearStarted());
  }
  const session = selectCurrentSession(store.getState())!;
  const exercises = session.exercises.map(exercise => ({
    ...exercise,
    sets: exercise.sets.map((set, setIndex) => ({
      ...set,
      done: true,
      ...getSetChanges(exercise, setIndex),
    })),
  }));
  store.dispatch(activeSessionChanged({ ...session, date: store.getState().today, exercises }));
  return store.dispatch(endSession());
}
