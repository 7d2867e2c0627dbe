import type { LocalDate } from '../../domain/common/dates';
import { setMealEatenAt, setMealServings } from '../../domain/weekPlan/mealEdits';
import { isEaten, type Portion } from '../../domain/weekPlan/plannedMeals';
import {
  canSwapMeal,
  createSlotContent,
  getSlotContent,
  setSlotContent,
  type SlotContent,
} from '../../domain/weekPlan/swap';
import type { PlannedMeal, PlannedMealKey, WeekPlan } from '../../domain/weekPlan/types';
import type { AppThunk } from '../createAppStore';
import { selectToday } from '../today/todaySlice';
import { selectPlannedMeal, selectWeekPlan } from './selectors';
import { weekPlanUpdated } from './weekPlansSlice';

/** Does nothing if the plan of `key` has left `recent` since the screen rendered. */
function updatePlannedMeal(
  key: PlannedMealKey,
  update: (plan: WeekPlan, meal: PlannedMeal, today: LocalDate) => WeekPlan,
): AppThunk {
  return (dispatch, getState) => {
    const plan = selectWeekPlan(getState(), key.weekPlanId);
    const meal = selectPlannedMeal(getState(), key);
    if (plan && meal) {
      dispatch(weekPlanUpdated(update(plan, meal, selectToday(getState()))));
    }
  };
}

export function toggleMealEaten(key: PlannedMealKey): AppThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      updatePlannedMeal(key, (plan, meal, today) =>
        setMealEatenAt(plan, meal, isEaten(meal) ? null : clock.getNow().toISOString(), today),
      ),
    );
}

export function changeMealServings(key: PlannedMealKey, servings: number): AppThunk {
  return updatePlannedMeal(key, (plan, meal, today) =>
    setMealServings(plan, meal, servings, today),
  );
}

export function restoreSlotContent(key: PlannedMealKey, content: SlotContent): AppThunk {
  return updatePlannedMeal(key, (plan, meal) => setSlotContent(plan, meal.id, content));
}

/** Returns the content that `restoreSlotContent` needs for Undo, or null if the swap is refused. */
export function swapMeal(key: PlannedMealKey, portion: Portion): AppThunk<SlotContent | null> {
  return (dispatch, getState) => {
    const plan = selectWeekPlan(getState(), key.weekPlanId);
    const meal = selectPlannedMeal(getState(), key);
    if (!plan || !meal || !canSwapMeal(plan, meal, selectToday(getState()))) {
      return null;
    }
    dispatch(weekPlanUpdated(setSlotContent(plan, meal.id, createSlotContent(portion))));
    return getSlotContent(plan, meal);
  };
}
