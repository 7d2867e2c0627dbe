import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { Services } from '../../src/services/types';
import { pickFile, pressButton, relaunchApp } from '../fixtures';
import { completeOnboarding } from './onboarding';
import { openSettings } from './settings';

export async function openDataSection(page: Page) {
  await openSettings(page);
  await page.getByRole('button', { name: /^Erase everything/ }).scrollIntoViewIfNeeded();
}

export function listStoredKeys(page: Page): Promise<string[]> {
  return page.evaluate(() => window.previewServices.storage.getAllKeys());
}

/** Resolves to the text of the downloaded file. */
export async function exportBackup(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButton(page, /^Export all data/);
  return readFile(await (await download).path(), 'utf8');
}

export async function pickBackupFile(page: Page, text: string) {
  await pickFile(page, /^Restore a backup/, text);
  await page.getByRole('dialog').waitFor();
}

export async function typeEraseConfirmation(page: Page, text: string) {
  await pressButton(page, /^Erase everything/);
  await page.getByRole('textbox', { name: 'Type ERASE to confirm' }).fill(text);
}

/** Makes every write fail, and resolves to a function that makes writes work again. */
export async function rejectWrites(page: Page) {
  const setMany = await page.evaluateHandle(() => {
    const { storage } = window.previewServices;
    const workingSetMany = storage.setMany;
    storage.setMany = () => Promise.reject(new Error('Disk full'));
    return workingSetMany;
  });
  return () =>
    setMany.evaluate(workingSetMany => {
      window.previewServices.storage.setMany = workingSetMany;
    });
}

export function rejectExports(page: Page) {
  return page.evaluate(() => {
    window.previewServices.fileExporter.writeExport = () => Promise.reject(new Error('Disk full'));
  });
}

/** The first read of this and every later launch fails. */
export async function relaunchWithFailedRead(page: Page) {
  await page.addInitScript(() => {
    Object.defineProperty(window, 'previewServices', {
      configurable: true,
      set(services: Services) {
        const { getMany } = services.storage;
        services.storage.getMany = () => {
          services.storage.getMany = getMany;
          return Promise.reject(new Error('Database locked'));
        };
        Object.defineProperty(window, 'previewServices', { value: services });
      },
    });
  });
  await relaunchApp(page);
}

export async function relaunchWithValue(page: Page, partition: string, text: string) {
  const key = (await listStoredKeys(page)).find(name => name.endsWith(`/${partition}`))!;
  await page.evaluate(entries => window.previewServices.storage.setMany(entries), { [key]: text });
  await relaunchApp(page);
}

/** Leaves the stored data as an unread dataset. */
export async function onboardAfterFailedRead(page: Page) {
  await relaunchWithFailedRead(page);
  await completeOnboarding(page);
}
