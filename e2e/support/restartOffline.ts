import type { Page } from '@playwright/test';

/**
 * Reloads the page of an offline context. A phone starts the app from its own storage, so the app's
 * files are served here, outside the browser's network, while requests to `/api` keep failing.
 */
export async function restartOffline(page: Page) {
  await page.route(
    (url) => !url.pathname.startsWith('/api/'),
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
}
