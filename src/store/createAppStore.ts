import { configureStore, type Store, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { toLocalDate } from '../domain/common/dates';
import type { Services } from '../services/types';
import { createPersistence, type Persistence } from '../storage/persistence';
import { createEmptyState, rootReducer, type RootState } from './rootReducer';

type ThunkDependencies = Services & { persistence: Persistence };

/** Returns a store that saves nothing. `openAppStore` loads it and starts its persistence. */
export function createAppStore(services: Services, preloadedState: Partial<RootState> = {}) {
  const persistence = createPersistence(services, (): Store<RootState> => store);
  const dependencies: ThunkDependencies = { ...services, persistence };
  const today = toLocalDate(services.clock.getNow());
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { ...createEmptyState(), today, ...preloadedState },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
