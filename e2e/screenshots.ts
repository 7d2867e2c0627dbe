import { test } from './fixtures';
import { loadScenes, openScene } from './scene';

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };

for (const scene of loadScenes()) {
  test(scene.name, async ({ page, viewport, colorScheme, consoleProblems }) => {
    const { width } = viewport!;
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: width > 320 ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS,
    });
    await openScene(page, scene, consoleProblems);
    await page.screenshot({ path: `screenshots/${width}-${colorScheme}/${scene.name}.png` });
  });
}
