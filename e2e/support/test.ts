import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

interface Fixtures {
  /** Opens the app in a new browser context, which has its own storage and so its own account. */
  openPhone: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  openPhone: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provideFixture(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (webError) => {
        const error = webError.error();
        pageErrors.push(error.stack ?? error.message);
      });
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
