import { addDays, type LocalDate } from '../common/dates';
import { updateById } from './plannedMeals';
import { getDayAccess, type DayAccess } from './schedule';
import { scaleSwapAmounts } from './shopping';
import type { PlannedMeal, WeekPlan } from './types';

export function getMealDate(plan: WeekPlan, meal: PlannedMeal): LocalDate {
  return addDays(plan.weekStart, meal.dayIndex);
}

/** A meal on a day that a newer plan covers is locked. */
export function getMealAccess(plan: WeekPlan, meal: PlannedMeal, today: LocalDate): DayAccess {
  return plan.supersededDayIndexes.includes(meal.dayIndex)
    ? 'locked'
    : getDayAccess(getMealDate(plan, meal), today);
}

/** Sets or clears the tick. Returns `plan` itself unless the meal's day is open. */
export function setMealEatenAt(
  plan: WeekPlan,
  meal: PlannedMeal,
  eatenAt: string | null,
  today: LocalDate,
): WeekPlan {
  if (getMealAccess(plan, meal, today) !== 'open') {
    return plan;
  }
  return { ...plan, meals: updateById(plan.meals, meal.id, () => ({ ...meal, eatenAt })) };
}

/** Also scales the unchecked shopping amounts that a swap of `meal` added. */
export function setMealServings(
  plan: WeekPlan,
  meal: PlannedMeal,
  servings: number,
  today: LocalDate,
): WeekPlan {
  if (getMealAccess(plan, meal, today) === 'locked') {
    return plan;
  }
  return {
    ...plan,
    meals: updateById(plan.meals, meal.id, () => ({ ...meal, servings })),
    shopping: scaleSwapAmounts(plan.shopping, meal.id, servings / meal.servings),
  };
}
