import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { createUser } from './support/users';

const app = await useTestApp({
  OPERATOR_NAME: 'Smith & Sons <Cars>',
  SUPPORT_CONTACT: "o'neil@example.com",
});
const unconfiguredApp = await useTestApp();

describe.each(['/privacy', '/account-deletion'])('%s', (url) => {
  test('is served as HTML without a token', async () => {
    expect(await app.inject(url)).toMatchObject({
      statusCode: 200,
      headers: { 'content-type': 'text/html; charset=utf-8' },
    });
  });

  test("shows the operator's name as text", async () => {
    expect((await app.inject(url)).body).toContain('Smith &amp; Sons &lt;Cars&gt;');
  });

  test('links the support contact', async () => {
    expect((await app.inject(url)).body).toContain('href="mailto:o&#39;neil@example.com"');
  });

  test('states that no contact is configured', async () => {
    expect((await unconfiguredApp.inject(url)).body).toContain('No contact address is set');
  });

  test('refers to no other resource or host', async () => {
    expect((await app.inject(url)).body).not.toMatch(/\/\/|src=|url\(|<link|<script/);
  });

  test('has a content security policy that allows only its own stylesheet', async () => {
    const { body, headers } = await app.inject(url);
    const [, stylesheet] = body.match(/<style>(.*)<\/style>/s);
    const hash = createHash('sha256').update(stylesheet).digest('base64');
    expect(headers['content-security-policy']).toContain(
      `default-src 'none'; style-src 'sha256-${hash}';`,
    );
  });
});

test.each([
  [app, { operatorName: 'Smith & Sons <Cars>', supportContact: "o'neil@example.com" }],
  [unconfiguredApp, { operatorName: null, supportContact: null }],
])('GET /support returns configuration %#', async (server, expectedBody) => {
  const user = await createUser(server);
  expect((await user.get('/support')).body).toEqual(expectedBody);
});
