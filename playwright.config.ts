import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/chromium';

const PORT = Number(process.env.E2E_PORT ?? 4319);
const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error --outDir ../build/e2e';
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const screenshotProjects = VIEWPORTS.flatMap(viewport =>
  (['light', 'dark'] as const).map(colorScheme => ({
    name: `screenshots-${viewport.width}-${colorScheme}`,
    testMatch: 'screenshots.ts',
    use: { viewport, colorScheme },
  })),
);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: VIEWPORTS[0],
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [{ name: 'e2e', testMatch: '*.spec.ts' }, ...screenshotProjects],
  webServer: {
    command: `vite build ${VITE_OPTIONS} --minify false && vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
    // React's development build reports the warnings that fail a test.
    env: { NODE_ENV: 'development' },
    port: PORT,
    timeout: 180_000,
  },
});
