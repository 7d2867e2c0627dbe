import { addDays, type LocalDate } from '../../src/domain/common/dates';
import { DAY_INDEXES } from '../../src/domain/weekPlan/schedule';
import { mealsAdded } from '../../src/store/meals/mealsSlice';
import { addShoppingItem } from '../../src/store/weekPlans/checklistThunks';
import { buildMeal } from '../../test/buildMeal';
import { buildSampleWeekPlan } from '../../test/buildSampleWeekPlan';
import { buildPlannedRecipe, buildWeekPlan, tickMeals } from '../../test/buildWeekPlan';
import { createWeekPlanStore } from '../../test/createWeekPlanStore';
import type { SampleStates } from '../sampleStates';

const LUNCH_NAMES = ['Burrito', 'Ramen', 'Falafel', 'Risotto', 'Burger', 'Pizza', 'Paella'];

/** Returns a builder of the state with a sample week at each of `dayOffsets` from today. */
function createStateBuilder(...dayOffsets: number[]): SampleStates[string] {
  return today => {
    const plans = dayOffsets.map(dayOffset => buildSampleWeekPlan(addDays(today, dayOffset)));
    return createWeekPlanStore(plans, today).getState();
  };
}

/** Round figures for tests: 600 + 1,470 + 800 kcal a day, with a different lunch each day. */
function buildRoundFiguresState(today: LocalDate) {
  const breakfast = buildPlannedRecipe('Plain oats', 'breakfast', 600);
  const dinner = buildPlannedRecipe('Fish supper', 'dinner', 800);
  const days = DAY_INDEXES.map(dayIndex =>
    [breakfast, buildPlannedRecipe(LUNCH_NAMES[dayIndex]!, 'lunch', 1470), dinner].map(recipe => ({
      recipe,
      servings: 1,
    })),
  );
  const store = createWeekPlanStore([buildWeekPlan({ weekStart: today, days })], today);
  const meals = [
    breakfast,
    buildPlannedRecipe('Light pasta', 'dinner', 560),
    buildPlannedRecipe('Hearty stew', 'dinner', 800),
  ].map(({ mealId, ...recipe }) => buildMeal({ ...recipe, id: mealId, source: 'user' }));
  store.dispatch(mealsAdded(meals));
  return store.getState();
}

function buildMidweekState(today: LocalDate) {
  const plan = buildSampleWeekPlan(addDays(today, -3));
  const tickedPlan = {
    ...tickMeals(plan, [
      [0, 0],
      [0, 1],
      [0, 3],
      [2, 0],
      [3, 0],
      [3, 1],
    ]),
    shopping: plan.shopping.map((item, index) => ({ ...item, checked: index % 3 === 0 })),
    prep: plan.prep.map((step, index) => ({ ...step, done: index === 0 })),
  };
  const store = createWeekPlanStore([tickedPlan], today);
  const limes = { name: 'Limes', qty: 4, unit: '', aisle: 'Produce', price: null };
  store.dispatch(addShoppingItem(plan.id, limes));
  return store.getState();
}

function buildFinishedState(today: LocalDate) {
  const plan = buildSampleWeekPlan(today);
  const finishedPlan = {
    ...tickMeals(
      plan,
      [0, 1, 2, 3].map(slot => [0, slot]),
    ),
    shopping: plan.shopping.map(item => ({ ...item, checked: true })),
    prep: plan.prep.map(step => ({ ...step, done: true })),
  };
  return createWeekPlanStore([finishedPlan], today).getState();
}

function buildLongContentState(today: LocalDate) {
  const name = 'Slow-roasted harissa chicken thighs with jewelled couscous and garlic yoghurt';
  const portion = { recipe: buildPlannedRecipe(name, 'dinner', 1250), servings: 1.25 };
  const days = DAY_INDEXES.map(() => Array(8).fill(portion));
  const plan = buildWeekPlan({ weekStart: today, days, currency: 'IDR', prep: [] });
  const shopping = plan.shopping.map(item => ({
    ...item,
    name: `${item.name}, organic and locally sourced, family size`,
    price: 1_250_000,
    checked: item.aisle === 'Produce',
  }));
  return createWeekPlanStore([{ ...plan, shopping }], today).getState();
}

function buildLongListsState(today: LocalDate) {
  const plan = buildWeekPlan({ weekStart: today });
  const indexes = Array.from({ length: 500 }, (_, index) => index);
  const shopping = indexes.map(index => ({
    ...plan.shopping[0]!,
    id: `item-${index}`,
    name: `Product ${index + 1}`,
    aisle: `Aisle ${Math.floor(index / 25) + 1}`,
  }));
  const prep = indexes.map(index => ({ ...plan.prep[0]!, id: `step-${index}` }));
  return createWeekPlanStore([{ ...plan, shopping, prep }], today).getState();
}

export const sampleStates: SampleStates = {
  'week-active': buildMidweekState,
  'week-finished': buildFinishedState,
  'week-round-figures': buildRoundFiguresState,
  'week-long-content': buildLongContentState,
  'week-long-lists': buildLongListsState,
  'week-no-lists': today =>
    createWeekPlanStore(
      [buildWeekPlan({ weekStart: today, shopping: [], prep: [] })],
      today,
    ).getState(),
  'week-ending': createStateBuilder(-5),
  'week-ended': createStateBuilder(-7),
  'week-upcoming': createStateBuilder(-14, 2),
  'week-several': createStateBuilder(-7, 0, 7, 14),
  'week-overlapped': createStateBuilder(-2, 0),
};
