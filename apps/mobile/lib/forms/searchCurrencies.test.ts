import { CURRENCY_CODES } from '@pitsplit/shared';
import { searchCurrencies } from './searchCurrencies';

test.each([
  ['kwd', 'KWD'],
  ['nepalese', 'NPR'],
  ['Morocco', 'MAD'],
  ['liechtenstein', 'CHF'],
  ['franc swiss', 'CHF'],
  ['₹', 'INR'],
  ['all', 'ALL'],
])('the first match of "%s" is %s', (query, expected) => {
  expect(searchCurrencies(query, ['USD'])[0]).toBe(expected);
});

test('an empty query lists every currency once, the preferred ones first', () => {
  const codes = searchCurrencies('', ['NPR', 'EUR']);
  expect(codes.slice(0, 5)).toEqual(['NPR', 'EUR', 'USD', 'GBP', 'AFN']);
  expect(codes).toHaveLength(CURRENCY_CODES.length);
});
