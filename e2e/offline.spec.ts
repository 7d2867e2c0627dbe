import { expect, openApp, openTab, test } from './fixtures';
import { buildReply, importReply, openPasteStep } from './steps/wizard';

const TAB_NAMES = ['Plan', 'Meals', 'Train', 'Progress', 'Today'] as const;
const BUNDLED_ASSET_PATH = /^\/assets\/[\w-]+\.(webp|ttf)$/;

test('acceptance 11: every tab and the import work offline', async ({ page, context, baseURL }) => {
  await openApp(page, { state: 'onboarded' });
  // A phone reads images and fonts from the app bundle, so they come from the build directory.
  const otherRequestUrls: string[] = [];
  await context.route('**', route => {
    const { origin, pathname, href } = new URL(route.request().url());
    if (origin === baseURL && BUNDLED_ASSET_PATH.test(pathname)) {
      return route.fulfill({ path: `build/e2e${pathname}` });
    }
    otherRequestUrls.push(href);
    return route.abort();
  });
  await context.setOffline(true);

  await openPasteStep(page);
  await importReply(page, buildReply());
  for (const name of TAB_NAMES) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, exact: true }).first()).toBeVisible();
  }
  await expect(page.getByRole('checkbox', { name: 'Creamy banana porridge' })).toBeVisible();
  expect(otherRequestUrls).toEqual([]);
});
