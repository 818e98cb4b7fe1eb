import type { VehicleInput } from '@/lib/api/generated';

export type DemoVehicle = Omit<VehicleInput, 'id' | 'lastPriceCurrency'> & { lastPrice: number };

export const VEHICLES = {
  gasoline: {
    nickname: 'Red Baron',
    fuelType: 'gasoline',
    efficiency: 7.8,
    efficiencyUnit: 'L/100km',
    lastPrice: 1.52,
  },
  electric: {
    nickname: 'Volt Runner',
    fuelType: 'electric',
    efficiency: 16.5,
    efficiencyUnit: 'kWh/100km',
    lastPrice: 0.32,
  },
  diesel: {
    nickname: 'Big Van',
    fuelType: 'diesel',
    efficiency: 26,
    efficiencyUnit: 'MPG',
    lastPrice: 4.19,
  },
  hybrid: {
    nickname: 'Night Glider',
    fuelType: 'hybrid',
    efficiency: 21.5,
    efficiencyUnit: 'km/L',
    lastPrice: 1.49,
  },
} satisfies Record<string, DemoVehicle>;

export interface DemoRoute {
  name: string;
  origin: string;
  destination: string;
  /** Used when the API cannot find the road. */
  manualDistanceKm: number;
}

/** The locations are those of the geo server's default map. */
export const ROUTES = {
  commute: {
    name: 'Campus run',
    origin: 'Maple Harbor',
    destination: 'Northgate Campus',
    manualDistanceKm: 29.5,
  },
  practice: {
    name: 'Band practice',
    origin: 'Maple Harbor',
    destination: 'Juniper Falls',
    manualDistanceKm: 20.8,
  },
  lake: {
    name: 'Lake day',
    origin: 'Maple Harbor',
    destination: 'Silver Lake',
    manualDistanceKm: 81.7,
  },
  hike: {
    name: 'Ridge hike',
    origin: 'Cedar Hollow',
    destination: 'Amber Ridge',
    manualDistanceKm: 76.5,
  },
  airport: {
    name: 'Airport',
    origin: 'Maple Harbor',
    destination: 'Maple Harbor Airport',
    manualDistanceKm: 8.8,
  },
  coast: {
    name: 'Road trip',
    origin: 'Maple Harbor',
    destination: 'Sunset Point',
    manualDistanceKm: 288,
  },
} satisfies Record<string, DemoRoute>;
