import type { Locator, Page } from '@playwright/test';
import { CATALOGUE_MEALS } from '../../src/domain/meals/catalogue';
import { getField, openTab, pressButton } from '../fixtures';
import type { Scene } from '../scene';
import { createSceneBuilder, type Step } from '../steps/createSceneBuilder';
import {
  chooseSheetOption,
  fillIngredient,
  NO_RECIPE_MEAL_NAME,
  openMeal,
  openNewMealForm,
  OWN_MEAL_NAME,
  searchMeals,
} from '../steps/meals';

const createScene = createSceneBuilder('meals');

const scrollToTopOf = (locator: Locator) => locator.evaluate(element => element.scrollIntoView());
const scrollToHeading = (name: string) => (page: Page) =>
  scrollToTopOf(page.getByRole('heading', { name, exact: true }));
const press = (name: string) => (page: Page) => pressButton(page, name);

const openMealsTab: Step = page => openTab(page, 'Meals');
const openCatalogueMeal: Step = page =>
  openMeal(page, CATALOGUE_MEALS.find(meal => meal.type === 'lunch')!.name);
const openLongMeal: Step = page => openMeal(page, 'Slow-cooked smoky');
const fillUncountedMeal: Step = async page => {
  await getField(page, 'Name').fill('Banana and chutney toastie');
  await fillIngredient(page, 1, 'Banana, peeled', '120');
  await pressButton(page, 'Add ingredient');
  await fillIngredient(page, 2, 'Gran’s chutney', '40');
};

export const scenes: Scene[] = [
  createScene('grid', 'onboarded', openMealsTab),
  createScene('grid-own', 'own-meals', openMealsTab),
  createScene('grid-filter-sheet', 'onboarded', openMealsTab, press('Sort and filter')),
  createScene(
    'grid-filtered',
    'onboarded',
    openMealsTab,
    page => searchMeals(page, 'rice'),
    page => chooseSheetOption(page, 'Most protein'),
  ),
  createScene('grid-no-results', 'onboarded', openMealsTab, page =>
    searchMeals(page, 'lobster thermidor'),
  ),
  createScene('grid-no-favourites', 'onboarded', openMealsTab, page =>
    page.getByRole('checkbox', { name: 'Favourites' }).click(),
  ),
  createScene('grid-no-own-meals', 'onboarded', openMealsTab, page =>
    chooseSheetOption(page, 'Your own'),
  ),
  createScene('grid-no-imported-meals', 'onboarded', openMealsTab, page =>
    chooseSheetOption(page, 'Imported'),
  ),

  createScene('detail', 'own-meals', openCatalogueMeal),
  createScene('detail-no-plan', 'onboarded', openCatalogueMeal, press('More servings')),
  createScene('detail-steps', 'own-meals', openCatalogueMeal, scrollToHeading('Steps')),
  createScene('detail-long', 'own-meals', openLongMeal),
  createScene('detail-long-end', 'own-meals', openLongMeal, scrollToHeading('Ingredients')),
  createScene('detail-no-recipe', 'own-meals', page => openMeal(page, NO_RECIPE_MEAL_NAME)),
  createScene(
    'detail-delete-planned',
    'own-meals',
    page => openMeal(page, OWN_MEAL_NAME),
    press('Delete meal'),
  ),

  createScene('form-new', 'onboarded', openNewMealForm),
  createScene(
    'form-suggestions',
    'onboarded',
    openNewMealForm,
    page => getField(page, 'Ingredient 1').fill('chick'),
    scrollToHeading('Ingredients'),
  ),
  createScene(
    'form-errors',
    'onboarded',
    openNewMealForm,
    page => fillIngredient(page, 1, 'Apple', '6,5,5'),
    press('Save meal'),
  ),
  createScene('form-copy', 'onboarded', openCatalogueMeal, press('Edit meal')),
  createScene(
    'form-calculated',
    'onboarded',
    openCatalogueMeal,
    press('Edit meal'),
    scrollToHeading('Nutrition'),
  ),
  createScene(
    'form-typed',
    'onboarded',
    openNewMealForm,
    fillUncountedMeal,
    page => getField(page, 'Calories').fill('520'),
    scrollToHeading('Nutrition'),
  ),
  createScene(
    'form-uncounted',
    'onboarded',
    openNewMealForm,
    fillUncountedMeal,
    scrollToHeading('Ingredients'),
  ),
  createScene(
    'form-uncounted-save',
    'onboarded',
    openNewMealForm,
    fillUncountedMeal,
    press('Save meal'),
  ),
  createScene('form-discard', 'onboarded', openNewMealForm, fillUncountedMeal, press('Back')),
];
