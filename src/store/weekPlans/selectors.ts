import { createSelector } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/common/dates';
import { sumMacros } from '../../domain/common/macros';
import { calculateAdherence } from '../../domain/weekPlan/adherence';
import { findConflictingPlans } from '../../domain/weekPlan/overlaps';
import {
  getRecipe,
  isEaten,
  listDayMeals,
  sumMealMacros,
} from '../../domain/weekPlan/plannedMeals';
import { findLastStartedPlan } from '../../domain/weekPlan/recentPlans';
import {
  buildSchedule,
  findFirstUnplannedDate,
  findImminentPlanEnd,
  proposeWeekStart,
} from '../../domain/weekPlan/schedule';
import { listSwappableDays } from '../../domain/weekPlan/swap';
import type { PlannedMeal, PlannedMealKey, WeekPlan } from '../../domain/weekPlan/types';
import { listWeekOptions } from '../../domain/weekPlan/weekOptions';
import type { RootState } from '../rootReducer';
import { selectToday } from '../today/todaySlice';

export const selectRecentWeekPlans = createSelector(
  [(state: RootState) => state.weekPlans.recent],
  recent => Object.values(recent),
);

export const selectAllWeekPlans = createSelector(
  [(state: RootState) => state.weekPlans.history, selectRecentWeekPlans],
  (history, recentPlans) => [...Object.values(history), ...recentPlans],
);

export const selectWeekPlan = (state: RootState, weekPlanId: string): WeekPlan | undefined =>
  state.weekPlans.recent[weekPlanId];

export const selectPlannedMeal = (state: RootState, key: PlannedMealKey): PlannedMeal | undefined =>
  selectWeekPlan(state, key.weekPlanId)?.meals.find(meal => meal.id === key.plannedMealId);

/** The effective days of the recent plans, in date order. */
export const selectSchedule = createSelector([selectRecentWeekPlans], buildSchedule);

export const selectTodayPlanDay = (state: RootState) =>
  selectSchedule(state).find(day => day.date === selectToday(state));

export const selectTodayEatenMacros = createSelector([selectTodayPlanDay], day =>
  day
    ? sumMealMacros(day.plan, listDayMeals(day.plan, day.dayIndex).filter(isEaten))
    : sumMacros([]),
);

export const selectNextPlanDay = (state: RootState) =>
  selectSchedule(state).find(day => day.date > selectToday(state));

export const selectFirstUnplannedDate = createSelector(
  [selectSchedule, selectToday],
  findFirstUnplannedDate,
);

export const selectImminentPlanEnd = createSelector(
  [selectSchedule, selectToday],
  findImminentPlanEnd,
);

export const selectLastStartedPlan = createSelector(
  [selectRecentWeekPlans, selectToday],
  findLastStartedPlan,
);

export const selectWeekOptions = createSelector(
  [selectRecentWeekPlans, selectToday],
  listWeekOptions,
);

export const selectSwappableDays = createSelector([selectSchedule, selectToday], listSwappableDays);

export const selectProposedWeekStart = createSelector(
  [selectSchedule, selectToday],
  proposeWeekStart,
);

/** The plans that would lose days to a plan starting on `weekStart`, earliest first. */
export const selectConflictingWeekPlans = createSelector(
  [selectAllWeekPlans, (_: RootState, weekStart: LocalDate) => weekStart],
  findConflictingPlans,
);

/** From 0 to 1, or null if no meal of the last 7 days counts. */
export const selectAdherence = createSelector([selectSchedule, selectToday], calculateAdherence);

/** True if a slot of today or a later day was copied from `mealId`. */
export function selectIsMealPlanned(state: RootState, mealId: string): boolean {
  const today = selectToday(state);
  return selectSchedule(state).some(
    ({ plan, dayIndex, date }) =>
      date >= today &&
      listDayMeals(plan, dayIndex).some(meal => getRecipe(plan, meal).mealId === mealId),
  );
}
