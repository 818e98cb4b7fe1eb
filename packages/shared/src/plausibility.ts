import { PRICE_DECIMALS, type CurrencyCode } from './currencies';
import { scaleToInteger } from './decimal';
import { listEfficiencyUnits } from './regions';
import { isElectricUnit, type EfficiencyUnit, type PriceUnit } from './units';

/** The efficiencies that road cars and vans commonly have, as inclusive ranges. */
const TYPICAL_RANGES: Record<EfficiencyUnit, readonly [number, number]> = {
  'L/100km': [2, 24],
  MPG: [10, 120],
  MPG_UK: [12, 140],
  'km/L': [4, 45],
  'kWh/100km': [9, 45],
  'mi/kWh': [1.4, 7],
};

export function isTypicalEfficiency(efficiency: number, unit: EfficiencyUnit): boolean {
  const [min, max] = TYPICAL_RANGES[unit];
  return efficiency >= min && efficiency <= max;
}

/** The unit that an untypical `efficiency` was probably meant in, or null if there is none. */
export function suggestEfficiencyUnit(
  efficiency: number,
  unit: EfficiencyUnit,
  regionCode: string | null,
): EfficiencyUnit | null {
  if (isTypicalEfficiency(efficiency, unit)) return null;
  const candidates = listEfficiencyUnits(
    isElectricUnit(unit) ? 'electric' : 'gasoline',
    regionCode,
  );
  return candidates.find((candidate) => isTypicalEfficiency(efficiency, candidate)) ?? null;
}

/** From these prices up, a figure is more likely in pence, cents, øre or fils than in the currency. */
const SUBUNIT_THRESHOLDS: [codes: string, thresholds: Partial<Record<PriceUnit, number>>][] = [
  ['AUD BMD BND BSD CAD CHF EUR FKP GBP GIP KYD NZD PAB SGD SHP USD', { per_kWh: 2, per_L: 30 }],
  ['AED BRL CNY DKK HKD ILS MYR NOK PLN QAR RON SAR SEK ZAR', { per_kWh: 15 }],
  ['BHD JOD KWD LYD OMR TND', { per_kWh: 2, per_L: 10, per_gal: 30 }],
];

export function isSubunitPriceLikely(
  price: number,
  currency: CurrencyCode,
  priceUnit?: PriceUnit,
): boolean {
  const [, thresholds] = SUBUNIT_THRESHOLDS.find(([codes]) => codes.includes(currency)) ?? [];
  const threshold = priceUnit && thresholds?.[priceUnit];
  return threshold !== undefined && price >= threshold;
}

const PRICE_JUMP_FACTOR = 3n;

/** True when `price` is over three times, or under a third of, `lastPrice`. */
export function isPriceJump(price: number, lastPrice: number): boolean {
  const scaled = scaleToInteger(price, PRICE_DECIMALS);
  const scaledLast = scaleToInteger(lastPrice, PRICE_DECIMALS);
  return scaled > scaledLast * PRICE_JUMP_FACTOR || scaled * PRICE_JUMP_FACTOR < scaledLast;
}
