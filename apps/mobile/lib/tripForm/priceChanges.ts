import { findRememberedPrice, formatPlainPrice, getPriceUnit } from '@pitsplit/shared';
import { findSnapshot, findVehicle, getCurrency, type TripFormContext } from './context';
import type { EnteredPrice, TripFormValues } from './values';

/** What a price typed now would apply to. Undefined while the form has no vehicle. */
function getPriceKey(values: TripFormValues, context: TripFormContext) {
  const snapshot = findSnapshot(values, context);
  if (!snapshot) return undefined;
  const priceUnit = getPriceUnit(snapshot.efficiencyUnit);
  return { vehicleId: values.vehicleId, currency: getCurrency(values, context), priceUnit };
}

export function findEnteredPrice(
  values: TripFormValues,
  context: TripFormContext,
): EnteredPrice | undefined {
  const key = getPriceKey(values, context);
  return values.enteredPrices.find(
    ({ vehicleId, currency, priceUnit }) =>
      vehicleId === key?.vehicleId && currency === key.currency && priceUnit === key.priceUnit,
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
    ? formatPlainPrice(prefilled.price, prefilled.currency)
    : (findEnteredPrice(values, context)?.text ?? '');
  return priceText === values.priceText ? values : { ...values, priceText };
}

/** Records `priceText` as the entered price of the form's vehicle and currency. */
export function markPriceTyped(
  values: TripFormValues,
  context: TripFormContext,
  typedAt: string,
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
