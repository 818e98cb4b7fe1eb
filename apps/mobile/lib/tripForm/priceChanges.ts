import {
  findRememberedPrice,
  formatPlainPrice,
  getPriceUnit,
  isPriceJump,
  type CurrencyCode,
} from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import {
  findGroupDefaults,
  findSnapshot,
  findVehicle,
  getCurrency,
  type TripFormContext,
} from './context';
import type { EnteredPrice, TripFormValues } from './values';

/** What a price typed now would apply to. Undefined while the form has no vehicle. */
function getPriceKey(values: TripFormValues, context: TripFormContext) {
  const snapshot = findSnapshot(values, context);
  if (!snapshot) return undefined;
  const priceUnit = getPriceUnit(snapshot.efficiencyUnit);
  const { vehicleId, vehicleOwnerId } = values;
  const snapshotKey = vehicleId ? null : `${vehicleOwnerId ?? ''}/${snapshot.nickname}`;
  return { vehicleId, snapshotKey, currency: getCurrency(values, context), priceUnit };
}

export function findEnteredPrice(
  values: TripFormValues,
  context: TripFormContext,
): EnteredPrice | undefined {
  const key = getPriceKey(values, context);
  return values.enteredPrices.find(
    ({ vehicleId, snapshotKey, currency, priceUnit }) =>
      vehicleId === key?.vehicleId &&
      snapshotKey === key.snapshotKey &&
      currency === key.currency &&
      priceUnit === key.priceUnit,
  );
}

/** The vehicle's remembered price, while the form has no entered price to use instead. */
export function findPrefilledPrice(values: TripFormValues, context: TripFormContext) {
  const vehicle = findVehicle(values, context);
  if (!vehicle || findEnteredPrice(values, context)) return undefined;
  const { efficiencyUnit } = values.keptSnapshot ?? vehicle;
  return findRememberedPrice({ ...vehicle, efficiencyUnit }, getCurrency(values, context));
}

/** Sets `priceText` to the entered price, or else to the remembered one. */
export function fillPriceText(values: TripFormValues, context: TripFormContext): TripFormValues {
  const prefilled = findPrefilledPrice(values, context);
  const priceText = prefilled
    ? formatPlainPrice(prefilled.price, prefilled.currency, prefilled.priceUnit)
    : (findEnteredPrice(values, context)?.text ?? '');
  return priceText === values.priceText ? values : { ...values, priceText };
}

/** Records the price of an earlier trip for the form's vehicle, unless one is entered already. */
export function addEarlierPrice(
  values: TripFormValues,
  { price, currency }: { price: number | null; currency: CurrencyCode },
  context: TripFormContext,
): TripFormValues {
  const key = getPriceKey({ ...values, currency }, context);
  if (!key || price === null || findEnteredPrice({ ...values, currency }, context)) return values;
  const text = formatPlainPrice(price, currency, key.priceUnit);
  const enteredPrices = [...values.enteredPrices, { ...key, text, typedAt: null }];
  return fillPriceText({ ...values, enteredPrices }, context);
}

/** Records `priceText` as the entered price of the form's vehicle and currency. */
export function markPriceTyped(
  values: TripFormValues,
  context: TripFormContext,
  typedAt: string | null,
): TripFormValues {
  const key = getPriceKey(values, context);
  if (!key) return values;
  const replacedPrice = findEnteredPrice(values, context);
  const otherPrices = values.enteredPrices.filter((price) => price !== replacedPrice);
  return {
    ...values,
    enteredPrices: [...otherPrices, { ...key, text: values.priceText, typedAt }],
  };
}

/** The last price of the form's vehicle: the one that it remembers, or else its last in the group. */
function findLastPrice(values: TripFormValues, trip: Trip, context: TripFormContext) {
  const remembered = findPrefilledPrice({ ...values, enteredPrices: [] }, context);
  const driven = findGroupDefaults(values, context)
    ?.drivers.filter(
      ({ vehicleOwnerId, vehicleSnapshot, currency }) =>
        vehicleOwnerId === trip.vehicleOwnerId &&
        vehicleSnapshot.nickname === trip.vehicleSnapshot.nickname &&
        currency === trip.currency,
    )
    .sort((a, b) => Date.parse(b.tripAt) - Date.parse(a.tripAt))[0];
  return (remembered ?? driven)?.price ?? null;
}

/** Set when the price that the user typed for `trip` is far from its vehicle's last. */
export function findPriceJump(values: TripFormValues, trip: Trip, context: TripFormContext) {
  const { price, currency, vehicleSnapshot } = trip;
  const lastPrice = findLastPrice(values, trip, context);
  const isTyped = Boolean(findEnteredPrice(values, context)?.typedAt);
  if (!isTyped || price === null || lastPrice === null || !isPriceJump(price, lastPrice))
    return undefined;
  return { price, lastPrice, currency, priceUnit: getPriceUnit(vehicleSnapshot.efficiencyUnit) };
}
