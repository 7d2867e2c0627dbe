import { buildPlannedRecipe, buildWeekPlan, listMealNames } from '../../../test/buildWeekPlan';
import { listDayMeals, sumMealMacros } from './plannedMeals';
import { weekPlanSchema } from './types';

const toast = buildPlannedRecipe('Toast', 'breakfast', 400);

test('a created plan satisfies the stored schema unchanged', () => {
  expect(weekPlanSchema.parse(buildWeekPlan())).toEqual(buildWeekPlan());
});

test('a recipe that is eaten on several days is stored once', () => {
  expect(Object.keys(buildWeekPlan().recipes)).toHaveLength(4);
});

test('two recipes of one name but different content are both kept', () => {
  const portions = [toast, { ...toast, kcal: 500 }].map(recipe => ({ recipe, servings: 1 }));
  const plan = buildWeekPlan({ days: [portions] });
  expect(sumMealMacros(plan, plan.meals).kcal).toBe(900);
});

test('a day’s total multiplies each meal by its servings', () => {
  const plan = buildWeekPlan({ days: [[0.75, 2].map(servings => ({ recipe: toast, servings }))] });
  expect(sumMealMacros(plan, listDayMeals(plan, 0))).toMatchObject({ kcal: 1100, proteinG: 55 });
});

test('a meal named __proto__ is stored as text', () => {
  const recipe = buildPlannedRecipe('__proto__', 'snack', 300);
  const plan = buildWeekPlan({ days: [[{ recipe, servings: 1 }]] });
  expect(listMealNames(JSON.parse(JSON.stringify(plan)), 0)).toEqual(['__proto__']);
});
