import { resolveApiUrl } from './apiUrl';

test('accepts a LAN address with a port', () => {
  expect(resolveApiUrl('http://192.168.1.20:3000')).toBe('http://192.168.1.20:3000');
});

test('removes a trailing slash', () => {
  expect(resolveApiUrl('https://example.com/api/')).toBe('https://example.com/api');
});

test.each([undefined, '', 'example.com', 'ftp://example.com'])(
  'rejects %p and names the variable',
  (value) => {
    expect(() => resolveApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test.each([
  ['192.168.1.20:8081', 'http://192.168.1.20:3000'],
  ['laptop.local:8081', 'http://laptop.local:3000'],
  ['[fd00::1]:8081', 'http://[fd00::1]:3000'],
])('with Metro at %s, localhost resolves to %s', (metroHostUri, expected) => {
  expect(resolveApiUrl('http://localhost:3000', metroHostUri)).toBe(expected);
});

test.each(['https://api.example.com', 'http://localhost.example.com'])(
  'with Metro running, %s is unchanged',
  (value) => {
    expect(resolveApiUrl(value, '192.168.1.20:8081')).toBe(value);
  },
);
