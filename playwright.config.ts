import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const API_PORT = 8180;
const APP_PORT = 8181;

export const API_URL = `http://127.0.0.1:${API_PORT}`;

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  // The tests share one server, and some advance its clock.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `cargo run --manifest-path server/Cargo.toml --example dev -- --port ${API_PORT} --scratch-database backby_e2e`,
      url: `${API_URL}/health`,
      timeout: 120_000,
    },
    {
      command: `expo export --platform web --output-dir dist dev && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: `http://127.0.0.1:${APP_PORT}`,
      timeout: 600_000,
    },
  ],
});
