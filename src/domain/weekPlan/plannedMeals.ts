import { scaleMacros, sumMacros, type Macros } from '../common/macros';
import type { Meal } from '../meals/types';
import { createUnusedId } from './ids';
import { plannedRecipeSchema, type PlannedMeal, type PlannedRecipe, type WeekPlan } from './types';

export const SERVINGS_STEP = 0.25;

/** A recipe and the number of servings eaten in one slot. */
export interface Portion {
  recipe: PlannedRecipe;
  servings: number;
}

/** A planned meal joined with its recipe. */
export type ResolvedMeal = PlannedMeal & Portion;

type PlanMeals = Pick<WeekPlan, 'meals' | 'recipes'>;

export function toPlannedRecipe(meal: Meal): PlannedRecipe {
  return plannedRecipeSchema.parse({ ...meal, mealId: meal.id });
}

/** Returns `meal` with `recipe` in it. The slot keeps its type, so a lunch stays a lunch. */
export function setSlotRecipe(meal: ResolvedMeal, recipe: PlannedRecipe): ResolvedMeal {
  return { ...meal, recipe: { ...recipe, type: meal.recipe.type } };
}

export function getRecipe(plan: PlanMeals, meal: PlannedMeal): PlannedRecipe {
  const recipe = plan.recipes[meal.recipeId];
  if (!recipe) {
    throw new Error(`plan.recipes has no entry for recipeId ${meal.recipeId}`);
  }
  return recipe;
}

export function resolveMeal(plan: PlanMeals, meal: PlannedMeal): ResolvedMeal {
  return { ...meal, recipe: getRecipe(plan, meal) };
}

export function resolveMeals(plan: PlanMeals): ResolvedMeal[] {
  return plan.meals.map(meal => resolveMeal(plan, meal));
}

export function listDayMeals(plan: PlanMeals, dayIndex: number): PlannedMeal[] {
  return plan.meals.filter(meal => meal.dayIndex === dayIndex);
}

export function isEaten(meal: Pick<PlannedMeal, 'eatenAt'>): boolean {
  return meal.eatenAt !== null;
}

export function createPlannedMealId(dayIndex: number, slot: number): string {
  return `meal-${dayIndex}-${slot}`;
}

export function calculatePortionMacros({ recipe, servings }: Portion): Macros {
  return scaleMacros(recipe, servings);
}

export function sumPortions(portions: readonly Portion[]): Macros {
  return sumMacros(portions.map(calculatePortionMacros));
}

export function sumMealMacros(plan: PlanMeals, meals: readonly PlannedMeal[]): Macros {
  return sumPortions(meals.map(meal => resolveMeal(plan, meal)));
}

/** The inverse of `resolveMeals`. Stores each distinct recipe once, and no unused recipe. */
export function normalizeMeals(
  resolvedMeals: readonly Omit<ResolvedMeal, 'recipeId'>[],
): PlanMeals {
  const recipes: WeekPlan['recipes'] = {};
  const recipeIdsByContent = new Map<string, string>();
  const meals = resolvedMeals.map(({ recipe, ...meal }) => {
    const content = JSON.stringify(recipe);
    const recipeId =
      recipeIdsByContent.get(content) ?? createUnusedId('recipe', Object.keys(recipes));
    recipeIdsByContent.set(content, recipeId);
    recipes[recipeId] = recipe;
    return { ...meal, recipeId };
  });
  return { recipes, meals };
}

/** Returns `items` with `update` applied to the one whose id is `id`. */
export function updateById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  update: (item: Item) => Item,
): Item[] {
  return items.map(item => (item.id === id ? update(item) : item));
}
