import type { Page } from '@playwright/test';
import { pressButton } from '../fixtures';
import type { Scene } from '../scene';
import {
  rejectExports,
  rejectWrites,
  exportBackup,
  openDataSection,
  pickBackupFile,
  relaunchWithFailedRead,
  onboardAfterFailedRead,
  relaunchWithValue,
  typeEraseConfirmation,
} from '../steps/storage';

async function pickOwnBackup(page: Page, editText = (text: string) => text) {
  await openDataSection(page);
  const text = await exportBackup(page);
  await page.getByText('Backup saved').waitFor({ state: 'hidden' });
  await pickBackupFile(page, editText(text));
}

async function openUnreadData(page: Page) {
  await onboardAfterFailedRead(page);
  await openDataSection(page);
  await page.getByText('This phone holds unopened data').scrollIntoViewIfNeeded();
}

const state = 'one-week';

export const scenes: Scene[] = [
  { name: 'storage-data-section', state, arrange: openDataSection },
  {
    name: 'storage-export-failed',
    state,
    async arrange(page) {
      await openDataSection(page);
      await rejectExports(page);
      await pressButton(page, /^Export all data/);
      await page.getByRole('alert').scrollIntoViewIfNeeded();
    },
  },
  { name: 'storage-restore-confirm', state: 'one-year', arrange: page => pickOwnBackup(page) },
  {
    name: 'storage-restore-failed',
    state,
    async arrange(page) {
      await pickOwnBackup(page);
      await rejectWrites(page);
      await pressButton(page, 'Restore');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'storage-restore-refused',
    state,
    arrange: page => pickOwnBackup(page, text => text.replace('"grams":', '"grams":-')),
  },
  {
    name: 'storage-erase-confirm',
    state,
    async arrange(page) {
      await openDataSection(page);
      await typeEraseConfirmation(page, 'ERASE');
    },
  },
  {
    name: 'storage-erased',
    state,
    async arrange(page) {
      await openDataSection(page);
      await typeEraseConfirmation(page, 'ERASE');
      await pressButton(page, 'Erase');
      await page.getByText('Everything has been erased').waitFor();
    },
  },
  { name: 'storage-unread-data', state, arrange: openUnreadData },
  {
    name: 'storage-switch-confirm',
    state,
    async arrange(page) {
      await openUnreadData(page);
      await pressButton(page, 'Try again');
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'storage-save-failed',
    state,
    async arrange(page) {
      await rejectWrites(page);
      await page.getByRole('checkbox').first().click();
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'storage-read-failed', state, arrange: relaunchWithFailedRead },
  {
    name: 'storage-newer-version',
    state,
    arrange: page => relaunchWithValue(page, 'formatVersion', '2'),
  },
  {
    name: 'storage-corrupt-partition',
    state,
    arrange: page => relaunchWithValue(page, 'trainingHistory/2027-01', '['),
  },
];
