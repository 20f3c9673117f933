import {defineConfig} from '@playwright/test';
import {getLaunchOptions} from './dev/getLaunchOptions';

/** Differs from the port of `npm run dev`, so that both can run at once. */
const port = Number(process.env.TEST_PREVIEW_PORT ?? 5174);

export default defineConfig({
  testDir: 'test/browser',
  timeout: 240_000,
  expect: {timeout: 30_000},
  reporter: 'list',
  workers: 1,
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: getLaunchOptions(),
    viewport: {width: 900, height: 900},
  },
  webServer: {command: `vite --port ${port}`, port},
});
