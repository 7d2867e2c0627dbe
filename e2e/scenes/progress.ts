import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../fixtures';
import type { Scene } from '../scene';
import {
  getChart,
  getWeighInRows,
  openWeighInHistory,
  openWeighInSheet,
  selectRange,
  submitWeighIn,
} from '../steps/progress';

type Arrange = NonNullable<Scene['arrange']>;

const openProgress: Arrange = page => openTab(page, 'Progress');

function showRange(name: string): Arrange {
  return async page => {
    await openProgress(page);
    await selectRange(page, name);
  };
}

function showSection(name: string): Arrange {
  return async page => {
    await openProgress(page);
    await getChart(page).waitFor();
    await page.getByRole('heading', { name }).evaluate(heading => heading.scrollIntoView());
  };
}

function pressAfter(arrange: Arrange, ...buttonNames: string[]): Arrange {
  return async page => {
    await arrange(page);
    for (const name of buttonNames) {
      await pressButton(page, name);
    }
  };
}

function submitWeight(weightText: string): Arrange {
  return async page => {
    await openWeighInSheet(page);
    await submitWeighIn(page, weightText);
  };
}

async function editLatestWeighIn(page: Page) {
  await openWeighInHistory(page);
  await getWeighInRows(page).first().click();
}

export const scenes: Scene[] = [
  { name: 'progress-chart-1', state: 'onboarded', arrange: openProgress },
  { name: 'progress-chart-2', state: 'weigh-ins-2', arrange: openProgress },
  { name: 'progress-chart-30', state: 'weigh-ins-30', arrange: openProgress },
  { name: 'progress-chart-3650', state: 'weigh-ins-3650', arrange: showRange('All') },
  { name: 'progress-chart-year', state: 'weigh-ins-3650', arrange: showRange('1 year') },
  { name: 'progress-chart-gaps', state: 'weigh-ins-gaps', arrange: showRange('3 months') },
  { name: 'progress-chart-empty', state: 'weigh-ins-lapsed', arrange: openProgress },
  {
    name: 'progress-chart-touched',
    state: 'weigh-ins-30',
    async arrange(page) {
      await openProgress(page);
      await getChart(page).click();
    },
  },
  { name: 'progress-route-first', state: 'onboarded', arrange: showSection('Your route') },
  { name: 'progress-route-cut', state: 'cut-active', arrange: showSection('Your route') },
  { name: 'progress-route-due', state: 'cut-due', arrange: showSection('Your route') },
  { name: 'progress-route-ten-years', state: 'weigh-ins-3650', arrange: showSection('Your route') },
  { name: 'progress-route-longest', state: 'longest-route', arrange: showSection('Your route') },
  { name: 'progress-route-maintain', state: 'maintaining', arrange: showSection('Your route') },
  { name: 'progress-route-reached', state: 'goal-reached', arrange: showSection('Your route') },
  {
    name: 'progress-route-skip',
    state: 'opening-cut',
    arrange: pressAfter(openProgress, 'Skip this cut'),
  },
  { name: 'progress-card-targets', state: 'targets-raised' },
  { name: 'progress-card-adherence', state: 'targets-raised-low-adherence' },
  { name: 'progress-card-cut-due', state: 'cut-due' },
  { name: 'progress-card-goal', state: 'goal-reached' },
  { name: 'progress-card-goal-on-progress', state: 'goal-reached', arrange: openProgress },
  { name: 'progress-list-targets', state: 'weigh-ins-gaps', arrange: showSection('Your targets') },
  {
    name: 'progress-list-target-history',
    state: 'weigh-ins-3650',
    arrange: pressAfter(openProgress, 'All target changes'),
  },
  { name: 'progress-list-weigh-ins', state: 'weigh-ins-gaps', arrange: openWeighInHistory },
  { name: 'progress-sheet-add', state: 'weigh-ins-lapsed', arrange: openWeighInSheet },
  { name: 'progress-sheet-error', state: 'onboarded', arrange: submitWeight('65,500') },
  { name: 'progress-sheet-jump', state: 'weigh-ins-30', arrange: submitWeight('76') },
  { name: 'progress-sheet-saved', state: 'onboarded', arrange: submitWeight('66,5') },
  {
    name: 'progress-sheet-discard',
    state: 'onboarded',
    arrange: pressAfter(openWeighInSheet, '0.1 kg more', 'Close'),
  },
  { name: 'progress-sheet-edit', state: 'weigh-ins-30', arrange: editLatestWeighIn },
  { name: 'progress-sheet-edit-only', state: 'onboarded', arrange: editLatestWeighIn },
  {
    name: 'progress-sheet-delete',
    state: 'weigh-ins-30',
    arrange: pressAfter(editLatestWeighIn, 'Delete'),
  },
];
