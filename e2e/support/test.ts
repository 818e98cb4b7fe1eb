import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { markAllBadgesCelebrated, skipBadgeCelebrations } from './badges';
import { registerUser, type TestUser } from './users';

interface Fixtures {
  /** True by default. Tests of the celebration itself switch it off with `test.use`. */
  skipsBadgeCelebrations: boolean;
  /** Opens the app in a new browser context, which has its own storage and so its own account. */
  openPhone: (options?: BrowserContextOptions) => Promise<Page>;
  /** Creates an account through the API, in km and USD unless `profile` says otherwise. */
  createUser: (displayName: string, profile?: object) => Promise<TestUser>;
  /** Opens the app on a phone that is signed in as `user`. */
  openPhoneAs: (user: TestUser, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  skipsBadgeCelebrations: [true, { option: true }],

  openPhone: async ({ browser, skipsBadgeCelebrations }, provideFixture) => {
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
      if (skipsBadgeCelebrations) await skipBadgeCelebrations(page);
      await page.goto('/');
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  createUser: async ({ request }, provideFixture) => {
    await provideFixture((displayName, profile) => registerUser(request, displayName, profile));
  },

  openPhoneAs: async ({ openPhone, baseURL, skipsBadgeCelebrations }, provideFixture) => {
    await provideFixture(async (user, options) => {
      // A celebration that opens at launch can intercept the test's first click.
      if (skipsBadgeCelebrations) await markAllBadgesCelebrated(user);
      const value = JSON.stringify({ userId: user.id, token: user.token });
      const localStorage = [{ name: 'secure:credentials', value }];
      const origins = [{ origin: new URL(baseURL ?? '').origin, localStorage }];
      return openPhone({ ...options, storageState: { cookies: [], origins } });
    });
  },
});

export { expect };
