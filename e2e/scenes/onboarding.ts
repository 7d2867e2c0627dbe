import type { Page } from '@playwright/test';
import { fillField, pressButton } from '../fixtures';
import type { Scene } from '../scene';
import { advanceToStep, answerQuestion, QUESTION_NAMES } from '../steps/onboarding';

async function showRoute(page: Page, weightKg: string, goalWeightKg: string) {
  await advanceToStep(page, 'body');
  await fillField(page, 'Weight', weightKg);
  await pressButton(page, 'Continue');
  await fillField(page, 'Goal weight', goalWeightKg);
  await pressButton(page, 'Continue');
  for (const name of ['activity', 'training', 'store'] as const) {
    await answerQuestion(page, name);
    await pressButton(page, 'Continue');
  }
}

export const scenes: Scene[] = [
  { name: 'onboarding-0-welcome' },
  ...QUESTION_NAMES.map((name, index) => ({
    name: `onboarding-${index + 1}-${name}`,
    async arrange(page: Page) {
      await advanceToStep(page, name);
      await answerQuestion(page, name);
      await page.getByRole('heading').click();
    },
  })),
  { name: 'onboarding-7-route', arrange: page => advanceToStep(page, 'route') },
  {
    name: 'onboarding-error-unanswered',
    async arrange(page) {
      await advanceToStep(page, 'about');
      await pressButton(page, 'Continue');
    },
  },
  {
    name: 'onboarding-error-goal',
    async arrange(page) {
      await advanceToStep(page, 'goal');
      await fillField(page, 'Goal weight', '140');
      await pressButton(page, 'Continue');
    },
  },
  { name: 'onboarding-route-cut', arrange: page => showRoute(page, '88.5', '104.5') },
  { name: 'onboarding-route-maintain', arrange: page => showRoute(page, '65', '65') },
];
