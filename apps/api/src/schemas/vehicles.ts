import {
  validateVehicle,
  LIMITS,
  parseStoredName,
  PRICE_RECORD_LIMIT,
  PRICE_UNITS,
} from '@pitsplit/shared';
import { z } from 'zod';
import {
  checkRule,
  createNameSchema,
  createParsedSchema,
  currencySchema,
  defineComponent,
  efficiencyUnitSchema,
  fuelTypeSchema,
  idSchema,
  instantSchema,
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
  nickname: createParsedSchema((text) => parseStoredName(text, LIMITS.nicknameLength)).meta({
    minLength: 1,
    maxLength: LIMITS.nicknameLength,
  }),
});

export const vehicleInputSchema = defineComponent(
  'VehicleInput',
  z
    .object({
      id: idSchema,
      ...vehicleSnapshotSchema.shape,
      nickname: createNameSchema(LIMITS.nicknameLength),
      lastPrice: z.number().nullable().default(null),
      lastPriceCurrency: currencySchema.nullable().default(null),
      priceTypedAt: instantSchema
        .nullable()
        .optional()
        .describe('When the user typed or cleared lastPrice. Null leaves the prices unchanged'),
    })
    .superRefine(checkRule(validateVehicle)),
);

const priceUnitSchema = defineComponent('PriceUnit', z.enum(PRICE_UNITS));

const priceRecordSchema = defineComponent(
  'PriceRecord',
  z.object({
    price: z.number().nullable().describe('Null when the user cleared the price'),
    currency: currencySchema,
    priceUnit: priceUnitSchema,
    typedAt: z.string(),
    effectiveAt: z.string(),
    tripId: z.string().nullable(),
  }),
);

export const vehicleSchema = defineComponent(
  'Vehicle',
  z.object({
    id: z.string(),
    ...vehicleSnapshotSchema.shape,
    priceUnit: priceUnitSchema,
    prices: z
      .array(priceRecordSchema)
      .describe(`The newest ${PRICE_RECORD_LIMIT} of each currency and price unit, oldest first`),
    lastPrice: z.number().nullable().describe('The newest remembered price, in any currency'),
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
