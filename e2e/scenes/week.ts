import { expect, openTab, pressButton } from '../fixtures';
import type { Scene } from '../scene';
import { createSceneBuilder, type Step } from '../steps/createSceneBuilder';
import {
  chooseSwapCandidate,
  getMealButton,
  longPressMeal,
  openPlanSection,
  resumeAppAt,
  selectDay,
} from '../steps/week';

const createScene = createSceneBuilder('week');

const openWeek: Step = page => openTab(page, 'Plan');
const openShopping: Step = page => openPlanSection(page, 'Shopping');
const openPrep: Step = page => openPlanSection(page, 'Prep');
const openDinner: Step = page => getMealButton(page, 'Salmon teriyaki').click();
const openSwap: Step = page => longPressMeal(page, 'Salmon teriyaki');
const createButtonStep =
  (name: string | RegExp): Step =>
  page =>
    pressButton(page, name);
const createDayStep =
  (name: string): Step =>
  page =>
    selectDay(page, name);
/** Retries, because a virtualized list grows as it scrolls. */
const createScrollStep =
  (text: string): Step =>
  page =>
    expect(async () => {
      const target = page.getByText(text);
      await target.evaluate(element => element.scrollIntoView({ block: 'center' }));
      await page.waitForTimeout(300);
      await expect(target).toBeInViewport({ timeout: 100 });
    }).toPass();

export const scenes: Scene[] = [
  createScene('today', 'week-active'),
  createScene('today-empty', 'onboarded'),
  createScene('today-ended', 'week-ended'),
  createScene('today-ending', 'week-ending', createScrollStep('Your plan ends tomorrow')),
  createScene('today-finished', 'week-finished', createScrollStep('Clean plate!')),
  createScene('today-long', 'week-long-content'),
  createScene('today-upcoming', 'week-upcoming'),
  createScene('today-repeat', 'week-upcoming', createButtonStep('Repeat last week')),

  createScene('plan', 'week-active', openWeek, createDayStep('Monday')),
  createScene('plan-end', 'week-active', openWeek, createScrollStep('Repeat this week')),
  createScene('plan-empty', 'onboarded', openWeek),
  createScene('plan-ended', 'week-ended', openWeek),
  createScene('plan-locked', 'week-active', openWeek, createDayStep('Friday')),
  createScene('plan-long', 'week-long-content', openWeek, createDayStep('Monday')),
  createScene('plan-several', 'week-several', openWeek, createDayStep('Sunday')),
  createScene(
    'plan-overlapped',
    'week-overlapped',
    openWeek,
    page => page.getByRole('radio').first().click(),
    createDayStep('Monday'),
  ),
  createScene('plan-repeat', 'week-active', openWeek, createButtonStep('Repeat this week')),

  createScene('shopping', 'week-active', openShopping),
  createScene('shopping-empty', 'week-no-lists', openShopping),
  createScene(
    'shopping-finished',
    'week-finished',
    openShopping,
    createScrollStep('That’s everything'),
  ),
  createScene('shopping-long', 'week-long-content', openShopping),
  createScene('shopping-edit', 'week-active', openShopping, createButtonStep('Edit Limes')),
  createScene(
    'shopping-errors',
    'week-active',
    openShopping,
    createButtonStep('Add item'),
    page => page.getByLabel('Quantity').fill('6,5,5'),
    createButtonStep('Add to list'),
  ),
  createScene(
    'shopping-discard',
    'week-active',
    openShopping,
    createButtonStep('Add item'),
    page => page.getByLabel('Name').fill('Foil'),
    createButtonStep('Close'),
  ),

  createScene('prep', 'week-active', openPrep),
  createScene('prep-empty', 'week-no-lists', openPrep),
  createScene('prep-finished', 'week-finished', openPrep, createScrollStep('Prep is finished')),

  createScene('meal', 'week-active', openDinner),
  createScene('meal-eaten', 'week-finished', openDinner),
  createScene('meal-locked', 'week-active', openWeek, openDinner),
  createScene('meal-servings', 'week-active', openDinner, createButtonStep(/1 serving planned/)),
  createScene('meal-expired', 'week-several', openDinner, page =>
    resumeAppAt(page, '2027-03-01T09:00:00Z'),
  ),

  createScene('swap', 'week-active', openSwap),
  createScene('swap-no-results', 'week-active', openSwap, page =>
    page.getByLabel('Search for a swap').fill('xyzzy'),
  ),
  createScene('swap-match', 'week-active', openSwap, page =>
    chooseSwapCandidate(page, 'Beef bolognese'),
  ),
  createScene('swap-warning', 'week-active', openSwap, page =>
    chooseSwapCandidate(page, 'Peanut butter banana toast'),
  ),
  createScene(
    'swap-into-same-slot',
    'week-round-figures',
    page => openTab(page, 'Meals'),
    createButtonStep('Plain oats'),
    createButtonStep('Swap into plan'),
  ),
  createScene(
    'swap-into-plan',
    'week-round-figures',
    page => openTab(page, 'Meals'),
    createButtonStep(/Light pasta/),
    createButtonStep('Swap into plan'),
  ),
];
