import { nanoid } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/common/dates';
import type { Meal } from '../../domain/meals/types';
import { resolveOverlaps } from '../../domain/weekPlan/overlaps';
import { toPlannedRecipe } from '../../domain/weekPlan/plannedMeals';
import { repeatWeekPlan } from '../../domain/weekPlan/repeatWeekPlan';
import { replaceRecipe } from '../../domain/weekPlan/replaceRecipe';
import type { WeekPlan } from '../../domain/weekPlan/types';
import type { AppThunk } from '../createAppStore';
import { selectMealById } from '../meals/selectors';
import { selectCurrentTargets } from '../route/selectors';
import { selectToday } from '../today/todaySlice';
import { selectAllWeekPlans, selectRecentWeekPlans } from './selectors';
import { weekPlansSaved, weekPlanUpdated } from './weekPlansSlice';

/** Stores a new plan and applies the replace and overlap rules to the plans that it covers. */
export function saveWeekPlan(plan: WeekPlan): AppThunk {
  return (dispatch, getState) => {
    const plans = resolveOverlaps(plan, selectAllWeekPlans(getState()));
    dispatch(weekPlansSaved({ plans, today: selectToday(getState()) }));
  };
}

/** Saves a copy of `source` that starts on `weekStart`, and returns the copy's id. */
export function saveRepeatedWeekPlan(source: WeekPlan, weekStart: LocalDate): AppThunk<string> {
  return (dispatch, getState, { clock }) => {
    const metadata = {
      id: nanoid(),
      weekStart,
      importedAt: clock.getNow().toISOString(),
      targets: selectCurrentTargets(getState()),
    };
    const plan = repeatWeekPlan(source, metadata, recipe => {
      const meal = selectMealById(getState(), recipe.mealId);
      return meal ? toPlannedRecipe(meal) : recipe;
    });
    dispatch(saveWeekPlan(plan));
    return plan.id;
  };
}

/** Applies an edit of the meal `previousMealId` to its unticked slots from today on. */
export function updatePlannedRecipes(previousMealId: string, meal: Meal): AppThunk {
  return (dispatch, getState) => {
    const recipe = toPlannedRecipe(meal);
    const today = selectToday(getState());
    for (const plan of selectRecentWeekPlans(getState())) {
      dispatch(weekPlanUpdated(replaceRecipe(plan, previousMealId, recipe, today)));
    }
  };
}
