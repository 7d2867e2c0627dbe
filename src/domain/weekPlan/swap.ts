import type { LocalDate } from '../common/dates';
import { roundToDecimals } from '../common/numbers';
import type { Ingredient, Meal } from '../meals/types';
import { getMealAccess } from './mealEdits';
import {
  calculatePortionMacros,
  getRecipe,
  isEaten,
  listDayMeals,
  normalizeMeals,
  resolveMeal,
  resolveMeals,
  setSlotRecipe,
  updateById,
  type Portion,
  type ResolvedMeal,
} from './plannedMeals';
import type { PlanDay } from './schedule';
import { addIngredientsToShopping, listSwapAmounts, removeSwapAmounts } from './shopping';
import type { PlannedMeal, WeekPlan } from './types';

/** The share of a slot's kcal by which a swap can differ without a warning. */
export const SWAP_TOLERANCE = 0.15;

/** Everything that a swap replaces. Applying a slot's earlier content undoes a swap. */
export interface SlotContent extends Portion {
  /** The amounts that the slot contributes to the shopping list as manual items. */
  shoppingAmounts: Ingredient[];
}

interface SwapComparison {
  kcalDifference: number;
  isOutsideTolerance: boolean;
}

export function canSwapMeal(plan: WeekPlan, meal: PlannedMeal, today: LocalDate): boolean {
  return !isEaten(meal) && getMealAccess(plan, meal, today) !== 'locked';
}

export function compareSwapKcal(currentKcal: number, nextKcal: number): SwapComparison {
  const kcalDifference = nextKcal - currentKcal;
  // The rounding keeps a difference of exactly 15% inside the tolerance despite binary error.
  const excessKcal = roundToDecimals(Math.abs(kcalDifference) - currentKcal * SWAP_TOLERANCE, 6);
  return { kcalDifference, isOutsideTolerance: excessKcal > 0 };
}

/** Orders meals of the slot's type first, each group by closeness in kcal at 1 serving. */
export function rankSwapCandidates(meals: readonly Meal[], current: Portion): Meal[] {
  const currentKcal = calculatePortionMacros(current).kcal;
  const compareKcalDistance = (first: Meal, second: Meal) =>
    Math.abs(first.kcal - currentKcal) - Math.abs(second.kcal - currentKcal);
  const candidates = meals
    .filter(meal => meal.id !== current.recipe.mealId)
    .sort(compareKcalDistance);
  return [
    ...candidates.filter(meal => meal.type === current.recipe.type),
    ...candidates.filter(meal => meal.type !== current.recipe.type),
  ];
}

export function createSlotContent({ recipe, servings }: Portion): SlotContent {
  const shoppingAmounts = recipe.ingredients.map(ingredient => ({
    ...ingredient,
    grams: ingredient.grams * servings,
  }));
  return { recipe, servings, shoppingAmounts };
}

export function getSlotContent(plan: WeekPlan, meal: PlannedMeal): SlotContent {
  return {
    recipe: getRecipe(plan, meal),
    servings: meal.servings,
    shoppingAmounts: listSwapAmounts(plan.shopping, meal.id),
  };
}

/** Leaves the slot unticked, and replaces the unchecked amounts of its previous swap. */
export function setSlotContent(
  plan: WeekPlan,
  plannedMealId: string,
  { recipe, servings, shoppingAmounts }: SlotContent,
): WeekPlan {
  const meals = updateById(resolveMeals(plan), plannedMealId, meal => ({
    ...setSlotRecipe(meal, recipe),
    servings,
    eatenAt: null,
  }));
  const shopping = removeSwapAmounts(plan.shopping, plannedMealId);
  return {
    ...plan,
    ...normalizeMeals(meals),
    shopping: addIngredientsToShopping(shopping, shoppingAmounts, plannedMealId),
  };
}

/** A day with the meals that can still be swapped. */
export interface SwappableDay {
  weekPlanId: string;
  date: LocalDate;
  meals: ResolvedMeal[];
}

export function listSwappableDays(schedule: readonly PlanDay[], today: LocalDate): SwappableDay[] {
  return schedule
    .map(({ plan, dayIndex, date }) => ({
      weekPlanId: plan.id,
      date,
      meals: listDayMeals(plan, dayIndex)
        .filter(meal => canSwapMeal(plan, meal, today))
        .map(meal => resolveMeal(plan, meal)),
    }))
    .filter(day => day.meals.length > 0);
}

/** Returns the first slot of `day` that has the type of `meal` and holds another meal. */
export function findMatchingSlot(day: SwappableDay, meal: Meal): ResolvedMeal | undefined {
  return day.meals.find(({ recipe }) => recipe.type === meal.type && recipe.mealId !== meal.id);
}

/** Prefers the first day from `today` on that has a matching slot. */
export function suggestSwapDay(
  days: readonly SwappableDay[],
  meal: Meal,
  today: LocalDate,
): SwappableDay | undefined {
  const remainingDays = days.filter(day => day.date >= today);
  return remainingDays.find(day => findMatchingSlot(day, meal)) ?? remainingDays[0] ?? days.at(-1);
}
