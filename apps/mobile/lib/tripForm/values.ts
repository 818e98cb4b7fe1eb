import { z } from 'zod';
import {
  zCurrencyCode,
  zDistanceUnit,
  zExtraCostKind,
  zPriceUnit,
  zVehicleSnapshot,
} from '@/lib/api/generated/zod.gen';

export const STEPS = ['route', 'vehicle', 'participants', 'review'] as const;
export type Step = (typeof STEPS)[number];

/** An end of the route. A label that was typed without a search result has no coordinates. */
export const endpointSchema = z.object({
  label: z.string(),
  coordinates: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

/** A price that the user typed, or that the edited trip has. A change of vehicle keeps it. */
const enteredPriceSchema = z.object({
  vehicleId: z.string().nullable(),
  currency: zCurrencyCode,
  priceUnit: zPriceUnit,
  text: z.string(),
  /** Null when it was not typed in this form. */
  typedAt: z.string().nullable(),
});

/** This is also the stored format of a draft: a change needs a migration in `DRAFT_FORMAT`. */
export const tripFormSchema = z.object({
  step: z.enum(STEPS),
  /** What the app removed from the form by itself. Each is explained on its step. */
  removals: z.array(z.enum(['distance', 'vehicle', 'participant', 'amounts'])),
  /** The users of the `participant` removal. */
  removedUserIds: z.array(z.string()),

  routeId: z.string().nullable(),
  origin: endpointSchema,
  destination: endpointSchema,
  /** The road from `origin` to `destination`, once it is known. */
  road: z.object({ distanceKm: z.number(), polyline: z.string().nullable() }).nullable(),
  isManualDistance: z.boolean(),
  distanceText: z.string(),
  /** The unit of `distanceText`. */
  distanceUnit: zDistanceUnit,
  /** The distance that `distanceText` was rounded from. Null once the user types. */
  exactDistanceKm: z.number().nullable(),
  isReturn: z.boolean(),

  vehicleId: z.string().nullable(),
  /** The snapshot of the trip being edited. Null while a vehicle of the garage is selected. */
  keptSnapshot: zVehicleSnapshot.nullable(),
  /** Null until a vehicle is picked, so that an unused form follows the profile. */
  currency: zCurrencyCode.nullable(),
  /** The price field: the matching item of `enteredPrices`, or else the remembered price. */
  priceText: z.string(),
  enteredPrices: z.array(enteredPriceSchema),
  receiptText: z.string(),

  participants: z.array(
    z.object({ userId: z.string(), isDriver: z.boolean(), isOneWay: z.boolean() }),
  ),
  /** Null means the drivers. */
  payerIds: z.array(z.string()).nullable(),
  extraCosts: z.array(
    z.object({ kind: zExtraCostKind, amountText: z.string(), payerId: z.string().nullable() }),
  ),

  /** Null means the time of confirming. */
  tripAt: z.string().nullable(),
  shouldSaveRoute: z.boolean(),
  routeName: z.string(),
  shouldSetUsualTrip: z.boolean(),
});

export type TripFormValues = z.infer<typeof tripFormSchema>;
export type Endpoint = z.infer<typeof endpointSchema>;
export type EnteredPrice = z.infer<typeof enteredPriceSchema>;
export type Removal = TripFormValues['removals'][number];
export type FormParticipant = TripFormValues['participants'][number];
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
