import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_ROUTE } from '../../domain/route/editRoute';
import type { RouteState } from '../../domain/route/types';

export const routeSlice = createSlice({
  name: 'route',
  initialState: EMPTY_ROUTE,
  reducers: {
    routeUpdated: (_, action: PayloadAction<RouteState>) => action.payload,
    targetChangesSeen(state) {
      state.seenTargetsCount = state.targets.length;
    },
    goalCardDismissed(state) {
      state.isGoalCardVisible = false;
    },
  },
});

export const { routeUpdated, targetChangesSeen, goalCardDismissed } = routeSlice.actions;
