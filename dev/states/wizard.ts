import type { LocalDate } from '../../src/domain/common/dates';
import { CATALOGUE_MEALS } from '../../src/domain/meals/catalogue';
import type { Meal } from '../../src/domain/meals/types';
import type { WizardStep } from '../../src/domain/wizard/types';
import { mealsAdded } from '../../src/store/meals/mealsSlice';
import { selectionChanged, stepChanged, wizardOpened } from '../../src/store/wizard/wizardSlice';
import { buildMeal } from '../../test/buildMeal';
import { createOnboardedStore } from '../../test/createOnboardedStore';
import type { SampleStates } from '../sampleStates';

function buildWizardState(today: LocalDate, step: WizardStep, meals: readonly Meal[]) {
  const { store } = createOnboardedStore(today);
  store.dispatch(mealsAdded(meals.filter(meal => meal.source === 'user')));
  store.dispatch(selectionChanged(meals.map(meal => meal.id)));
  store.dispatch(stepChanged(step));
  store.dispatch(wizardOpened());
  return store.getState();
}

function buildLongRecipes(): Meal[] {
  return CATALOGUE_MEALS.slice(0, 20).map((meal, index) =>
    buildMeal({
      id: `long-recipe-${index}`,
      name: `Sunday ${meal.name.toLowerCase()}`,
      ingredients: CATALOGUE_MEALS.slice(index, index + 4).flatMap(other => other.ingredients),
    }),
  );
}

export const sampleStates: SampleStates = {
  'wizard-pick': today => buildWizardState(today, 'pick', []),
  'wizard-full-selection': today => buildWizardState(today, 'pick', CATALOGUE_MEALS.slice(0, 20)),
  'wizard-prompt': today => buildWizardState(today, 'prompt', CATALOGUE_MEALS.slice(0, 10)),
  'wizard-long-prompt': today => buildWizardState(today, 'prompt', buildLongRecipes()),
  'wizard-paste': today => buildWizardState(today, 'paste', CATALOGUE_MEALS.slice(0, 10)),
};
