import {
  CURRENCY_CODES,
  EFFICIENCY_UNITS,
  formatPlainPrice,
  getDefaultEfficiencyUnit,
  parseEfficiency,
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

export function getVehicleFuelFields(vehicle: Vehicle, defaultCurrency: CurrencyCode): FuelFields {
  const currency = vehicle.lastPriceCurrency ?? defaultCurrency;
  return {
    efficiency: String(vehicle.efficiency),
    efficiencyUnit: vehicle.efficiencyUnit,
    price: vehicle.lastPrice === null ? '' : formatPlainPrice(vehicle.lastPrice, currency),
    currency,
  };
}
