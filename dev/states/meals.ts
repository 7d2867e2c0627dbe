import { CATALOGUE_MEALS } from '../../src/domain/meals/catalogue';
import { toPlannedRecipe } from '../../src/domain/weekPlan/plannedMeals';
import { DAY_INDEXES } from '../../src/domain/weekPlan/schedule';
import { favouriteToggled, mealsAdded } from '../../src/store/meals/mealsSlice';
import { saveWeekPlan } from '../../src/store/weekPlans/thunks';
import { buildMeal, buildStoredMeals } from '../../test/buildMeal';
import { buildWeekPlan } from '../../test/buildWeekPlan';
import { createOnboardedStore } from '../../test/createOnboardedStore';
import type { SampleStates } from '../sampleStates';

const HOTPOT = buildMeal({ createdAt: '2027-01-09T18:00:00.000Z' });

const MEAL_WITHOUT_RECIPE = buildMeal({
  id: 'cafe-latte',
  name: 'Café latte and a croissant',
  type: 'snack',
  source: 'imported',
  servings: 1,
  cookTimeMinutes: undefined,
  kcal: 460,
  proteinG: 15,
  carbsG: 48,
  fatG: 23,
  ingredients: [],
  steps: [],
});

const MEAL_WITH_LONG_TEXT = buildMeal({
  id: 'pulled-pork',
  name: 'Slow-cooked smoky pulled pork burritos with coriander rice, black beans and pickled red onions',
  type: 'lunch',
  source: 'imported',
  servings: 1,
  cookTimeMinutes: 255,
  kcal: 1285,
  proteinG: 104,
  carbsG: 138,
  fatG: 35,
  ingredients: [
    {
      name: 'Boneless pork shoulder, trimmed and cut into large chunks',
      grams: 320,
      aisle: 'Meat',
    },
    { name: 'Extra-large flour tortillas', grams: 140, aisle: 'Bakery' },
    { name: 'Smoked paprika', grams: 2.5, aisle: 'Spices' },
    { name: 'Salt and pepper', grams: 0, aisle: 'Spices' },
  ],
  steps: [
    'Pat the pork dry, rub it all over with the paprika, salt and pepper, and brown it in a heavy pan over a high heat for 3 minutes a side. Cover with water, put the lid on and cook at 150 °C for 4 hours, until it falls apart when pressed with a fork.',
    'Shred the meat into its juices, roll it up in the tortillas and toast them seam down for 2 minutes. They keep for 3 days in the fridge.',
  ],
});

export const sampleStates: SampleStates = {
  'own-meals': today => {
    const { store } = createOnboardedStore(today);
    const day = [CATALOGUE_MEALS[0]!, HOTPOT].map(meal => ({
      recipe: toPlannedRecipe(meal),
      servings: 1,
    }));
    store.dispatch(mealsAdded([HOTPOT, MEAL_WITH_LONG_TEXT, MEAL_WITHOUT_RECIPE]));
    store.dispatch(favouriteToggled(HOTPOT.id));
    store.dispatch(
      saveWeekPlan(buildWeekPlan({ weekStart: today, days: DAY_INDEXES.map(() => day) })),
    );
    return store.getState();
  },
  'two-thousand-meals': today => {
    const { store } = createOnboardedStore(today);
    store.dispatch(mealsAdded(buildStoredMeals(2000 - CATALOGUE_MEALS.length)));
    return store.getState();
  },
};
