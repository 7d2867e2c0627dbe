import type { Page } from '@playwright/test';
import { getField, openTab, pressButton } from '../fixtures';

/** The meals of the `own-meals` state. */
export const OWN_MEAL_NAME = 'Gran’s lamb hotpot';
export const NO_RECIPE_MEAL_NAME = 'Café latte and a croissant';

export async function searchMeals(page: Page, query: string) {
  await getField(page, 'Search meals or ingredients').fill(query);
}

/** Opens the first meal whose name starts with `name`. */
export async function openMeal(page: Page, name: string) {
  await openTab(page, 'Meals');
  await searchMeals(page, name);
  await page.getByRole('button', { name }).first().click();
  await page.getByRole('button', { name: 'Edit meal' }).waitFor();
}

export async function openNewMealForm(page: Page) {
  await openTab(page, 'Meals');
  await pressButton(page, 'Add meal');
  await page.getByRole('heading', { name: 'New meal' }).waitFor();
}

export async function fillIngredient(page: Page, rowNumber: number, name: string, grams: string) {
  await getField(page, `Ingredient ${rowNumber}`).fill(name);
  await getField(page, `Grams of ingredient ${rowNumber}`).fill(grams);
}

export async function chooseSheetOption(page: Page, label: string) {
  await pressButton(page, 'Sort and filter');
  await page.getByRole('radio', { name: label, exact: true }).click();
  await pressButton(page, /^Show \d[\d,]* meals?$/);
}
