import type { Page } from '@playwright/test';
import type { ImportedWeek } from '../../src/domain/reply/types';
import { buildImportedWeek } from '../../test/buildImportedWeek';
import { expect, openTab, pickFile, pressButton } from '../fixtures';

/** Returns the JSON of a valid week after `changeWeek` has modified it. */
export function buildReply(changeWeek: (week: ImportedWeek) => unknown = () => {}): string {
  const week = buildImportedWeek();
  changeWeek(week);
  return JSON.stringify(week);
}

export const getReplyBox = (page: Page) =>
  page.getByRole('textbox', { name: 'Your assistant’s reply' });

export const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

export async function writeClipboard(page: Page, text: string) {
  await page.evaluate(content => navigator.clipboard.writeText(content), text);
}

export async function openWizard(page: Page) {
  await openTab(page, 'Plan');
  await page.getByRole('button', { name: 'Build next week' }).first().click();
}

export async function openPasteStep(page: Page) {
  await openWizard(page);
  await pressButton(page, 'Pick for me');
  await pressButton(page, 'Continue');
  await pressButton(page, 'I have the reply');
}

export async function validateReply(page: Page, replyText: string) {
  await getReplyBox(page).fill(replyText);
  await pressButton(page, 'Validate');
}

export async function importReply(page: Page, replyText: string) {
  await validateReply(page, replyText);
  await expect(page.getByRole('heading', { name: 'Your week' })).toBeVisible();
  await pressButton(page, 'Import');
}

export async function pickReplyFile(page: Page, content: string) {
  await pickFile(page, 'Import file', content);
}

export async function pickUnreadableFile(page: Page) {
  await page.evaluate(() => {
    window.previewServices.filePicker.pickTextFile = () => Promise.reject(new Error('EACCES'));
  });
  await pressButton(page, 'Import file');
}
