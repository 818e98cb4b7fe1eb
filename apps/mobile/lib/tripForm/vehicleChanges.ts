import { formatPlainPrice, type CurrencyCode } from '@pitsplit/shared';
import type { Vehicle } from '@/lib/api/generated';
import { findVehicle, getCurrency, type TripFormContext } from './context';
import { addRemoval, clearRemoval, type TripFormValues } from './values';

/** The vehicle's last price, or no text if that price was in another currency. */
export function getLastPriceText(vehicle: Vehicle | undefined, currency: CurrencyCode): string {
  return vehicle?.lastPrice != null && vehicle.lastPriceCurrency === currency
    ? formatPlainPrice(vehicle.lastPrice, currency)
    : '';
}

export function selectVehicle(
  values: TripFormValues,
  vehicle: Vehicle,
  context: TripFormContext,
): TripFormValues {
  const currency = getCurrency(values, context);
  const isPriceKept = vehicle.id === values.vehicleId && vehicle.priceUnit === values.priceUnit;
  return {
    ...clearRemoval(values, 'vehicle'),
    vehicleId: vehicle.id,
    keptSnapshot: null,
    currency,
    priceText: isPriceKept ? values.priceText : getLastPriceText(vehicle, currency),
    priceUnit: vehicle.priceUnit,
  };
}

/** Picks the only vehicle, or else the most recently used one, for a form that has none. */
export function selectDefaultVehicle(
  values: TripFormValues,
  context: TripFormContext,
): TripFormValues {
  if (values.vehicleId ?? values.keptSnapshot ?? values.removals.includes('vehicle')) return values;
  const [vehicle] = context.vehicles
    .filter(({ lastUsedAt }) => lastUsedAt !== null || context.vehicles.length === 1)
    .sort((a, b) => Date.parse(b.lastUsedAt ?? '') - Date.parse(a.lastUsedAt ?? ''));
  return vehicle ? selectVehicle(values, vehicle, context) : values;
}

/** Clears every amount, because there is no exchange rate to convert it with. */
export function changeCurrency(
  values: TripFormValues,
  currency: CurrencyCode,
  context: TripFormContext,
): TripFormValues {
  if (currency === getCurrency(values, context)) return values;
  const vehicle = findVehicle(values, context);
  const next = {
    ...values,
    currency,
    priceText: vehicle?.priceUnit === values.priceUnit ? getLastPriceText(vehicle, currency) : '',
    receiptText: '',
    extraCosts: values.extraCosts.map((cost) => ({ ...cost, amountText: '' })),
  };
  const hadAmounts = Boolean(values.priceText || values.receiptText || values.extraCosts.length);
  return hadAmounts ? addRemoval(next, 'amounts') : next;
}
