import { expect, openApp, openTab, pressButton, test } from './fixtures';
import {
  chooseSwapCandidate,
  getCheckbox,
  getDayColumn,
  getMealButton,
  longPressMeal,
  openPlanSection,
} from './steps/week';

test.beforeEach(({ page }) => openApp(page, { state: 'week-round-figures' }));

test('acceptance 8: a swap 30% lower warns, then changes the slot and the shopping list', async ({
  page,
}) => {
  await pressButton(page, 'Swap Fish supper');
  await chooseSwapCandidate(page, 'Light pasta');
  await expect(page.getByText('240 kcal less than planned')).toBeVisible();
  await expect(page.getByText('more than 15% off')).toBeVisible();
  await pressButton(page, 'Swap anyway');
  await expect(getCheckbox(page, 'Light pasta')).toBeVisible();
  await expect(getCheckbox(page, 'Fish supper')).toBeHidden();
  await openPlanSection(page, 'Shopping');
  await expect(getCheckbox(page, 'Light pasta mix')).toContainText('100 g · Manual');
  await expect(getCheckbox(page, 'Light pasta mix')).toContainText('No price');
});

test('a long press lists the closest meal of the same type first', async ({ page }) => {
  await longPressMeal(page, 'Fish supper');
  const candidates = page.getByRole('dialog').getByRole('button', { name: 'kcal' });
  await expect(candidates.first()).toContainText('Hearty stew');
});

test('more servings bring a light meal within the tolerance', async ({ page }) => {
  await pressButton(page, 'Swap Fish supper');
  await chooseSwapCandidate(page, 'Light pasta');
  await pressButton(page, 'More servings');
  await pressButton(page, 'Confirm swap');
  await expect(getMealButton(page, 'Light pasta')).toContainText('1¼ servings');
});

test('Undo restores the slot and the shopping list', async ({ page }) => {
  await pressButton(page, 'Swap Fish supper');
  await chooseSwapCandidate(page, 'Hearty stew');
  await pressButton(page, 'Confirm swap');
  await pressButton(page, 'Undo');
  await expect(getCheckbox(page, 'Fish supper')).toBeVisible();
  await openPlanSection(page, 'Shopping');
  await expect(page.getByRole('checkbox')).toHaveCount(3);
});

test('a long press on an eaten meal says why it cannot be swapped', async ({ page }) => {
  await getCheckbox(page, 'Fish supper').click();
  await longPressMeal(page, 'Fish supper');
  await expect(page.getByText('Untick this meal to swap it.')).toBeVisible();
});

test('Swap into plan puts a meal in the chosen day and slot', async ({ page }) => {
  await openTab(page, 'Meals');
  await pressButton(page, /Hearty stew/);
  await pressButton(page, 'Swap into plan');
  await page.getByRole('combobox', { name: 'Day' }).selectOption('Wednesday, 13 January');
  await page.getByRole('combobox', { name: 'Slot' }).selectOption('Lunch · Falafel');
  await pressButton(page, 'Swap anyway');
  await pressButton(page, 'Back');
  await openTab(page, 'Plan');
  await expect(getDayColumn(page, 'Wednesday')).toContainText(
    /Plain oats.*Hearty stew.*Fish supper/,
  );
});

test('a meal cannot be swapped into a slot that already holds it', async ({ page }) => {
  await openTab(page, 'Meals');
  await pressButton(page, 'Plain oats');
  await pressButton(page, 'Swap into plan');
  await expect(page.getByText('It’s already there')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm swap' })).toBeDisabled();
});
