import { defineConfig, type Project } from '@playwright/test';
import which from 'which';

const PORT = 4173;
const STATIC_PREVIEW_URL = `http://127.0.0.1:${PORT}`;

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } },
  phone: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
};

const screenshotProjects: Project[] = Object.entries(DEVICES).flatMap(([size, device]) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `screenshots-${size}-${colorScheme}`,
    testDir: 'e2e/screenshots',
    use: { ...device, colorScheme, contextOptions: { reducedMotion: 'reduce' } },
  })),
);

export default defineConfig({
  outputDir: 'output/playwright',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    // PREVIEW_URL points the tests at a running `npm run dev`, in place of the static export.
    baseURL: process.env.PREVIEW_URL ?? STATIC_PREVIEW_URL,
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // Phones don't hint fonts, and hinting changes the width of text.
      args: ['--font-render-hinting=none'],
    },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `sirv dist/preview --host 127.0.0.1 --port ${PORT} --quiet`,
        url: STATIC_PREVIEW_URL,
      },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: 'screenshots/**',
      use: DEVICES.phone,
    },
    ...screenshotProjects,
  ],
});
