import { roundToDecimals } from './decimal';
import { DISTANCE_DECIMALS } from './limits';

export const KM_PER_MILE = 1.609344;

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const FUEL_TYPES = ['gasoline', 'diesel', 'electric', 'hybrid'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

export const PRICE_UNITS = ['per_L', 'per_gal', 'per_kWh'] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

export const EFFICIENCY_UNITS = [
  'L/100km',
  'MPG',
  'MPG_UK',
  'km/L',
  'kWh/100km',
  'mi/kWh',
] as const;
export type EfficiencyUnit = (typeof EFFICIENCY_UNITS)[number];

export interface EfficiencyRule {
  min: number;
  max: number;
  priceUnit: PriceUnit;
  label: string;
}

export const EFFICIENCY_RULES: Record<EfficiencyUnit, EfficiencyRule> = {
  'L/100km': { min: 0.1, max: 100, priceUnit: 'per_L', label: 'L/100km' },
  MPG: { min: 1, max: 200, priceUnit: 'per_gal', label: 'MPG' },
  MPG_UK: { min: 1, max: 200, priceUnit: 'per_L', label: 'UK MPG' },
  'km/L': { min: 1, max: 100, priceUnit: 'per_L', label: 'km/L' },
  'kWh/100km': { min: 0.1, max: 100, priceUnit: 'per_kWh', label: 'kWh/100km' },
  'mi/kWh': { min: 0.5, max: 20, priceUnit: 'per_kWh', label: 'mi/kWh' },
};

export function getPriceUnit(efficiencyUnit: EfficiencyUnit): PriceUnit {
  return EFFICIENCY_RULES[efficiencyUnit].priceUnit;
}

export function isElectricUnit(efficiencyUnit: EfficiencyUnit): boolean {
  return getPriceUnit(efficiencyUnit) === 'per_kWh';
}

/** Electric vehicles take the kWh units. Every other fuel type, hybrid included, takes liquid units. */
export function isUnitForFuelType(efficiencyUnit: EfficiencyUnit, fuelType: FuelType): boolean {
  return isElectricUnit(efficiencyUnit) === (fuelType === 'electric');
}

export function convertToKm(distance: number, unit: DistanceUnit): number {
  return roundToDecimals(unit === 'mi' ? distance * KM_PER_MILE : distance, DISTANCE_DECIMALS);
}

export function convertFromKm(distanceKm: number, unit: DistanceUnit): number {
  return unit === 'mi' ? distanceKm / KM_PER_MILE : distanceKm;
}

export function getTotalKm(oneWayKm: number, isReturn: boolean): number {
  return roundToDecimals(oneWayKm, DISTANCE_DECIMALS) * (isReturn ? 2 : 1);
}
