import { KM_PER_MILE, roundToDecimals, type EfficiencyUnit, type FuelType } from '@pitsplit/shared';

export const VEHICLE_SIZES = ['small', 'family', 'large', 'van'] as const;
export type VehicleSize = (typeof VEHICLE_SIZES)[number];

/** Rough figures for mixed driving, in litres or kWh per 100 km. */
const TYPICAL_CONSUMPTION: Record<FuelType, Record<VehicleSize, number>> = {
  gasoline: { small: 6, family: 7.5, large: 10, van: 12 },
  diesel: { small: 4.5, family: 6, large: 8, van: 9 },
  hybrid: { small: 4.5, family: 5, large: 6.5, van: 8 },
  electric: { small: 15, family: 18, large: 22, van: 27 },
};

const LITRES_PER_US_GALLON = 3.785411784;
const LITRES_PER_UK_GALLON = 4.54609;

/** An estimate in `unit`, which must be one of `fuelType`. */
export function getTypicalEfficiency(
  size: VehicleSize,
  fuelType: FuelType,
  unit: EfficiencyUnit,
): number {
  const consumption = TYPICAL_CONSUMPTION[fuelType][size];
  const milesPerUnit = 100 / consumption / KM_PER_MILE;
  switch (unit) {
    case 'L/100km':
    case 'kWh/100km':
      return consumption;
    case 'km/L':
      return roundToDecimals(100 / consumption, 1);
    case 'mi/kWh':
      return roundToDecimals(milesPerUnit, 1);
    case 'MPG':
      return Math.round(milesPerUnit * LITRES_PER_US_GALLON);
    case 'MPG_UK':
      return Math.round(milesPerUnit * LITRES_PER_UK_GALLON);
  }
}
