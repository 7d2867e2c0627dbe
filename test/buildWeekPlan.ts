import type { MealType } from '../src/domain/meals/types';
import { createWeekPlan, type WeekPlanInput } from '../src/domain/weekPlan/createWeekPlan';
import { getMealDate } from '../src/domain/weekPlan/mealEdits';
import { getRecipe, listDayMeals } from '../src/domain/weekPlan/plannedMeals';
import { DAY_INDEXES } from '../src/domain/weekPlan/schedule';
import type { PlannedMeal, PlannedRecipe, WeekPlan } from '../src/domain/weekPlan/types';

/** The recipe's `mealId` is its name in kebab case. */
export function buildPlannedRecipe(name: string, type: MealType, kcal: number): PlannedRecipe {
  return {
    mealId: name.toLowerCase().replaceAll(' ', '-'),
    name,
    type,
    kcal,
    proteinG: kcal / 20,
    carbsG: (kcal * 11) / 80,
    fatG: kcal / 36,
    ingredients: [
      { name: 'Whole milk', grams: 250, aisle: 'Dairy' },
      { name: `${name} mix`, grams: 100, aisle: 'Pantry' },
    ],
    steps: ['Combine everything.', 'Serve.'],
  };
}

const DEFAULT_DAY = [
  buildPlannedRecipe('Overnight oats', 'breakfast', 600),
  buildPlannedRecipe('Burrito bowl', 'lunch', 850),
  buildPlannedRecipe('Banana shake', 'shake', 620),
  buildPlannedRecipe('Salmon and rice', 'dinner', 800),
].map(recipe => ({ recipe, servings: 1 }));

/**
 * Returns a plan from Monday 2027-01-11 with the same four meals (2,870 kcal) on each day.
 * `days` replaces the meals; every other override replaces the field of that name.
 */
export function buildWeekPlan({
  days = DAY_INDEXES.map(() => DEFAULT_DAY),
  ...overrides
}: Partial<WeekPlan & Pick<WeekPlanInput, 'days'>> = {}): WeekPlan {
  const weekStart = overrides.weekStart ?? '2027-01-11';
  const plan = createWeekPlan({
    id: `plan-${weekStart}`,
    weekStart,
    importedAt: `${weekStart}T08:00:00.000Z`,
    targets: { id: 'targets-1', kcal: 2870, proteinG: 130, carbsG: 444, fatG: 64 },
    currency: 'USD',
    storeName: 'Aldi',
    rawJson: '{}',
    days,
    shopping: [
      { name: 'Bananas', qty: 7, unit: 'each', aisle: 'Produce', price: 2.39 },
      { name: 'Whole milk', qty: 7, unit: 'l', aisle: 'Dairy', price: 7.1 },
      { name: 'Salmon', qty: 900, unit: 'g', aisle: 'Meat and fish', price: 14.99 },
    ],
    prep: [
      { text: 'Roast the chicken.', minutes: 25 },
      { text: 'Meanwhile, cook the rice.', minutes: 15 },
      { text: 'Portion into containers.', minutes: 10 },
    ],
  });
  return { ...plan, ...overrides };
}

export function getPlannedMeal(plan: WeekPlan, dayIndex: number, slot: number): PlannedMeal {
  return listDayMeals(plan, dayIndex)[slot]!;
}

/** Returns `plan` with the meals at `positions` ticked, whatever the date. */
export function tickMeals(plan: WeekPlan, positions: [dayIndex: number, slot: number][]): WeekPlan {
  const mealIds = positions.map(([dayIndex, slot]) => getPlannedMeal(plan, dayIndex, slot).id);
  const meals = plan.meals.map(meal =>
    mealIds.includes(meal.id)
      ? { ...meal, eatenAt: `${getMealDate(plan, meal)}T12:00:00.000Z` }
      : meal,
  );
  return { ...plan, meals };
}

export function listMealNames(plan: WeekPlan, dayIndex: number): string[] {
  return listDayMeals(plan, dayIndex).map(meal => getRecipe(plan, meal).name);
}
