import { validateVehicle, LIMITS, PRICE_UNITS } from '@pitsplit/shared';
import { z } from 'zod';
import {
  checkRule,
  createNameSchema,
  currencySchema,
  defineComponent,
  efficiencyUnitSchema,
  fuelTypeSchema,
  idSchema,
} from './common';

export const vehicleSnapshotSchema = defineComponent(
  'VehicleSnapshot',
  z.object({
    nickname: z.string(),
    fuelType: fuelTypeSchema,
    efficiency: z.number(),
    efficiencyUnit: efficiencyUnitSchema,
  }),
);

export const vehicleSnapshotInputSchema = vehicleSnapshotSchema.extend({
  nickname: createNameSchema(LIMITS.nicknameLength),
});

export const vehicleInputSchema = defineComponent(
  'VehicleInput',
  z
    .object({
      id: idSchema,
      ...vehicleSnapshotInputSchema.shape,
      lastPrice: z.number().nullable().default(null),
      lastPriceCurrency: currencySchema.nullable().default(null),
    })
    .superRefine(checkRule(validateVehicle)),
);

export const vehicleSchema = defineComponent(
  'Vehicle',
  z.object({
    id: z.string(),
    ...vehicleSnapshotSchema.shape,
    priceUnit: defineComponent('PriceUnit', z.enum(PRICE_UNITS)),
    lastPrice: z.number().nullable(),
    lastPriceCurrency: currencySchema.nullable(),
    lastUsedAt: z.string().nullable(),
  }),
);

export const vehicleListSchema = defineComponent(
  'VehicleList',
  z.object({ vehicles: z.array(vehicleSchema) }),
);

export type VehicleSnapshot = z.output<typeof vehicleSnapshotSchema>;
export type VehicleInput = z.output<typeof vehicleInputSchema>;
export type Vehicle = z.output<typeof vehicleSchema>;
