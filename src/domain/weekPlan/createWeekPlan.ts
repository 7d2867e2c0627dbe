import { createPlannedMealId, normalizeMeals, type Portion } from './plannedMeals';
import type { ShoppingItemFields } from './shopping';
import type { PrepStep, WeekPlan } from './types';

export interface WeekPlanInput extends Pick<
  WeekPlan,
  'id' | 'weekStart' | 'importedAt' | 'targets' | 'currency' | 'storeName' | 'rawJson'
> {
  /** Seven days, each in slot order. */
  days: readonly (readonly Portion[])[];
  shopping: readonly ShoppingItemFields[];
  prep: readonly Pick<PrepStep, 'text' | 'minutes'>[];
}

/** Keeps only the fields that a plan stores, since a `Targets` row has more. */
export function toPlanTargets(targets: WeekPlan['targets']): WeekPlan['targets'] {
  const { id, kcal, proteinG, carbsG, fatG } = targets;
  return { id, kcal, proteinG, carbsG, fatG };
}

export function createWeekPlan(input: WeekPlanInput): WeekPlan {
  const { days, shopping, prep, targets, ...metadata } = input;
  const meals = days.flatMap((portions, dayIndex) =>
    portions.map(({ recipe, servings }, slot) => ({
      id: createPlannedMealId(dayIndex, slot),
      dayIndex,
      slot,
      recipe,
      servings,
      eatenAt: null,
    })),
  );
  return {
    ...metadata,
    ...normalizeMeals(meals),
    isReplaced: false,
    supersededDayIndexes: [],
    targets: toPlanTargets(targets),
    shopping: shopping.map((item, index) => ({
      ...item,
      id: `item-${index}`,
      checked: false,
      manual: false,
    })),
    prep: prep.map((step, index) => ({ ...step, id: `step-${index}`, done: false })),
  };
}
