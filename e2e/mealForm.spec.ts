import type { Page } from '@playwright/test';
import { CATALOGUE_MEALS } from '../src/domain/meals/catalogue';
import { expect, getField, openApp, openTab, pressButton, relaunchApp, test } from './fixtures';
import { fillIngredient, openMeal, openNewMealForm, OWN_MEAL_NAME } from './steps/meals';

async function fillBananaMeal(page: Page) {
  await getField(page, 'Name').fill('Just a banana');
  await fillIngredient(page, 1, 'Banana, peeled', '200');
}

test.beforeEach(({ page }) => openApp(page, { state: 'own-meals' }));

test.describe('adding', () => {
  test.beforeEach(({ page }) => openNewMealForm(page));

  test('a suggestion with grams fills in the macros', async ({ page }) => {
    await getField(page, 'Ingredient 1').fill('bana');
    await pressButton(page, 'Banana, peeled');
    await getField(page, 'Grams of ingredient 1').fill('200');
    await expect(getField(page, 'Calories')).toHaveValue('178');
  });

  test('a saved meal opens, and is still there after a relaunch', async ({ page }) => {
    await fillBananaMeal(page);
    await getField(page, 'Step 1').fill('Peel it.');
    await pressButton(page, 'Save meal');
    await expect(page.getByRole('heading', { name: 'Just a banana' })).toBeVisible();
    await relaunchApp(page);
    await openMeal(page, 'Just a banana');
    await expect(page.getByText('Peel it.')).toBeVisible();
  });

  test('going back from a saved meal shows it in the grid', async ({ page }) => {
    await fillBananaMeal(page);
    await pressButton(page, 'Save meal');
    await page.getByRole('heading', { name: 'Just a banana' }).waitFor();
    await pressButton(page, 'Back');
    await expect(page.getByRole('button', { name: 'Just a banana' })).toContainText('178 kcal');
  });

  test('typed macros are enough for a meal without ingredients', async ({ page }) => {
    const entries = { Name: 'Pub pie', Calories: '1,050', Protein: '40,5', Carbs: '90', Fat: '58' };
    for (const [label, text] of Object.entries(entries)) {
      await getField(page, label).fill(text);
    }
    await pressButton(page, 'Save meal');
    await expect(page.getByText('1,050', { exact: true })).toBeVisible();
  });

  test('typed macros change only on request', async ({ page }) => {
    await getField(page, 'Calories').fill('500');
    await fillBananaMeal(page);
    await expect(getField(page, 'Calories')).toHaveValue('500');
    await pressButton(page, 'Use ingredients');
    await expect(getField(page, 'Calories')).toHaveValue('178');
  });

  test('saving asks before an unknown ingredient goes uncounted', async ({ page }) => {
    await fillBananaMeal(page);
    await pressButton(page, 'Add ingredient');
    await fillIngredient(page, 2, 'Gran’s chutney', '40');
    await pressButton(page, 'Save meal');
    await expect(page.getByText('no figures for Gran’s chutney')).toBeVisible();
    await pressButton(page, 'Save anyway');
    await expect(page.getByRole('heading', { name: 'Just a banana' })).toBeVisible();
  });

  test('saving focuses the first invalid field', async ({ page }) => {
    await fillBananaMeal(page);
    await getField(page, 'Grams of ingredient 1').fill('6,5,5');
    await pressButton(page, 'Save meal');
    await expect(getField(page, 'Grams of ingredient 1')).toBeFocused();
  });

  test('an error disappears once its field is corrected', async ({ page }) => {
    await pressButton(page, 'Save meal');
    await expect(page.getByText('Give your meal a name.')).toBeVisible();
    await getField(page, 'Name').fill('Toast');
    await expect(page.getByText('Give your meal a name.')).toBeHidden();
  });

  test('leaving an unchanged form needs no confirmation', async ({ page }) => {
    await pressButton(page, 'Back');
    await expect(page.getByRole('heading', { name: 'Meals' })).toBeVisible();
  });

  test('“Keep editing” keeps the typed text', async ({ page }) => {
    await getField(page, 'Name').fill('Toast');
    await pressButton(page, 'Back');
    await pressButton(page, 'Keep editing');
    await expect(getField(page, 'Name')).toHaveValue('Toast');
  });
});

test.describe('editing', () => {
  test.beforeEach(async ({ page }) => {
    await openMeal(page, OWN_MEAL_NAME);
    await pressButton(page, 'Edit meal');
  });

  test('an edit applies to today’s plan', async ({ page }) => {
    await getField(page, 'Name').fill('Sunday hotpot');
    await pressButton(page, 'Save meal');
    await page.getByRole('heading', { name: 'Sunday hotpot' }).waitFor();
    await pressButton(page, 'Back');
    await openTab(page, 'Today');
    await expect(page.getByRole('checkbox', { name: 'Sunday hotpot' })).toBeVisible();
  });

  test('a step can be moved up', async ({ page }) => {
    await pressButton(page, 'Move step 2 up');
    await expect(getField(page, 'Step 2')).toHaveValue('Brown the lamb.');
  });

  test('“Undo” puts a removed step back', async ({ page }) => {
    await pressButton(page, 'Remove step 1');
    await pressButton(page, 'Undo');
    await expect(getField(page, 'Step 1')).toHaveValue('Brown the lamb.');
  });

  test('a removed ingredient is absent from the recipe', async ({ page }) => {
    await pressButton(page, 'Remove ingredient 1');
    await pressButton(page, 'Save meal');
    await expect(page.getByText('Waxy potatoes')).toBeVisible();
    await expect(page.getByText('Lamb neck')).toHaveCount(0);
  });

  test('“Discard” leaves the meal as it was', async ({ page }) => {
    await getField(page, 'Name').fill('Sunday hotpot');
    await pressButton(page, 'Back');
    await pressButton(page, 'Discard');
    await expect(page.getByRole('heading', { name: OWN_MEAL_NAME })).toBeVisible();
  });
});

test('editing a catalogue meal saves a copy beside the original', async ({ page }) => {
  const { name } = CATALOGUE_MEALS[0]!;
  await openMeal(page, name);
  await pressButton(page, 'Edit meal');
  await getField(page, 'Grams of ingredient 1').fill('300');
  await pressButton(page, 'Save my copy');
  await page.getByRole('button', { name: 'Delete meal' }).waitFor();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name, exact: true })).toHaveText([/Your own$/, /\sg$/]);
});
