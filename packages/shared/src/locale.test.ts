import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CURRENCIES, CURRENCY_CODES } from './currencies';
import {
  formatDistance,
  formatMoney,
  formatPlainAmount,
  formatPlainNumber,
  formatPlainPrice,
  formatPrice,
} from './format';
import { setRegionalFormat } from './locale';
import { parseDistanceKm, parseEfficiency } from './parseFields';
import {
  EXCHANGE_RATE_DECIMALS,
  parseAmountCents,
  parseExchangeRate,
  parsePrice,
} from './parseMoney';
import { REGION_DATA } from './regionData.gen';
import { PRICE_UNITS } from './units';

const setRegion = (regionCode, language) =>
  setRegionalFormat({ regionCode, languageTags: [language] });
const replaceSpaces = (text) => text.replace(/\s/g, ' ').replace('’', "'");

describe('regional formats', () => {
  it.each([
    ['DE', 'de-DE', 'EUR', '1.234,50 €'],
    ['DE', 'en-US', 'EUR', '1.234,50 €'],
    ['DE', 'de-DE', 'USD', '1.234,50 $'],
    ['IE', 'en-IE', 'EUR', '€1,234.50'],
    ['NL', 'nl-NL', 'EUR', '€ 1.234,50'],
    ['FR', 'fr-FR', 'EUR', '1 234,50 €'],
    ['SE', 'sv-SE', 'SEK', '1 234,50 kr'],
    ['CH', 'de-CH', 'CHF', "CHF 1'234.50"],
    ['CA', 'en-CA', 'CAD', '$1,234.50'],
    ['CA', 'fr-CA', 'CAD', '1 234,50 $'],
    ['BR', 'pt-BR', 'BRL', 'R$ 1.234,50'],
    ['NP', 'ne-NP', 'NPR', 'Rs 1,234.50'],
    ['KW', 'ar-KW', 'KWD', '123.450 KWD'],
    [null, 'de', 'EUR', '1.234,50 €'],
  ])('in %s with %s, 123450 %s reads %s', (regionCode, language, currency, expected) => {
    setRegion(regionCode, language);
    expect(replaceSpaces(formatMoney(123_450, currency))).toBe(expected);
  });

  it('groups digits in lakhs in India', () => {
    setRegion('IN', 'en-IN');
    expect(formatMoney(12_345_650, 'INR')).toBe('₹1,23,456.50');
  });

  it('writes signs, prices and distances in the same format', () => {
    setRegion('DE', 'de-DE');
    const texts = [
      formatMoney(-5, 'EUR'),
      formatPrice(0.2486, 'EUR'),
      formatDistance(1200.5, 'km'),
    ];
    expect(texts.map(replaceSpaces)).toEqual(['-0,05 €', '0,2486 €', '1.200,5 km']);
  });

  it("reads three decimals of a dinar after the region's decimal mark", () => {
    setRegion('TN', 'fr-TN');
    expect(parseAmountCents('1,250', 'TND')).toEqual({ ok: true, value: 1250 });
  });
});

/** Numbers of 1 to 9 digits with up to `maxDecimals` decimals, so that 1.234 is common. */
function createNumberArbitrary(maxDecimals) {
  return fc
    .tuple(fc.integer({ min: 1, max: 9 }), fc.nat(999_999_999), fc.nat(maxDecimals))
    .map(([length, digits, decimals]) => ((digits % 10 ** length) + 1) / 10 ** decimals);
}

const currencyArbitrary = fc.constantFrom(...CURRENCY_CODES, 'KWD', 'CLP', 'IDR', 'GBP', 'EUR');

/** For each field, an arbitrary of `[value, result of parsing its pre-filled text]`. */
const ROUND_TRIPS = {
  amount: fc
    .tuple(createNumberArbitrary(0), fc.constantFrom(1, -1), currencyArbitrary)
    .map(([cents, sign, currency]) => [
      sign * cents,
      parseAmountCents(formatPlainAmount(sign * cents, currency), currency, {
        allowNegative: true,
      }),
    ]),
  price: fc
    .tuple(createNumberArbitrary(4), currencyArbitrary, fc.constantFrom(...PRICE_UNITS))
    .filter(([price, code]) => price >= 0.01 && price <= CURRENCIES[code].maxPrice)
    .map(([price, currency, unit]) => [
      price,
      parsePrice(formatPlainPrice(price, currency, unit), currency, unit),
    ]),
  distance: createNumberArbitrary(6)
    .filter((km) => km >= 0.1 && km <= 5000)
    .map((km) => [km, parseDistanceKm(formatPlainNumber(km, 6), 'km')]),
  efficiency: createNumberArbitrary(3)
    .filter((mpg) => mpg >= 1 && mpg <= 200)
    .map((mpg) => [mpg, parseEfficiency(formatPlainNumber(mpg, 3), 'MPG')]),
  'exchange rate': createNumberArbitrary(EXCHANGE_RATE_DECIMALS)
    .filter((rate) => rate <= 10_000_000)
    .map((rate) => [rate, parseExchangeRate(formatPlainNumber(rate, EXCHANGE_RATE_DECIMALS))]),
};

it.each(Object.entries(ROUND_TRIPS))(
  'a pre-filled %s parses back to the same value in every region',
  (_field, arbitrary) => {
    const mismatches = Object.entries(REGION_DATA).flatMap(([regionCode, { languages }], seed) =>
      [...languages, 'en'].flatMap((language) => {
        setRegion(regionCode, language);
        return fc
          .sample(arbitrary, { seed, numRuns: 20 })
          .filter(([value, result]) => result.value !== value)
          .map((sample) => [regionCode, language, ...sample]);
      }),
    );
    expect(mismatches).toEqual([]);
  },
  60_000,
);
