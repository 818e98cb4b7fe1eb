import {
  formatEfficiency,
  formatPrice,
  type CurrencyCode,
  type FuelType,
  type PriceUnit,
  type RememberedPrice,
} from '@pitsplit/shared';
import type { Vehicle } from '@/lib/api/generated';

export const FUEL_TYPE_LABELS: Record<FuelType, string> = {
  gasoline: 'Gasoline',
  diesel: 'Diesel',
  electric: 'Electric',
  hybrid: 'Hybrid',
};

export const PRICE_UNIT_LABELS: Record<PriceUnit, string> = {
  per_L: 'per litre',
  per_gal: 'per US gallon',
  per_kWh: 'per kWh',
};

/** Gasoline · 8 L/100km */
export function describeVehicle(
  vehicle: Pick<Vehicle, 'fuelType' | 'efficiency' | 'efficiencyUnit'>,
): string {
  const efficiency = formatEfficiency(vehicle.efficiency, vehicle.efficiencyUnit);
  return `${FUEL_TYPE_LABELS[vehicle.fuelType]} · ${efficiency}`;
}

/** $1.50 per litre. A currency other than `defaultCurrency` is shown by its code. */
export function describePrice(
  { price, currency, priceUnit }: Pick<RememberedPrice, 'price' | 'currency' | 'priceUnit'>,
  defaultCurrency: CurrencyCode,
): string {
  const showCode = currency !== defaultCurrency;
  return `${formatPrice(price, currency, { showCode })} ${PRICE_UNIT_LABELS[priceUnit]}`;
}
