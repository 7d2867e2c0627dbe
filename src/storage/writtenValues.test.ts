import fc from 'fast-check';
import { buildMeal } from '../../test/buildMeal';
import { buildWeekPlan } from '../../test/buildWeekPlan';
import { createBodyScenario } from '../../test/createBodyScenario';
import { createOnboardedStore } from '../../test/createOnboardedStore';
import { addDays } from '../domain/common/dates';
import { MAXIMUM_SERVINGS } from '../domain/reply/limits';
import { getGoalError, HEIGHT_RULE, WEIGHT_RULE } from '../domain/route/limits';
import { SET_REPS_RULE, SET_WEIGHT_RULE } from '../domain/training/sets';
import { toPlannedRecipe } from '../domain/weekPlan/plannedMeals';
import { skipCut, startCut, updateProfile } from '../store/route/thunks';
import { selectCurrentSession } from '../store/training/selectors';
import { editSet, endSession } from '../store/training/thunks';
import { addShoppingItem, toggleShoppingItem } from '../store/weekPlans/checklistThunks';
import { changeMealServings, swapMeal } from '../store/weekPlans/mealThunks';
import { saveWeekPlan } from '../store/weekPlans/thunks';
import { deleteWeighIn } from '../store/weighIns/thunks';
import { parseBackup, serializeBackup } from './backup';

// A launch and a restore validate with the same schemas, so a rejected value would be lost.
function expectValidState(state) {
  expect(parseBackup(serializeBackup(state, {}, new Date(0))).error).toBeUndefined();
}

function generateNumber({ minimum, maximum }) {
  const decimal = fc.integer({ min: minimum * 10_000, max: Math.round(maximum * 10_000) });
  return fc.oneof(
    fc.constantFrom(minimum, maximum),
    decimal.map(value => value / 10_000),
  );
}

function generateList(item) {
  return fc.array(item, { maxLength: 40, size: 'max' });
}

const PROPERTY_OPTIONS = { numRuns: 30 };
const weightKg = generateNumber(WEIGHT_RULE);

test('any accepted profile, weigh-ins and route choices give a valid stored state', () => {
  const profile = fc.record({
    sex: fc.constantFrom('male', 'female'),
    birthYear: fc.constantFrom(1927, 2011),
    heightCm: generateNumber(HEIGHT_RULE),
    goalWeightKg: weightKg,
    weightKg,
  });
  const event = fc.record({
    action: fc.constantFrom('weighIn', 'backdate', 'delete', 'editGoal', 'startCut', 'skipCut'),
    elapsedDays: fc.constantFrom(-3, 0, 1, 1, 1, 2, 7, 200),
    eventWeightKg: weightKg,
  });
  const property = fc.property(profile, generateList(event), (options, events) => {
    fc.pre(getGoalError(options) === null);
    const scenario = createBodyScenario(options);
    let dayIndex = 0;
    for (const { action, elapsedDays, eventWeightKg } of events) {
      const previousDayIndex = dayIndex;
      dayIndex += elapsedDays;
      scenario.logWeights([dayIndex], options.weightKg);
      const actions = {
        weighIn: () => scenario.saveWeight(dayIndex, eventWeightKg),
        backdate: () => scenario.saveWeight(dayIndex - 10, eventWeightKg),
        delete: () => scenario.dispatch(deleteWeighIn(scenario.getDate(previousDayIndex))),
        editGoal: () =>
          scenario.dispatch(updateProfile({ ...scenario.profile, goalWeightKg: eventWeightKg })),
        startCut: () => scenario.dispatch(startCut(8)),
        skipCut: () => scenario.dispatch(skipCut()),
      };
      actions[action]();
    }
    expectValidState(scenario.getState());
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any accepted weights and reps give a valid stored state', () => {
  const set = fc.record({
    weightKg: generateNumber(SET_WEIGHT_RULE),
    reps: generateNumber(SET_REPS_RULE).map(Math.round),
    done: fc.boolean(),
  });
  const property = fc.property(generateList(set), sets => {
    const { store } = createOnboardedStore();
    for (const changes of sets) {
      selectCurrentSession(store.getState()).exercises[0].sets.forEach((_, setIndex) =>
        store.dispatch(editSet({ exerciseIndex: 0, setIndex, changes })),
      );
      store.dispatch(endSession());
    }
    expectValidState(store.getState());
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any swaps, servings and shopping edits give a valid stored state', () => {
  const event = fc.record({
    action: fc.constantFrom('swap', 'changeServings', 'addItem', 'toggleItem'),
    mealIndex: fc.nat(2),
    grams: fc.oneof(
      generateNumber({ minimum: 0, maximum: 0.05 }),
      generateNumber({ minimum: 0, maximum: 5000 }),
    ),
    servings: generateNumber({ minimum: 0.25, maximum: MAXIMUM_SERVINGS }),
  });
  const property = fc.property(generateList(event), events => {
    const plan = buildWeekPlan({ shopping: [] });
    const { store } = createOnboardedStore(addDays(plan.weekStart, -1));
    store.dispatch(saveWeekPlan(plan));
    for (const { action, mealIndex, grams, servings } of events) {
      const key = { weekPlanId: plan.id, plannedMealId: plan.meals[mealIndex].id };
      const oats = { name: 'Oats', aisle: 'Pantry' };
      const recipe = toPlannedRecipe(buildMeal({ ingredients: [{ ...oats, grams }] }));
      const [firstItem] = store.getState().weekPlans.recent[plan.id].shopping;
      const thunks = {
        swap: swapMeal(key, { recipe, servings }),
        changeServings: changeMealServings(key, servings),
        addItem: addShoppingItem(plan.id, { ...oats, qty: grams, unit: 'g', price: null }),
        toggleItem: toggleShoppingItem(plan.id, firstItem?.id),
      };
      store.dispatch(thunks[action]);
    }
    expectValidState(store.getState());
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
