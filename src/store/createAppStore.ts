import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { toLocalDate } from '../domain/common/dates';
import type { Services } from '../services/types';
import { rootReducer, type RootState } from './rootReducer';

export function createAppStore(services: Services, preloadedState: Partial<RootState> = {}) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { today: toLocalDate(services.clock.getNow()), ...preloadedState },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
