import {
  CURRENCY_CODES,
  DISTANCE_UNITS,
  EFFICIENCY_UNITS,
  ERROR_CODES,
  FUEL_TYPES,
  LIMITS,
  parseDisplayName,
  parseName,
  parseOptionalText,
  type ParseResult,
} from '@pitsplit/shared';
import { z } from 'zod';

/** The named schemas of the OpenAPI file. Every request body and reply is one of them. */
export const components = z.registry<{ id: string }>();

export function defineComponent<Schema extends z.ZodType>(id: string, schema: Schema): Schema {
  components.add<z.ZodType>(schema, { id });
  return schema;
}

export const USER_KINDS = ['account', 'guest', 'deleted'] as const;

export const userKindSchema = defineComponent('UserKind', z.enum(USER_KINDS));
export const currencySchema = defineComponent('CurrencyCode', z.enum(CURRENCY_CODES));
export const distanceUnitSchema = defineComponent('DistanceUnit', z.enum(DISTANCE_UNITS));
export const fuelTypeSchema = defineComponent('FuelType', z.enum(FUEL_TYPES));
export const efficiencyUnitSchema = defineComponent('EfficiencyUnit', z.enum(EFFICIENCY_UNITS));

export const apiErrorSchema = defineComponent(
  'ApiError',
  z.object({ code: defineComponent('ErrorCode', z.enum(ERROR_CODES)), message: z.string() }),
);

export const userSummarySchema = defineComponent(
  'UserSummary',
  z.object({ id: z.string(), displayName: z.string() }),
);

export const knownUserSchema = defineComponent(
  'KnownUser',
  z.object({ ...userSummarySchema.shape, kind: userKindSchema }),
);

/** A whole number in a reply. `z.int()` would put its bounds in the OpenAPI file. */
export const integerSchema = z.number();

/** Lower-cased, because remainders are allocated in the string order of user ids. */
export const idSchema = z.guid().toLowerCase();

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** PostgreSQL has no year 0, and an offset can move an instant into the neighbouring year. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  .refine((instant) => instant >= '1900' && instant < '9999', 'Expected a year from 1900 to 9998');

/** A string that one of the shared parsers accepts, replaced by the parser's result. */
export function createParsedSchema(parse: (text: string) => ParseResult<string>) {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if (result.ok) return result.value;
    context.addIssue(result.message);
    return z.NEVER;
  });
}

export function createTextSchema(maxLength: number) {
  return createParsedSchema((text) => parseOptionalText(text, maxLength)).meta({ maxLength });
}

export function createNameSchema(maxLength: number) {
  return createParsedSchema((text) => parseName(text, maxLength)).meta({ minLength: 1, maxLength });
}

/** A check for `superRefine`, from one of the shared rules that return a message or null. */
export function checkRule<Value>(validate: (value: Value) => string | null) {
  return (value: Value, context: z.RefinementCtx) => {
    const message = context.issues.length === 0 ? validate(value) : null;
    if (message !== null) context.addIssue(message);
  };
}

export const displayNameSchema = createParsedSchema(parseDisplayName).meta({
  minLength: 1,
  maxLength: LIMITS.displayNameLength,
});

export const idParamsSchema = z.object({ id: idSchema });
export const userIdParamsSchema = z.object({ userId: idSchema });

/** Loose, because the validated value replaces `request.headers`. */
export const writeHeadersSchema = z.looseObject({ 'idempotency-key': idSchema.optional() });

export const NO_CONTENT = { 204: z.null().describe('No content') };

export type UserKind = z.output<typeof userKindSchema>;
export type KnownUser = z.output<typeof knownUserSchema>;
export type UserSummary = z.output<typeof userSummarySchema>;
