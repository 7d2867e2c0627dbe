import type { Page } from '@playwright/test';
import { expect, fillField, getField, openApp, pressButton, relaunchApp, test } from './fixtures';
import {
  advanceToStep,
  answerQuestion,
  chooseOption,
  completeOnboarding,
} from './steps/onboarding';

/** Steps back from the goal, enters `weightKg` and returns to the goal. */
async function correctWeight(page: Page, weightKg: string) {
  await pressButton(page, 'Previous step');
  await fillField(page, 'Weight', weightKg);
  await pressButton(page, 'Continue');
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance 1: onboarding ends on Today with a bulk of 2,870 kcal and 130 g protein', async ({
  page,
}) => {
  await completeOnboarding(page);

  await expect(page.getByText(/^Bulk/)).toBeVisible();
  await expect(page.getByText(/2,870\skcal/)).toBeVisible();
  await expect(page.getByText(/130\sg/)).toBeVisible();
});

test('onboarding does not show again after a relaunch', async ({ page }) => {
  await completeOnboarding(page);

  await relaunchApp(page);

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('the last step shows the targets and the goal date', async ({ page }) => {
  await advanceToStep(page, 'route');

  await expect(page.getByText('2,870 kcal')).toBeVisible();
  await expect(page.getByText('You should get there around May 2028.')).toBeVisible();
});

test('an unanswered step shows an error for each field and does not advance', async ({ page }) => {
  await advanceToStep(page, 'about');

  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toHaveText(['Choose male or female.', 'Enter a number.']);
});

test('an age out of range shows its error when the field loses focus', async ({ page }) => {
  await advanceToStep(page, 'about');
  await fillField(page, 'Age', '15');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await chooseOption(page, 'Female');

  await expect(page.getByRole('alert')).toHaveText('Enter 16 to 100 years.');
});

test('an underweight goal is refused with the lowest accepted weight', async ({ page }) => {
  await advanceToStep(page, 'goal');

  await fillField(page, 'Goal weight', '55');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toContainText('Choose 60 kg or more.');
});

test('a weight with a decimal comma is kept as typed when stepping back', async ({ page }) => {
  await advanceToStep(page, 'body');
  await fillField(page, 'Weight', '65,4');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Gain 4.6 kg')).toBeVisible();

  await pressButton(page, 'Previous step');

  await expect
    .poll(() =>
      page
        .getByTestId('ruler')
        .last()
        .evaluate(ruler => ruler.scrollLeft),
    )
    .toBeGreaterThan(0);
  await expect(getField(page, 'Weight')).toHaveValue('65,4');
});

test('the suggested goal follows a corrected weight', async ({ page }) => {
  await advanceToStep(page, 'goal');

  await correctWeight(page, '78');

  await expect(getField(page, 'Goal weight')).toHaveValue('83');
});

test('a typed goal is kept when the weight is corrected', async ({ page }) => {
  await advanceToStep(page, 'goal');
  await fillField(page, 'Goal weight', '90');

  await correctWeight(page, '78');

  await expect(getField(page, 'Goal weight')).toHaveValue('90');
});

test('scrolling a ruler continues from the typed value', async ({ page }) => {
  await advanceToStep(page, 'body');
  await answerQuestion(page, 'body');

  await page.getByTestId('ruler').first().hover();
  await page.mouse.wheel(60, 0);

  await expect(getField(page, 'Height')).toHaveValue('185');
});

test('a number of weekdays other than the training days is refused', async ({ page }) => {
  await advanceToStep(page, 'training');
  await chooseOption(page, '3 days');

  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toHaveText('Pick 3 days. You have 4.');
});
