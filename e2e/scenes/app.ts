import { openTab, pressButton } from '../fixtures';
import type { Scene } from '../scene';

const RENDER_ERROR = 'DateTimeInput failed to render';

export const scenes: Scene[] = [
  {
    name: 'app-render-error',
    state: 'onboarded',
    expectedError: RENDER_ERROR,
    async arrange(page) {
      await page.evaluate(message => {
        window.previewServices.DateTimeInput = () => {
          throw new Error(message);
        };
      }, RENDER_ERROR);
      await openTab(page, 'Progress');
      await pressButton(page, 'Weigh in');
      await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
    },
  },
];
