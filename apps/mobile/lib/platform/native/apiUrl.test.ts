import { parseApiUrl } from './apiUrl';

test('accepts a LAN address with a port', () => {
  expect(parseApiUrl('http://192.168.1.20:3000')).toBe('http://192.168.1.20:3000');
});

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://example.com/api/')).toBe('https://example.com/api');
});

test.each([undefined, '', 'example.com', 'ftp://example.com'])(
  'rejects %p and names the variable',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
