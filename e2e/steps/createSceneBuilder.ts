import type { Page } from '@playwright/test';
import type { Scene } from '../scene';

export type Step = (page: Page) => Promise<unknown>;

/** Returns a builder of scenes named `<prefix>-<name>` that run `steps` in order. */
export function createSceneBuilder(prefix: string) {
  return (name: string, state: string, ...steps: Step[]): Scene => ({
    name: `${prefix}-${name}`,
    state,
    async arrange(page) {
      for (const step of steps) {
        await step(page);
      }
    },
  });
}
