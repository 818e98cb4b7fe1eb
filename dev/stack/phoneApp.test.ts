import { readFileSync } from 'node:fs';
import { afterEach, expect, test, vi } from 'vitest';
import { preparePhoneApp } from './phoneApp';

function prepare(apiUrl) {
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const command = preparePhoneApp({ apiPort: 3000, metroPort: 8081 });
  return { command, output: log.mock.calls.join('\n') };
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

test("passes localhost, which the app resolves to Metro's host", () => {
  expect(prepare().command.env).toEqual({ EXPO_PUBLIC_API_URL: 'http://localhost:3000' });
});

test('passes a custom API address unchanged', () => {
  const apiUrl = 'https://api.example.com';
  expect(prepare(apiUrl).command.env).toEqual({ EXPO_PUBLIC_API_URL: apiUrl });
});

test('names the same Expo Go build as the README', () => {
  const [buildName] = /Expo Go for SDK \d+/.exec(prepare().output);
  expect(readFileSync(new URL('../../README.md', import.meta.url), 'utf8')).toContain(buildName);
});

test('names the login command that an iPhone needs', () => {
  expect(prepare().output).toContain('npx expo login');
});
