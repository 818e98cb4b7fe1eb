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

/** This is also the stored format of a draft: see `DRAFT_FORMAT_VERSION`. */
export const tripFormSchema = z.object({
  step: z.enum(STEPS),
  /** What the app removed from the form by itself. Each is explained on its step. */
  removals: z.array(z.enum(['vehicle', 'participant', 'amounts'])),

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
  /** The snapshot of the trip being edited. Null once the user picks a vehicle. */
  keptSnapshot: zVehicleSnapshot.nullable(),
  /** Null until a vehicle is picked, so that an unused form follows the profile. */
  currency: zCurrencyCode.nullable(),
  priceText: z.string(),
  /** The unit of `priceText`. */
  priceUnit: zPriceUnit.nullable(),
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
});

export type TripFormValues = z.infer<typeof tripFormSchema>;
export type Endpoint = z.infer<typeof endpointSchema>;
export type Removal = TripFormValues['removals'][number];
export type FormParticipant = TripFormValues['participants'][number];
export type FormExtraCost = TripFormValues['extraCosts'][number];

export const EMPTY_ENDPOINT: Endpoint = { label: '', coordinates: null };

export function addRemoval(values: TripFormValues, removal: Removal): TripFormValues {
  return { ...values, removals: [...new Set([...values.removals, removal])] };
}

export function clearRemoval(values: TripFormValues, removal: Removal): TripFormValues {
  return { ...values, removals: values.removals.filter((item) => item !== removal) };
}
