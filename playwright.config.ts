import { defineConfig } from '@playwright/test';
import which from 'which';

// The headless shell comes first: it opens a page several times faster than the full browser.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8099);

/** A running browser preview to test instead of a new export, such as `http://localhost:8081`. */
const runningAppUrl = process.env.E2E_APP_URL;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig<object, { isSeeded: boolean }>({
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000, use: { isSeeded: true } },
  ],
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: runningAppUrl ?? `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Kyiv',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Hinting rounds glyph widths to whole pixels, which a phone does not do.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  webServer: runningAppUrl
    ? undefined
    : {
        command: `npx expo export dev --platform web && npx sirv dev/dist --single --quiet --port ${APP_PORT}`,
        port: APP_PORT,
        timeout: 600_000,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
});
