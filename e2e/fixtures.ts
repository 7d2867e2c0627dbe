import { test as baseTest, expect, type Page } from '@playwright/test';

/** Messages that react-native-web prints about props that are correct on a phone. */
const RENDERER_MESSAGES = [
  /BackHandler is not supported on web/,
  /props\.pointerEvents is deprecated/,
];

/** Fails any test during which the page throws or logs an error or a warning. */
export const test = baseTest.extend<{ consoleProblems: string[] }>({
  consoleProblems: [
    async ({ page }, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', error => problems.push(error.stack ?? error.message));
      page.on('console', message => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !RENDERER_MESSAGES.some(pattern => pattern.test(message.text()))) {
          problems.push(message.text());
        }
      });
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

export interface OpenAppOptions {
  /** A sample state from dev/states. A fresh install when absent. */
  state?: string;
  /** The instant at which the page's clock starts. Monday 11 January 2027 when absent. */
  now?: string;
}

export async function openApp(
  page: Page,
  { state, now = '2027-01-11T09:00:00Z' }: OpenAppOptions = {},
) {
  await page.clock.install({ time: now });
  await page.goto(state ? `/?state=${state}` : '/');
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
}

/** Restarts the app, as after being killed, once its pending writes are stored. */
export async function relaunchApp(page: Page) {
  // A read transaction completes only after every earlier write transaction.
  await page.evaluate(() => window.previewServices.storage.getAllKeys());
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}

/** Fires the event that react-native-web reports as the app returning to the foreground. */
export async function resumeApp(page: Page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

export function getTabBar(page: Page) {
  return page.getByRole('tablist', { name: 'Main' });
}

export async function openTab(page: Page, name: 'Today' | 'Plan' | 'Meals' | 'Train' | 'Progress') {
  await getTabBar(page).getByRole('tab', { name }).click();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function fillField(page: Page, name: string, text: string) {
  await getField(page, name).fill(text);
}

/** Presses the button called `buttonName` and answers its file dialog with a file of `text`. */
export async function pickFile(page: Page, buttonName: string | RegExp, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const file = { name: 'picked.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}
