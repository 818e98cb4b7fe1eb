import {
  acceptValue,
  FUEL_TYPES,
  getPriceUnit,
  LIMITS,
  parseName,
  parsePrice,
  type CurrencyCode,
  type FuelType,
} from '@pitsplit/shared';
import { z } from 'zod';
import type { Vehicle } from '@/lib/api/generated';
import { createParsedField } from '@/lib/forms/createParsedField';
import type { VehicleDraft } from '@/lib/sync/resources/vehicles';
import {
  createFuelFieldSchemas,
  getEmptyFuelFields,
  getVehicleFuelFields,
  type FuelFields,
} from './fuelFields';

export interface VehicleFormValues extends FuelFields {
  nickname: string;
  fuelType: FuelType;
}

export function getVehicleFormDefaults(
  vehicle: Vehicle | undefined,
  regionCode: string | null,
  currency: CurrencyCode,
): VehicleFormValues {
  if (!vehicle) {
    return { nickname: '', fuelType: 'gasoline', ...getEmptyFuelFields(regionCode, currency) };
  }
  const { nickname, fuelType } = vehicle;
  return { nickname, fuelType, ...getVehicleFuelFields(vehicle, currency) };
}

/** The valid ranges depend on the unit and the currency in `values`. */
export function createVehicleSchema(values: VehicleFormValues) {
  return z
    .object({
      nickname: createParsedField((text) => parseName(text, LIMITS.nicknameLength)),
      fuelType: z.enum(FUEL_TYPES),
      ...createFuelFieldSchemas(values),
      price: createParsedField<number | null>((text) =>
        text.trim() === ''
          ? acceptValue(null)
          : parsePrice(text, values.currency, getPriceUnit(values.efficiencyUnit)),
      ),
    })
    .transform(({ price, currency, ...fields }): VehicleDraft => ({
      ...fields,
      lastPrice: price,
      lastPriceCurrency: currency,
    }));
}
