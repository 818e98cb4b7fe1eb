import {
  CURRENCY_CODES,
  EFFICIENCY_UNITS,
  findRememberedPrice,
  formatPlainNumber,
  formatPlainPrice,
  getDefaultEfficiencyUnit,
  listRememberedPrices,
  parseEfficiency,
  RATE_DECIMALS,
  type CurrencyCode,
  type EfficiencyUnit,
} from '@pitsplit/shared';
import { z } from 'zod';
import type { Vehicle } from '@/lib/api/generated';
import { createParsedField } from '@/lib/forms/createParsedField';

/** The fields that the vehicle form and the calculator share. */
export interface FuelFields {
  efficiency: string;
  efficiencyUnit: EfficiencyUnit;
  price: string;
  currency: CurrencyCode;
}

/** The schemas of `FuelFields` except `price`, which only the calculator requires. */
export function createFuelFieldSchemas({ efficiencyUnit }: FuelFields) {
  return {
    efficiency: createParsedField((text) => parseEfficiency(text, efficiencyUnit)),
    efficiencyUnit: z.enum(EFFICIENCY_UNITS),
    currency: z.enum(CURRENCY_CODES),
  };
}

export function getEmptyFuelFields(regionCode: string | null, currency: CurrencyCode): FuelFields {
  const efficiencyUnit = getDefaultEfficiencyUnit('gasoline', regionCode);
  return { efficiency: '', efficiencyUnit, price: '', currency };
}

export function getRememberedPriceText(vehicle: Vehicle, currency: CurrencyCode): string {
  const remembered = findRememberedPrice(vehicle, currency);
  return remembered ? formatPlainPrice(remembered.price, currency, remembered.priceUnit) : '';
}

/** The vehicle's remembered prices: the one in `defaultCurrency`, then the others, newest first. */
export function listPrices(vehicle: Vehicle, defaultCurrency: CurrencyCode) {
  return listRememberedPrices(vehicle).sort(
    (a, b) => Number(b.currency === defaultCurrency) - Number(a.currency === defaultCurrency),
  );
}

export function getVehicleFuelFields(vehicle: Vehicle, defaultCurrency: CurrencyCode): FuelFields {
  const currency = listPrices(vehicle, defaultCurrency)[0]?.currency ?? defaultCurrency;
  return {
    efficiency: formatPlainNumber(vehicle.efficiency, RATE_DECIMALS),
    efficiencyUnit: vehicle.efficiencyUnit,
    price: getRememberedPriceText(vehicle, currency),
    currency,
  };
}
