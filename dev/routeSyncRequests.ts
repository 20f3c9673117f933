import type {Page} from '@playwright/test';
import {SYNC_PROXY_PATH} from './syncProxySettings';

/** Sends the preview's sync requests to `serverUrl`, as the proxy of `npm run dev` does. */
export async function routeSyncRequests(
  page: Page,
  serverUrl: string,
): Promise<void> {
  const proxyPattern = new RegExp(`^http://[^/]+${SYNC_PROXY_PATH}`);
  await page.route(proxyPattern, route =>
    route.continue({
      url: route.request().url().replace(proxyPattern, serverUrl),
    }),
  );
}
