import { buildMeal } from '../../../test/buildMeal';
import { buildProfile } from '../../../test/buildProfile';
import { buildWeekPlan, listMealNames, tickMeals } from '../../../test/buildWeekPlan';
import { createWeekPlanStore } from '../../../test/createWeekPlanStore';
import { getRecipe } from '../../domain/weekPlan/plannedMeals';
import { DAY_INDEXES } from '../../domain/weekPlan/schedule';
import { mealDeleted, mealsAdded } from '../meals/mealsSlice';
import { selectCurrentTargets } from '../route/selectors';
import { updateProfile } from '../route/thunks';
import {
  selectAdherence,
  selectConflictingWeekPlans,
  selectIsMealPlanned,
  selectTodayEatenMacros,
  selectTodayPlanDay,
  selectWeekPlan,
} from './selectors';
import { saveRepeatedWeekPlan, saveWeekPlan, updatePlannedRecipes } from './thunks';

const editedMeal = buildMeal({ id: 'overnight-oats', name: 'Better oats', type: 'snack' });

const getFirstSlotType = plan => getRecipe(plan, plan.meals[0]).type;

describe('saveWeekPlan', () => {
  test('leaves adherence as it was when a ticked week is replaced', () => {
    const store = createWeekPlanStore([tickMeals(buildWeekPlan(), [[0, 0]])], '2027-01-12');
    store.dispatch(saveWeekPlan(buildWeekPlan({ id: 'new' })));
    expect(selectAdherence(store.getState())).toBe(1 / 4);
  });

  test('gives today to the plan saved last, whatever its weekStart', () => {
    const plans = ['2027-01-11', '2027-01-08'].map(weekStart => buildWeekPlan({ weekStart }));
    const { plan, dayIndex } = selectTodayPlanDay(createWeekPlanStore(plans).getState());
    expect([plan.weekStart, dayIndex]).toEqual(['2027-01-08', 3]);
  });

  test('keeps the currency and targets through a later profile edit', () => {
    const plan = buildWeekPlan();
    const store = createWeekPlanStore([plan]);
    store.dispatch(updateProfile(buildProfile({ currency: 'JPY', activity: 1.2 })));
    expect(selectWeekPlan(store.getState(), plan.id)).toEqual(plan);
  });
});

test('selectConflictingWeekPlans includes plans in the history', () => {
  const plans = ['2026-06-01', '2027-01-11'].map(weekStart => buildWeekPlan({ weekStart }));
  const state = createWeekPlanStore(plans).getState();
  expect(selectConflictingWeekPlans(state, '2026-06-03')).toEqual([plans[0]]);
});

test.each([
  ['2027-01-10', true],
  ['2027-01-17', true],
  ['2027-01-18', false],
])('on %s selectIsMealPlanned returns %p for the week of 11 January', (today, expected) => {
  const state = createWeekPlanStore([buildWeekPlan()], today).getState();
  expect(selectIsMealPlanned(state, 'overnight-oats')).toBe(expected);
});

describe('updatePlannedRecipes', () => {
  test('changes neither a past day nor a ticked meal', () => {
    const plan = tickMeals(buildWeekPlan(), [[1, 0]]);
    const store = createWeekPlanStore([plan], '2027-01-12');
    store.dispatch(updatePlannedRecipes('overnight-oats', editedMeal));
    const updatedPlan = selectWeekPlan(store.getState(), plan.id);
    expect([0, 1, 2].map(dayIndex => listMealNames(updatedPlan, dayIndex)[0])).toEqual([
      'Overnight oats',
      'Overnight oats',
      'Better oats',
    ]);
  });

  test('keeps the type of the slot', () => {
    const plan = buildWeekPlan();
    const store = createWeekPlanStore([plan]);
    store.dispatch(updatePlannedRecipes('overnight-oats', editedMeal));
    expect(getFirstSlotType(selectWeekPlan(store.getState(), plan.id))).toBe('breakfast');
  });

  test('leaves the state as it is for a meal that is not planned', () => {
    const store = createWeekPlanStore([buildWeekPlan()]);
    const state = store.getState();
    store.dispatch(updatePlannedRecipes('unplanned', editedMeal));
    expect(store.getState()).toBe(state);
  });
});

test('deleting a meal that was eaten leaves today’s total as it was', () => {
  const store = createWeekPlanStore([tickMeals(buildWeekPlan(), [[0, 0]])]);
  store.dispatch(mealsAdded([editedMeal]));
  store.dispatch(mealDeleted(editedMeal.id));
  expect(selectTodayEatenMacros(store.getState()).kcal).toBe(600);
});

describe('saveRepeatedWeekPlan', () => {
  const freshPlan = buildWeekPlan({ weekStart: '2027-01-04', currency: 'EUR' });
  const source = {
    ...tickMeals(freshPlan, [[0, 0]]),
    supersededDayIndexes: [6],
    targets: { ...freshPlan.targets, kcal: 2000 },
    shopping: freshPlan.shopping.map(item => ({ ...item, checked: true })),
    prep: freshPlan.prep.map(step => ({ ...step, done: true })),
  };

  function repeatSource(store) {
    const weekPlanId = store.dispatch(saveRepeatedWeekPlan(source, '2027-01-11'));
    return selectWeekPlan(store.getState(), weekPlanId);
  }

  test('copies all 7 days, the list and the prep with nothing ticked', () => {
    const { meals, shopping, prep } = freshPlan;
    expect(repeatSource(createWeekPlanStore([source]))).toMatchObject({
      weekStart: '2027-01-11',
      supersededDayIndexes: [],
      meals,
      shopping,
      prep,
    });
  });

  test('takes the current targets and keeps the currency of the prices', () => {
    const store = createWeekPlanStore([source]);
    const { id, kcal } = selectCurrentTargets(store.getState());
    expect(repeatSource(store)).toMatchObject({ targets: { id, kcal }, currency: 'EUR' });
  });

  test('keeps the type of a slot whose meal has another type', () => {
    const store = createWeekPlanStore([source]);
    store.dispatch(mealsAdded([editedMeal]));
    expect(getFirstSlotType(repeatSource(store))).toBe('breakfast');
  });

  test('uses the latest version of an edited meal', () => {
    const store = createWeekPlanStore([source]);
    store.dispatch(mealsAdded([editedMeal]));
    const plan = repeatSource(store);
    expect(DAY_INDEXES.map(dayIndex => listMealNames(plan, dayIndex)[0])).toEqual(
      Array(7).fill('Better oats'),
    );
  });
});
