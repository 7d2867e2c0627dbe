import { readFileSync } from 'node:fs';
import { expect, openApp, openTab, pressButton, relaunchApp, test } from './fixtures';
import {
  buildReply,
  getReplyBox,
  importReply,
  openPasteStep,
  openWizard,
  readClipboard,
  validateReply,
} from './steps/wizard';

test('acceptance 3: Copy puts the targets and the schema on the clipboard', async ({ page }) => {
  await openApp(page, { state: 'onboarded' });
  await openWizard(page);
  await pressButton(page, 'Pick for me');
  await expect(page.getByText('10 picked')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Copy');
  await expect
    .poll(() => readClipboard(page))
    .toMatch(/2870 kcal, 130 g protein[^]*\{"weekStart":"YYYY-MM-DD","days"/);
});

test('acceptance 4: a valid reply is previewed and then shown in Plan', async ({ page }) => {
  await openApp(page, { state: 'wizard-paste' });
  await validateReply(page, buildReply());
  await expect(page.getByRole('button', { name: /day, 4 meals$/ })).toHaveCount(7);
  await expect(page.getByText('$54.66')).toBeVisible();
  await pressButton(page, 'Import');
  await expect(page.getByRole('heading', { name: 'Plan' })).toBeVisible();
  await expect(page.getByText('Chicken and broccoli rice').first()).toBeVisible();
});

test('acceptance 5: a reply with 6 days is refused', async ({ page }) => {
  await openApp(page, { state: 'wizard-paste' });
  await validateReply(
    page,
    buildReply(week => week.days.pop()),
  );
  await expect(page.getByText('days must have 7 entries')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
});

test('acceptance 6: a reply with prose around a fenced block is accepted', async ({ page }) => {
  await openApp(page, { state: 'wizard-paste' });
  await validateReply(page, `Here is your week!\n\n\`\`\`json\n${buildReply()}\n\`\`\`\nEnjoy.`);
  await expect(page.getByRole('heading', { name: 'Your week' })).toBeVisible();
});

test('Continue needs 8 meals', async ({ page }) => {
  await openApp(page, { state: 'wizard-prompt' });
  await pressButton(page, 'Previous step');
  await page.getByRole('checkbox', { name: 'Picked', exact: true }).click();
  const pickedMeal = page.getByRole('checkbox', { name: /^(?!Picked)/, checked: true }).first();
  await pickedMeal.click();
  await pickedMeal.click();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
  await pickedMeal.click();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('Pick for me shows the meals that it picked', async ({ page }) => {
  await openApp(page, { state: 'wizard-pick' });
  await pressButton(page, 'Pick for me');
  await expect(page.getByRole('checkbox', { name: 'Picked', exact: true })).toBeChecked();
});

test('a 21st meal is refused', async ({ page }) => {
  await openApp(page, { state: 'wizard-full-selection' });
  await page.getByRole('checkbox', { name: 'Chicken burrito bowl' }).click();
  await expect(page.getByText('20 is the most')).toBeVisible();
});

test('the chosen first day goes into the prompt', async ({ page }) => {
  await openApp(page, { state: 'wizard-full-selection' });
  await pressButton(page, /change the first day/);
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Continue');
  await expect(page.getByText('starting Tuesday 2027-01-12')).toBeVisible();
});

test('the meals that do not fit in the prompt are named', async ({ page }) => {
  await openApp(page, { state: 'wizard-long-prompt' });
  await expect(page.getByText(/^Left out: Sunday /)).toBeVisible();
});

test('the step and the pasted text survive a relaunch', async ({ page }) => {
  await openApp(page, { state: 'onboarded' });
  await openPasteStep(page);
  await getReplyBox(page).fill('The first half');
  await relaunchApp(page);
  await expect(getReplyBox(page)).toHaveValue('The first half');
});

test('a closed wizard stays closed after a relaunch', async ({ page }) => {
  await openApp(page, { state: 'wizard-paste' });
  await pressButton(page, 'Close');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await relaunchApp(page);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test.describe('after an import', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { state: 'wizard-paste' });
    await importReply(page, buildReply());
  });

  test('the week survives a relaunch', async ({ page }) => {
    await relaunchApp(page);
    await expect(page.getByText('Creamy banana porridge')).toBeVisible();
  });

  test('the reply’s new meals are in Meals', async ({ page }) => {
    await openTab(page, 'Meals');
    await expect(
      page.getByRole('button', { name: /^Peanut milkshake/ }).filter({ hasText: 'Imported' }),
    ).toBeVisible();
  });

  test('the wizard remembers the selection and proposes the following week', async ({ page }) => {
    await openWizard(page);
    await expect(page.getByText('10 picked')).toBeVisible();
    await expect(page.getByRole('button', { name: /^18 January/ })).toBeVisible();
  });

  test('a reply for the same week replaces it after a confirmation', async ({ page }) => {
    await openPasteStep(page);
    await importReply(page, buildReply().replaceAll('Creamy banana porridge', 'Second porridge'));
    await expect(page.getByRole('dialog', { name: 'Replace this week?' })).toBeVisible();
    await pressButton(page, 'Replace');
    await expect(page.getByText('Second porridge').filter({ visible: true }).first()).toBeVisible();
  });
});

test('a model-written reply imports unedited', async ({ page }) => {
  await openApp(page, { state: 'wizard-paste' });
  await importReply(page, readFileSync('test/fixtures/modelReplies/usd.txt', 'utf8'));
  await expect(page.getByText('Sweet and sour pork').first()).toBeVisible();
});
