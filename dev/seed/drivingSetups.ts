import { randomUUID } from 'node:crypto';
import * as api from '@/lib/api/generated';
import { getErrorCode } from '@/lib/api/apiError';
import type { User } from '../resilience/users';
import type { DemoRoute, DemoVehicle } from './demoData';

const GEO_ERROR_CODES = ['geo_unavailable', 'geo_upstream_error', 'no_route'];

/** A driver with one of their vehicles and one of their saved routes. */
export interface DrivingSetup {
  driver: User;
  vehicle: DemoVehicle & { id: string };
  route: api.SavedRoute;
}

export async function addVehicle({ client }: User, demoVehicle: DemoVehicle) {
  const vehicle = { id: randomUUID(), ...demoVehicle };
  await api.createVehicle({ client, body: vehicle });
  return vehicle;
}

/** Null when the map lacks either location. */
async function findRoadPath({ client }: User, { origin, destination }: DemoRoute) {
  const findLocation = async (q: string) =>
    (await api.searchLocations({ client, query: { q } })).data[0];
  const from = await findLocation(origin);
  const to = await findLocation(destination);
  if (!from || !to) return null;

  const query = { from: `${from.lat},${from.lng}`, to: `${to.lat},${to.lng}` };
  const { data: road } = await api.findRoute({ client, query });
  return { ...road, originLat: from.lat, originLng: from.lng, destLat: to.lat, destLng: to.lng };
}

/** Saves the road's distance and polyline, or the manual distance when the API finds no road. */
export async function addRoute(user: User, route: DemoRoute): Promise<api.SavedRoute> {
  const roadPath = await findRoadPath(user, route).catch((error: unknown) => {
    if (GEO_ERROR_CODES.some((code) => code === getErrorCode(error))) return null;
    throw error;
  });
  const body = {
    id: randomUUID(),
    name: route.name,
    originLabel: route.origin,
    destLabel: route.destination,
    distanceKm: route.manualDistanceKm,
    ...roadPath,
  };
  return (await api.createRoute({ client: user.client, body })).data;
}
