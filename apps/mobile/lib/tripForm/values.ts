import { z } from 'zod';
import {
  zCurrencyCode,
  zDistanceUnit,
  zExtraCostKind,
  zPriceUnit,
  zVehicleSnapshot,
} from '@/lib/api/generated/zod.gen';
import { conversionValuesSchema, EMPTY_CONVERSION } from '@/lib/conversion/conversion';

export const STEPS = ['route', 'vehicle', 'participants', 'review'] as const;
export type Step = (typeof STEPS)[number];

/** An end of the route, or a stop. A label that was typed without a search result has no coordinates. */
export const endpointSchema = z.object({
  label: z.string(),
  coordinates: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

/** A price that the user typed, or that the edited trip has. A change of vehicle keeps it. */
const enteredPriceSchema = z.object({
  vehicleId: z.string().nullable(),
  /** Identifies a vehicle that has no `vehicleId`, such as another member's. */
  snapshotKey: z.string().nullable().default(null),
  currency: zCurrencyCode,
  priceUnit: zPriceUnit,
  text: z.string(),
  /** Null when it was not typed in this form. */
  typedAt: z.string().nullable(),
});

/** The part of the trip that a rider was on. Index 0 is the origin, and the last the destination. */
const partialRideSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('span'), fromIndex: z.number(), toIndex: z.number() }),
  /** `exactKm` is the distance that `text` was rounded from. Null once the user types. */
  z.object({ kind: z.literal('distance'), text: z.string(), exactKm: z.number().nullable() }),
]);

const participantSchema = z.object({
  userId: z.string(),
  isDriver: z.boolean(),
  isOneWay: z.boolean(),
  partialRide: partialRideSchema.nullable().default(null),
  shareCount: z.number().default(1),
});

/**
 * This is also the stored format of a draft: a new field needs a default, and any other change a
 * migration in `DRAFT_FORMAT`.
 */
export const tripFormSchema = z.object({
  step: z.enum(STEPS),
  /** When true, each step leads to Review instead of the step after it. */
  returnsToReview: z.boolean().default(false),
  /** What the app removed from the form by itself. Each is explained on its step. */
  removals: z.array(z.enum(['distance', 'vehicle', 'participant', 'amounts', 'span', 'group'])),
  /** The users of the `participant` removal. */
  removedUserIds: z.array(z.string()),

  groupId: z.string().nullable().default(null),
  /** True from the choice of a group until its recent trips have loaded. */
  awaitsUsualParticipants: z.boolean().default(false),

  routeId: z.string().nullable(),
  origin: endpointSchema,
  destination: endpointSchema,
  stops: z.array(endpointSchema).default([]),
  /** The road from `origin` through `stops` to `destination`, once it is known. */
  road: z
    .object({
      distanceKm: z.number(),
      polyline: z.string().nullable(),
      legDistancesKm: z.array(z.number()).nullable().default(null),
    })
    .nullable(),
  isManualDistance: z.boolean(),
  distanceText: z.string(),
  /** The unit of `distanceText`. */
  distanceUnit: zDistanceUnit,
  /** The distance that `distanceText` was rounded from. Null once the user types. */
  exactDistanceKm: z.number().nullable(),
  isReturn: z.boolean(),

  vehicleId: z.string().nullable(),
  /** The vehicle of the edited trip or of another user. Null while one of the garage is selected. */
  keptSnapshot: zVehicleSnapshot.nullable(),
  /** Null means the user's own. */
  vehicleOwnerId: z.string().nullable().default(null),
  /** Null until a vehicle is picked, so that an unused form follows the profile. */
  currency: zCurrencyCode.nullable(),
  /** The price field: the matching item of `enteredPrices`, or else the remembered price. */
  priceText: z.string(),
  enteredPrices: z.array(enteredPriceSchema),
  receiptText: z.string(),
  conversion: conversionValuesSchema.default(EMPTY_CONVERSION),

  participants: z.array(participantSchema),
  /** The name typed for the user's first guest, until that guest is created. */
  guestName: z.string().default(''),
  /** Null means the drivers. */
  payerIds: z.array(z.string()).nullable(),
  extraCosts: z.array(
    z.object({ kind: zExtraCostKind, amountText: z.string(), payerId: z.string().nullable() }),
  ),

  /** Null means the time of confirming. */
  tripAt: z.string().nullable(),
  note: z.string().default(''),
  shouldSaveRoute: z.boolean(),
  routeName: z.string(),
  shouldSetUsualTrip: z.boolean(),
});

export type TripFormValues = z.infer<typeof tripFormSchema>;
export type Endpoint = z.infer<typeof endpointSchema>;
export type EnteredPrice = z.infer<typeof enteredPriceSchema>;
export type Removal = TripFormValues['removals'][number];
export type FormParticipant = z.infer<typeof participantSchema>;
export type PartialRide = z.infer<typeof partialRideSchema>;
export type FormExtraCost = TripFormValues['extraCosts'][number];

export const EMPTY_ENDPOINT: Endpoint = { label: '', coordinates: null };

export function addRemoval(values: TripFormValues, removal: Removal): TripFormValues {
  return { ...values, removals: [...new Set([...values.removals, removal])] };
}

export function clearRemoval(values: TripFormValues, removal: Removal): TripFormValues {
  const removals = values.removals.filter((item) => item !== removal);
  const removedUserIds = removal === 'participant' ? [] : values.removedUserIds;
  return { ...values, removals, removedUserIds };
}
