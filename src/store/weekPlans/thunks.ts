import type { Meal } from '../../domain/meals/types';
import { resolveOverlaps } from '../../domain/weekPlan/overlaps';
import { toPlannedRecipe } from '../../domain/weekPlan/plannedMeals';
import { replaceRecipe } from '../../domain/weekPlan/replaceRecipe';
import type { WeekPlan } from '../../domain/weekPlan/types';
import type { AppThunk } from '../createAppStore';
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
