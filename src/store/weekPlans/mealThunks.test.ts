import { buildPlannedRecipe, buildWeekPlan } from '../../../test/buildWeekPlan';
import { createWeekPlanStore } from '../../../test/createWeekPlanStore';
import { getRecipe } from '../../domain/weekPlan/plannedMeals';
import { dayChanged } from '../today/todaySlice';
import { changeMealServings, restoreSlotContent, swapMeal, toggleMealEaten } from './mealThunks';
import { selectPlannedMeal, selectWeekPlan } from './selectors';
import { toggleShoppingItem } from './checklistThunks';

const plan = buildWeekPlan();
const breakfastKey = { weekPlanId: plan.id, plannedMealId: plan.meals[0].id };
const toastPortion = { recipe: buildPlannedRecipe('Toast', 'breakfast', 400), servings: 1 };

describe('toggleMealEaten', () => {
  test.each([
    ['2027-01-10', false],
    ['2027-01-11', true],
    ['2027-01-13', true],
    ['2027-01-14', false],
  ])('on %s, ticking a meal of 11 January gives eaten %p', (today, isEaten) => {
    const store = createWeekPlanStore([plan], today);
    store.dispatch(toggleMealEaten(breakfastKey));
    const expected = isEaten ? new Date(`${today}T09:00`).toISOString() : null;
    expect(selectPlannedMeal(store.getState(), breakfastKey).eatenAt).toBe(expected);
  });

  test('clears a tick', () => {
    const store = createWeekPlanStore([plan]);
    store.dispatch(toggleMealEaten(breakfastKey));
    store.dispatch(toggleMealEaten(breakfastKey));
    expect(selectPlannedMeal(store.getState(), breakfastKey).eatenAt).toBeNull();
  });

  test('cannot clear a tick on a locked day', () => {
    const store = createWeekPlanStore([plan]);
    store.dispatch(toggleMealEaten(breakfastKey));
    store.dispatch(dayChanged('2027-01-14'));
    store.dispatch(toggleMealEaten(breakfastKey));
    expect(selectPlannedMeal(store.getState(), breakfastKey).eatenAt).not.toBeNull();
  });

  test('cannot tick a day that a newer plan covers', () => {
    const store = createWeekPlanStore([plan, buildWeekPlan({ weekStart: '2027-01-08' })]);
    store.dispatch(toggleMealEaten(breakfastKey));
    expect(selectPlannedMeal(store.getState(), breakfastKey).eatenAt).toBeNull();
  });

  test('changes no reference in the plan other than meals', () => {
    const store = createWeekPlanStore([plan]);
    const before = selectWeekPlan(store.getState(), plan.id);
    store.dispatch(toggleMealEaten(breakfastKey));
    const after = selectWeekPlan(store.getState(), plan.id);
    expect(Object.keys(after).filter(field => after[field] !== before[field])).toEqual(['meals']);
  });
});

test.each([
  ['2027-01-10', 1.5],
  ['2027-01-14', 1],
])('on %s, changeMealServings to 1.5 on 11 January gives %d', (today, expected) => {
  const store = createWeekPlanStore([plan], today);
  store.dispatch(changeMealServings(breakfastKey, 1.5));
  expect(selectPlannedMeal(store.getState(), breakfastKey).servings).toBe(expected);
});

describe('swapMeal', () => {
  test('refuses a ticked meal', () => {
    const store = createWeekPlanStore([plan]);
    store.dispatch(toggleMealEaten(breakfastKey));
    const state = store.getState();
    expect(store.dispatch(swapMeal(breakfastKey, toastPortion))).toBeNull();
    expect(store.getState()).toBe(state);
  });

  test('keeps the type of the slot', () => {
    const store = createWeekPlanStore([plan]);
    const recipe = buildPlannedRecipe('Lasagne', 'dinner', 600);
    store.dispatch(swapMeal(breakfastKey, { recipe, servings: 1 }));
    const swappedPlan = selectWeekPlan(store.getState(), plan.id);
    expect(getRecipe(swappedPlan, swappedPlan.meals[0])).toEqual({ ...recipe, type: 'breakfast' });
  });

  test('can be undone without losing a later shopping tick', () => {
    const store = createWeekPlanStore([plan]);
    const previousContent = store.dispatch(swapMeal(breakfastKey, toastPortion));
    store.dispatch(toggleShoppingItem(plan.id, plan.shopping[0].id));
    store.dispatch(restoreSlotContent(breakfastKey, previousContent));
    expect(selectWeekPlan(store.getState(), plan.id)).toEqual({
      ...plan,
      shopping: [{ ...plan.shopping[0], checked: true }, ...plan.shopping.slice(1)],
    });
  });
});
