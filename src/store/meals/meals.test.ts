import { buildMeal } from '../../../test/buildMeal';
import { buildWeekPlan } from '../../../test/buildWeekPlan';
import { createFakeServices } from '../../../test/fakeServices';
import { CATALOGUE_MEALS } from '../../domain/meals/catalogue';
import { MEAL_TYPES } from '../../domain/meals/types';
import { createAppStore } from '../createAppStore';
import { selectAllWeekPlans } from '../weekPlans/selectors';
import { saveWeekPlan } from '../weekPlans/thunks';
import { favouriteToggled, mealDeleted, mealsAdded } from './mealsSlice';
import { selectAllMeals, selectFavouriteIds, selectMealById } from './selectors';
import { addMeal, editMeal } from './thunks';

const CATALOGUE_MEAL = CATALOGUE_MEALS[0]!;
/** Its id is that of the breakfast in `buildWeekPlan`. */
const OATS = buildMeal({ id: 'overnight-oats', name: 'Overnight oats', source: 'imported' });

function createStoreWithOats() {
  const store = createAppStore(createFakeServices('2027-01-13T09:00'));
  store.dispatch(mealsAdded([OATS]));
  store.dispatch(saveWeekPlan(buildWeekPlan()));
  return store;
}

function listBreakfastKcal(store: ReturnType<typeof createStoreWithOats>) {
  const plan = selectAllWeekPlans(store.getState())[0]!;
  return plan.meals.filter(meal => meal.slot === 0).map(meal => plan.recipes[meal.recipeId]?.kcal);
}

describe('selectAllMeals', () => {
  test('lists the newest stored meal first and the catalogue last', () => {
    const store = createStoreWithOats();
    const meal = store.dispatch(addMeal(buildMeal()));
    const meals = selectAllMeals(store.getState());
    expect(meals.slice(0, 2)).toEqual([meal, OATS]);
    expect(new Set(meals.slice(2))).toEqual(new Set(CATALOGUE_MEALS));
  });

  test('starts the catalogue with one meal of each type', () => {
    const meals = selectAllMeals(createAppStore(createFakeServices()).getState());
    expect(meals.slice(0, MEAL_TYPES.length).map(meal => meal.type)).toEqual(MEAL_TYPES);
  });

  test('is not recomputed by a favourite toggle', () => {
    const store = createStoreWithOats();
    const meals = selectAllMeals(store.getState());
    store.dispatch(favouriteToggled(OATS.id));
    expect(selectAllMeals(store.getState())).toBe(meals);
  });
});

test('a second toggle removes a favourite', () => {
  const store = createStoreWithOats();
  [OATS.id, CATALOGUE_MEAL.id, OATS.id].forEach(id => store.dispatch(favouriteToggled(id)));
  expect([...selectFavouriteIds(store.getState())]).toEqual([CATALOGUE_MEAL.id]);
});

describe('editMeal', () => {
  const CONTENT = { ...OATS, kcal: 750 };

  test('updates a stored meal under its id', () => {
    const store = createStoreWithOats();
    store.dispatch(editMeal(OATS, CONTENT));
    expect(Object.values(store.getState().meals.byId)).toEqual([{ ...OATS, kcal: 750 }]);
  });

  test('updates the plan from today on and leaves past days', () => {
    const store = createStoreWithOats();
    store.dispatch(editMeal(OATS, CONTENT));
    expect(listBreakfastKcal(store)).toEqual([600, 600, 750, 750, 750, 750, 750]);
  });

  test('saves a catalogue meal as the user’s own copy and keeps the original', () => {
    const store = createStoreWithOats();
    const copy = store.dispatch(editMeal(CATALOGUE_MEAL, CONTENT));
    expect(selectMealById(store.getState(), copy.id)).toMatchObject({ source: 'user', kcal: 750 });
    expect(selectMealById(store.getState(), CATALOGUE_MEAL.id)).toBe(CATALOGUE_MEAL);
  });

  test('makes the copy of a favourite a favourite', () => {
    const store = createStoreWithOats();
    store.dispatch(favouriteToggled(CATALOGUE_MEAL.id));
    const copy = store.dispatch(editMeal(CATALOGUE_MEAL, CONTENT));
    expect(selectFavouriteIds(store.getState()).has(copy.id)).toBe(true);
  });
});

describe('mealDeleted', () => {
  test('removes the meal and its favourite', () => {
    const store = createStoreWithOats();
    store.dispatch(favouriteToggled(OATS.id));
    store.dispatch(mealDeleted(OATS.id));
    expect(store.getState().meals).toEqual({ byId: {}, favouriteIds: [] });
  });

  test('leaves the recipe in the plan', () => {
    const store = createStoreWithOats();
    store.dispatch(mealDeleted(OATS.id));
    expect(listBreakfastKcal(store)).toEqual(Array(7).fill(600));
  });

  test('does nothing for a catalogue meal', () => {
    const store = createStoreWithOats();
    store.dispatch(favouriteToggled(CATALOGUE_MEAL.id));
    const state = store.getState().meals;
    store.dispatch(mealDeleted(CATALOGUE_MEAL.id));
    expect(store.getState().meals).toBe(state);
  });
});
