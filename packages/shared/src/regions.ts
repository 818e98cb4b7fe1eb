import type { CurrencyCode } from './currencies';
import { REGION_DATA } from './regionData.gen';
import {
  EFFICIENCY_UNITS,
  isUnitForFuelType,
  type DistanceUnit,
  type EfficiencyUnit,
  type FuelType,
} from './units';

const UK_REGIONS = ['GB', 'GG', 'IM', 'JE'];
const US_REGIONS = ['US', 'PR', 'GU', 'VI', 'AS', 'MP'];
const KM_PER_LITRE_REGIONS = 'BR CL DK ID IN JP KE KR MX MY PH PK TH TW'.split(' ');

export interface RegionDefaults {
  currency: CurrencyCode;
  distanceUnit: DistanceUnit;
}

interface Region {
  name: string;
  currency: CurrencyCode;
  /** The national languages, most spoken first. */
  languages: readonly string[];
}

const REGIONS: Record<string, Region> = REGION_DATA;

export function findRegion(regionCode: string | null): Region | undefined {
  return regionCode === null ? undefined : REGIONS[regionCode];
}

/** The English names of the regions whose default is `currency`. */
export function listRegionNames(currency: CurrencyCode): string[] {
  return Object.values(REGIONS)
    .filter((region) => region.currency === currency)
    .map(({ name }) => name);
}

/** The first profile settings for a phone in `regionCode` (ISO 3166 alpha-2, or null if unknown). */
export function getRegionDefaults(regionCode: string | null): RegionDefaults {
  const region = regionCode ?? '';
  return {
    currency: findRegion(regionCode)?.currency ?? 'USD',
    distanceUnit: [...UK_REGIONS, ...US_REGIONS].includes(region) ? 'mi' : 'km',
  };
}

export function getDefaultEfficiencyUnit(
  fuelType: FuelType,
  regionCode: string | null,
): EfficiencyUnit {
  const region = regionCode ?? '';
  if (fuelType === 'electric') return UK_REGIONS.includes(region) ? 'mi/kWh' : 'kWh/100km';
  if (UK_REGIONS.includes(region)) return 'MPG_UK';
  if (US_REGIONS.includes(region)) return 'MPG';
  return KM_PER_LITRE_REGIONS.includes(region) ? 'km/L' : 'L/100km';
}

/** Every unit that `fuelType` accepts, with the region's usual unit first. */
export function listEfficiencyUnits(
  fuelType: FuelType,
  regionCode: string | null,
): EfficiencyUnit[] {
  const defaultUnit = getDefaultEfficiencyUnit(fuelType, regionCode);
  const otherUnits = EFFICIENCY_UNITS.filter(
    (unit) => unit !== defaultUnit && isUnitForFuelType(unit, fuelType),
  );
  return [defaultUnit, ...otherUnits];
}
