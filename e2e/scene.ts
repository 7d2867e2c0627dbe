import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { openApp, type OpenAppOptions } from './fixtures';

/** One screen, sheet or state. Each scene gets a screenshot and an accessibility check. */
export interface Scene extends OpenAppOptions {
  name: string;
  /** Navigates from the launch screen to the scene, and waits until it shows. */
  arrange?: (page: Page) => Promise<unknown>;
  /** Text of an error that the scene causes on purpose. Any other console problem still fails. */
  expectedError?: string;
}

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

export function loadScenes(): Scene[] {
  return readdirSync(SCENE_DIRECTORY).flatMap(
    fileName => require(path.join(SCENE_DIRECTORY, fileName)).scenes,
  );
}

export async function openScene(page: Page, scene: Scene, consoleProblems: string[]) {
  await openApp(page, scene);
  await scene.arrange?.(page);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForLoadState('networkidle');
  const { expectedError } = scene;
  if (expectedError) {
    const unexpectedProblems = consoleProblems.filter(text => !text.includes(expectedError));
    consoleProblems.splice(0, consoleProblems.length, ...unexpectedProblems);
  }
}
