import { describe, expect, test, vi } from 'vitest';
import { loadConfig } from '../src/config';
import { useTestApp } from './support/app';
import { createUser } from './support/users';

const FINGERPRINT = Array(32).fill('AB').join(':');
const logLines = [];
const app = await useTestApp(
  {
    LOG_LEVEL: 'trace',
    APP_STORE_URL: 'https://apps.example.com/pitsplit',
    PLAY_STORE_URL: 'https://play.example.com/details?id=app.pitsplit&hl=en',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.replaceAll('AB', 'cd')}`,
  },
  { write: (line) => logLines.push(line) },
);
const unconfiguredApp = await useTestApp();

describe('the invite page', () => {
  test.each(['K7QM2X', 'K7QM2XAB', 'K7QM2XAB'.repeat(3)])('opens the app with %s', async (code) => {
    const { statusCode, body } = await app.inject(`/invite/${code.toLowerCase()}`);
    expect(statusCode).toBe(200);
    expect(body).toContain(`href="pitsplit://invite/${code}">Open in PitSplit`);
  });

  test('is the same for a valid code and an unknown one', async () => {
    const { inviteCode } = (await (await createUser(app)).get('/me')).body;
    const validPage = await app.inject(`/invite/${inviteCode}`);
    const unknownPage = await app.inject('/invite/K7QM2X');
    const removeCode = ({ body }) => body.replace(/<span>.<\/span>|invite\/\w+/g, '');
    expect(removeCode(validPage)).toBe(removeCode(unknownPage));
  });

  test('does not use the database', async () => {
    const connect = vi.spyOn(app.db.$client, 'connect');
    await app.inject('/invite/K7QM2X');
    expect(connect).not.toHaveBeenCalled();
    connect.mockRestore();
  });

  test('links the configured stores', async () => {
    const { body } = await app.inject('/invite/K7QM2X');
    expect(body).toContain('href="https://apps.example.com/pitsplit"');
    expect(body).toContain('href="https://play.example.com/details?id=app.pitsplit&amp;hl=en"');
  });

  test('says whom to ask when no store is configured', async () => {
    expect((await unconfiguredApp.inject('/invite/K7QM2X')).body).toContain('where to get it');
  });

  test('loads no other resource', async () => {
    const { body, headers } = await app.inject('/invite/K7QM2X');
    expect(body).not.toMatch(/src=|url\(|<link|<script/);
    expect(headers['content-security-policy']).toContain("default-src 'none'");
  });

  test('keeps the code out of referrers, caches and search engines', async () => {
    expect((await app.inject('/invite/K7QM2X')).headers).toMatchObject({
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
    });
  });

  test.each(['/invite/W8RN3Z', '/invite/W8RN3Z/', '/invite/W8RN3Z%'])(
    'keeps the code of %s out of the log',
    async (url) => {
      await app.inject(url);
      expect(logLines).not.toEqual([]);
      expect(logLines.join()).not.toContain('W8RN3Z');
    },
  );

  test('links the other pages from its own path', async () => {
    expect((await app.inject('/invite/K7QM2X')).body).toContain('href="../privacy"');
  });

  test('does not repeat a malformed code', async () => {
    const { statusCode, body } = await app.inject(`/invite/${encodeURIComponent('"><b>bold')}`);
    expect(statusCode).toBe(404);
    expect(body).toContain('Broken link');
    expect(body).not.toContain('bold');
  });
});

describe('the association files', () => {
  test('give iOS the invite paths only', async () => {
    expect((await app.inject('/.well-known/apple-app-site-association')).json()).toEqual({
      applinks: {
        details: [{ appIDs: ['ABCDE12345.app.pitsplit'], components: [{ '/': '/invite/*' }] }],
      },
    });
  });

  test('give Android every certificate', async () => {
    expect((await app.inject('/.well-known/assetlinks.json')).json()).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'app.pitsplit',
          sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT.replaceAll('AB', 'CD')],
        },
      },
    ]);
  });

  test.each(['apple-app-site-association', 'assetlinks.json'])(
    'omit %s until it is configured',
    async (name) => {
      expect((await unconfiguredApp.inject(`/.well-known/${name}`)).statusCode).toBe(404);
    },
  );
});

test.each([
  ['APP_STORE_URL', 'javascript:void(0)'],
  ['APPLE_TEAM_ID', 'ABCDE12345.app.pitsplit'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
])('refuses %s=%s at start', (name, value) => {
  expect(() => loadConfig({ DATABASE_URL: 'postgres://localhost/db', [name]: value })).toThrow(
    name,
  );
});
