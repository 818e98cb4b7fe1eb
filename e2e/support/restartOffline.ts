import type { Page } from '@playwright/test';

/**
 * Reloads the page of an offline context. A phone starts the app from its own storage, so the app's
 * files are served here, outside the browser's network, while requests to `/api` keep failing.
 */
export async function restartOffline(page: Page) {
  // A page served this way is not from loopback, so its WebSocket to the API needs this permission.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(
    (url) => !url.pathname.startsWith('/api/'),
    async (route) => {
      const response = await fetch(route.request().url());
      await route.fulfill({
        status: response.status,
        contentType: response.headers.get('content-type') ?? undefined,
        body: Buffer.from(await response.arrayBuffer()),
      });
    },
  );
  await page.reload();
}
