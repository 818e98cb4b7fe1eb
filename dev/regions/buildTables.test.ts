import { CURRENCIES, getRegionDefaults } from '@pitsplit/shared';
import { expect, test } from 'vitest';
import { buildCurrencyTable, buildRegionTable } from './buildTables';

test('every circulating currency is supported, with its minor digits', () => {
  const unsupportedCodes = Object.entries(buildCurrencyTable([]))
    .filter(([code, { minorDigits }]) => CURRENCIES[code]?.minorDigits !== minorDigits)
    .map(([code]) => code);
  expect(unsupportedCodes).toEqual([]);
});

test("every region's default is its legal tender", () => {
  const staleRegions = Object.entries(buildRegionTable()).filter(
    ([regionCode, { currency }]) => getRegionDefaults(regionCode).currency !== currency,
  );
  expect(staleRegions).toEqual([]);
});

test('a withdrawn currency stays once it is released', () => {
  expect(buildCurrencyTable(['BGN']).BGN).toMatchObject({ minorDigits: 2 });
});
