import type { Page } from '@playwright/test';
import { CATALOGUE_MEALS } from '../src/domain/meals/catalogue';
import { expect, openApp, openTab, pressButton, relaunchApp, test } from './fixtures';
import {
  chooseSheetOption,
  NO_RECIPE_MEAL_NAME,
  openMeal,
  OWN_MEAL_NAME,
  searchMeals,
} from './steps/meals';

const CATALOGUE_MEAL = CATALOGUE_MEALS[0]!;

const getCards = (page: Page) => page.getByRole('button').filter({ hasText: /kcal.*P\s\d+ · C/ });

test.describe('grid', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { state: 'own-meals' });
    await openTab(page, 'Meals');
  });

  test('a card shows kcal, protein, carbs and fat', async ({ page }) => {
    await expect(getCards(page).first()).toContainText(/800 kcal.*P\s42 · C\s86 · F\s32\sg/);
  });

  test('search ignores case and accents', async ({ page }) => {
    await searchMeals(page, 'CAFE LATTE AND');
    await expect(getCards(page)).toHaveText([new RegExp(NO_RECIPE_MEAL_NAME)]);
  });

  test('search finds a meal by an ingredient', async ({ page }) => {
    await searchMeals(page, 'waxy potatoes');
    await expect(getCards(page)).toHaveText([new RegExp(OWN_MEAL_NAME)]);
  });

  test('a search without results offers to show all meals', async ({ page }) => {
    await searchMeals(page, 'thermidor');
    await expect(page.getByRole('heading', { name: 'No meals match “thermidor”' })).toBeVisible();
    await pressButton(page, 'Show all meals');
    await expect(getCards(page).first()).toContainText(OWN_MEAL_NAME);
  });

  test('the source filter lists the imported meals with their tag', async ({ page }) => {
    await chooseSheetOption(page, 'Imported');
    await expect(getCards(page)).toHaveText([/Imported/, /Imported/]);
  });

  test('a type chip narrows the other filters', async ({ page }) => {
    await chooseSheetOption(page, 'Imported');
    await page.getByRole('radio', { name: 'Snack' }).click();
    await expect(getCards(page)).toHaveText([new RegExp(NO_RECIPE_MEAL_NAME)]);
  });

  test('the density filter leaves out a meal under its minimum', async ({ page }) => {
    await chooseSheetOption(page, 'Your own');
    await chooseSheetOption(page, '150+');
    await expect(getCards(page)).toHaveCount(1);
    await chooseSheetOption(page, '200+');
    await expect(getCards(page)).toHaveCount(0);
  });

  test('a second tap on the tab scrolls back to the top', async ({ page }) => {
    const heading = page.getByRole('heading', { name: 'Meals' });
    await getCards(page)
      .nth(7)
      .evaluate(card => card.scrollIntoView());
    await expect(heading).not.toBeInViewport();
    await openTab(page, 'Meals');
    await expect(heading).toBeInViewport();
  });

  test('sorting by protein lists the meal with the most protein first', async ({ page }) => {
    await chooseSheetOption(page, 'Most protein');
    await expect(getCards(page).first()).toContainText('pulled pork burritos');
  });
});

test('the grid renders only the cards near the screen', async ({ page }) => {
  await openApp(page, { state: 'two-thousand-meals' });
  await openTab(page, 'Meals');
  await expect(page.getByText('2,000 meals')).toBeVisible();
  await page.clock.runFor(3000);
  expect(await getCards(page).count()).toBeLessThan(60);
});

test.describe('detail', () => {
  test.beforeEach(({ page }) => openApp(page, { state: 'own-meals' }));

  test('grams and macros scale with the servings', async ({ page }) => {
    await openMeal(page, OWN_MEAL_NAME);
    await pressButton(page, 'More servings');
    await expect(page.getByText('270 g')).toBeVisible();
    await expect(page.getByText('1,200', { exact: true })).toBeVisible();
  });

  test('the steps are numbered', async ({ page }) => {
    await openMeal(page, OWN_MEAL_NAME);
    await expect(page.getByText('1Brown the lamb.')).toBeVisible();
  });

  test('a meal without a recipe says so', async ({ page }) => {
    await openMeal(page, NO_RECIPE_MEAL_NAME);
    await expect(page.getByText('No recipe yet')).toBeVisible();
  });

  test('a catalogue favourite is still one after a relaunch', async ({ page }) => {
    await openMeal(page, CATALOGUE_MEAL.name);
    await page.getByRole('switch', { name: `Favourite ${CATALOGUE_MEAL.name}` }).click();
    await relaunchApp(page);
    await openTab(page, 'Meals');
    await page.getByRole('checkbox', { name: 'Favourites' }).click();
    await expect(getCards(page)).toContainText([OWN_MEAL_NAME, CATALOGUE_MEAL.name]);
    await expect(getCards(page)).toHaveCount(2);
  });

  test('“Swap into plan” puts the meal in the chosen slot', async ({ page }) => {
    await openMeal(page, NO_RECIPE_MEAL_NAME);
    await pressButton(page, 'Swap into plan');
    await page.getByRole('combobox', { name: 'Day' }).selectOption({ label: 'Today' });
    await page.getByRole('combobox', { name: 'Slot' }).selectOption({ index: 1 });
    await page.getByRole('dialog').getByRole('button', { name: /^Swap/ }).click();
    await pressButton(page, 'Back');
    await openTab(page, 'Today');
    await expect(page.getByRole('checkbox', { name: NO_RECIPE_MEAL_NAME })).toBeVisible();
    await expect(page.getByRole('checkbox', { name: OWN_MEAL_NAME })).toHaveCount(0);
  });

  test('a catalogue meal cannot be deleted', async ({ page }) => {
    await openMeal(page, CATALOGUE_MEAL.name);
    await expect(page.getByRole('button', { name: 'Delete meal' })).toHaveCount(0);
  });

  test('deleting removes the meal from the grid', async ({ page }) => {
    await openMeal(page, NO_RECIPE_MEAL_NAME);
    await pressButton(page, 'Delete meal');
    await pressButton(page, 'Delete');
    await expect(page.getByRole('heading', { name: /^No meals match/ })).toBeVisible();
  });

  test('cancelling the deletion keeps the meal', async ({ page }) => {
    await openMeal(page, NO_RECIPE_MEAL_NAME);
    await pressButton(page, 'Delete meal');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Back');
    await expect(getCards(page)).toHaveCount(1);
  });

  test('deleting a planned meal says so, and the plan keeps it', async ({ page }) => {
    await openMeal(page, OWN_MEAL_NAME);
    await pressButton(page, 'Delete meal');
    await expect(page.getByText('is in your plan')).toBeVisible();
    await pressButton(page, 'Delete');
    await openTab(page, 'Today');
    await expect(page.getByRole('checkbox', { name: OWN_MEAL_NAME })).toBeVisible();
  });
});

test('“Swap into plan” is disabled without a plan', async ({ page }) => {
  await openApp(page, { state: 'onboarded' });
  await openMeal(page, CATALOGUE_MEAL.name);
  await expect(page.getByRole('button', { name: 'Swap into plan' })).toBeDisabled();
});
