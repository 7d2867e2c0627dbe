import fc from 'fast-check';
import {
  buildPlannedRecipe,
  buildWeekPlan,
  getPlannedMeal,
  listMealNames,
  tickMeals,
} from '../../../test/buildWeekPlan';
import { setMealServings } from './mealEdits';
import { buildSchedule } from './schedule';
import {
  canSwapMeal,
  compareSwapKcal,
  createSlotContent,
  getSlotContent,
  listSwappableDays,
  rankSwapCandidates,
  setSlotContent,
  suggestSwapDay,
} from './swap';

const pasta = buildPlannedRecipe('Pasta', 'dinner', 560);
const curry = buildPlannedRecipe('Curry', 'dinner', 820);

function swapDinner(plan, recipe, servings = 1, dayIndex = 0) {
  const { id } = getPlannedMeal(plan, dayIndex, 3);
  return setSlotContent(plan, id, createSlotContent({ recipe, servings }));
}

function listManualAmounts(plan) {
  return plan.shopping.filter(item => item.manual).map(item => `${item.name} ${item.qty}`);
}

test.each([
  [800, 680, false],
  [800, 920, false],
  [800, 679, true],
  [800, 921, true],
  [610 * 1.1, 610 * 1.1 * 1.15, false],
  [0, 300, true],
])('a swap from %d to %d kcal has isOutsideTolerance %p', (currentKcal, nextKcal, expected) => {
  expect(compareSwapKcal(currentKcal, nextKcal).isOutsideTolerance).toBe(expected);
});

describe('rankSwapCandidates', () => {
  const meals = [
    { id: 'snack-800', type: 'snack', kcal: 800 },
    { id: 'dinner-500', type: 'dinner', kcal: 500 },
    { id: 'lunch-1100', type: 'lunch', kcal: 1100 },
    { id: 'dinner-900', type: 'dinner', kcal: 900 },
    { id: 'curry', type: 'dinner', kcal: 820 },
  ];

  test.each([
    [1, ['dinner-900', 'dinner-500', 'snack-800', 'lunch-1100']],
    [0.5, ['dinner-500', 'dinner-900', 'snack-800', 'lunch-1100']],
  ])('orders the other meals by type, then by kcal at %d servings', (servings, expectedIds) => {
    const candidates = rankSwapCandidates(meals, { recipe: curry, servings });
    expect(candidates.map(meal => meal.id)).toEqual(expectedIds);
  });
});

describe('canSwapMeal', () => {
  test.each([
    ['2027-01-10', true],
    ['2027-01-13', true],
    ['2027-01-14', false],
  ])('on %s returns %p for a meal of 11 January', (today, expected) => {
    const plan = buildWeekPlan();
    expect(canSwapMeal(plan, plan.meals[0], today)).toBe(expected);
  });

  test('returns false for a ticked meal', () => {
    const plan = tickMeals(buildWeekPlan(), [[0, 0]]);
    expect(canSwapMeal(plan, plan.meals[0], '2027-01-11')).toBe(false);
  });
});

describe('a swap', () => {
  test('changes only its slot', () => {
    const plan = swapDinner(buildWeekPlan(), pasta);
    expect([0, 1].map(day => listMealNames(plan, day)[3])).toEqual(['Pasta', 'Salmon and rice']);
  });

  test('adds the ingredients for its servings', () => {
    const plan = swapDinner(buildWeekPlan(), pasta, 1.5);
    expect(listManualAmounts(plan)).toEqual(['Whole milk 375', 'Pasta mix 150']);
  });

  test('removes the amounts of the same slot’s earlier swap only', () => {
    const plan = swapDinner(swapDinner(buildWeekPlan(), pasta), curry, 1, 1);
    expect(listManualAmounts(swapDinner(plan, curry))).toEqual(['Whole milk 500', 'Curry mix 200']);
  });

  test('keeps the checked amounts of an earlier swap', () => {
    const plan = swapDinner(buildWeekPlan(), pasta);
    const shopping = plan.shopping.map(item => ({ ...item, checked: item.name === 'Pasta mix' }));
    expect(listManualAmounts(swapDinner({ ...plan, shopping }, curry))).toContain('Pasta mix 100');
  });

  test('drops the recipe of an earlier swap', () => {
    const plan = swapDinner(swapDinner(buildWeekPlan(), pasta), curry);
    expect(Object.values(plan.recipes)).not.toContainEqual(pasta);
  });

  test('has its amounts follow a later change of servings', () => {
    const plan = swapDinner(buildWeekPlan(), pasta);
    const changedPlan = setMealServings(plan, getPlannedMeal(plan, 0, 3), 2, '2027-01-11');
    expect(listManualAmounts(changedPlan)).toEqual(['Whole milk 500', 'Pasta mix 200']);
  });

  test('is undone by restoring the slot’s content, after any earlier swaps', () => {
    const swapArbitrary = fc.tuple(
      fc.constantFrom(pasta, curry),
      fc.integer({ min: 1, max: 1000 }).map(hundredths => hundredths / 100),
      fc.nat(2),
    );
    fc.assert(
      fc.property(fc.array(swapArbitrary, { maxLength: 5 }), swapArbitrary, (swaps, lastSwap) => {
        const plan = swaps.reduce((next, swap) => swapDinner(next, ...swap), buildWeekPlan());
        const meal = getPlannedMeal(plan, lastSwap[2], 3);
        const swappedPlan = swapDinner(plan, ...lastSwap);
        const restoredPlan = setSlotContent(swappedPlan, meal.id, getSlotContent(plan, meal));
        expect(restoredPlan).toMatchObject({ meals: plan.meals, recipes: plan.recipes });
        expect(listManualAmounts(restoredPlan).sort()).toEqual(listManualAmounts(plan).sort());
      }),
    );
  });
});

describe('suggestSwapDay', () => {
  const meal = { id: 'toast', type: 'breakfast' };

  function suggestDate(plan, today) {
    return suggestSwapDay(listSwappableDays(buildSchedule([plan]), today), meal, today)?.date;
  }

  test('skips today once its meal of that type is eaten', () => {
    expect(suggestDate(tickMeals(buildWeekPlan(), [[1, 0]]), '2027-01-12')).toBe('2027-01-13');
  });

  test.each([
    ['2027-01-19', '2027-01-17'],
    ['2027-01-20', undefined],
  ])('on %s, after the plan has ended, returns %s', (today, expected) => {
    expect(suggestDate(buildWeekPlan(), today)).toBe(expected);
  });
});
