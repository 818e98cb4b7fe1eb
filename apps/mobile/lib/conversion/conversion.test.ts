import {
  createConversionValues,
  EMPTY_CONVERSION,
  getRateText,
  parseConversion,
} from './conversion';

const FRANCS = { totalCents: 4000, currency: 'CHF', groupCurrency: 'EUR', rates: [] };

const convertByRate = (rateText, context) =>
  parseConversion({ ...EMPTY_CONVERSION, rateText }, { ...FRANCS, ...context });

describe('a typed rate', () => {
  it.each([
    [4000, 'CHF', '1.0635', 'EUR', 4254],
    [2000, 'CHF', '1,0635', 'EUR', 2127],
    [5000, 'JPY', '0.0061', 'EUR', 3050],
    [1050, 'EUR', '163.5', 'JPY', 1717],
    [12345, 'KWD', '2.98', 'EUR', 3679],
    [1000, 'EUR', '0.3355', 'KWD', 3355],
    [1000, 'JPY', '0.00205', 'KWD', 2050],
    [2_500_000, 'VND', '0.000037', 'EUR', 9250],
    // 100 × 1.005 is 100.49999999999999 in floating point.
    [100, 'CHF', '1.0050', 'EUR', 101],
  ])('converts %i %s at %s to %s', (totalCents, currency, rateText, groupCurrency, expected) => {
    const result = convertByRate(rateText, { totalCents, currency, groupCurrency });
    expect(result).toEqual({ ok: true, value: expected });
  });

  it.each([
    ['', 'Enter the rate.'],
    ['0.00001', 'At this rate it comes to less than €0.01.'],
    ['9999999', 'At this rate it comes to over €10,000,000.00.'],
  ])('%j is refused', (rateText, message) => {
    expect(convertByRate(rateText)).toMatchObject({ ok: false, message });
  });
});

it('takes the amount charged as it is', () => {
  const values = { method: 'charged', rateText: '2', chargedText: '42.54' };
  expect(parseConversion(values, FRANCS)).toEqual({ ok: true, value: 4254 });
});

describe('the rate field', () => {
  const rates = [
    { currency: 'GBP', totalCents: 100, convertedTotalCents: 120 },
    { currency: 'CHF', totalCents: -4000, convertedTotalCents: -4254 },
  ];

  it("starts from the group's last entry in the currency", () => {
    expect(getRateText(EMPTY_CONVERSION, { ...FRANCS, rates })).toBe('1.0635');
  });

  it('stays empty once the user has cleared it', () => {
    expect(getRateText({ ...EMPTY_CONVERSION, rateText: '' }, { ...FRANCS, rates })).toBe('');
  });
});

it.each([
  [4000, 'CHF', 4254, 'EUR', 'rate'],
  [-3333, 'CHF', -3547, 'EUR', 'rate'],
  [1000, 'CHF', 1063, 'EUR', 'rate'],
  [777, 'JPY', 1593, 'KWD', 'rate'],
  [1, 'KWD', 999_999_999, 'JPY', 'charged'],
])('%i %s stored as %i %s reopens unchanged, by %s', (...row) => {
  const [totalCents, currency, convertedTotalCents, groupCurrency, expectedMethod] = row;
  const pair = { currency, groupCurrency };
  const values = createConversionValues({ totalCents, convertedTotalCents }, pair);
  const result = parseConversion(values, { ...pair, totalCents: Math.abs(totalCents), rates: [] });
  expect([values.method, result.value]).toEqual([expectedMethod, Math.abs(convertedTotalCents)]);
});
