import { addTrip, type TestUser } from './users';

interface Route {
  distanceKm: number;
  polyline: string;
}

/** The road from Maple Harbor to Starling Heights, from the routing engine. */
export function findSampleRoute(user: TestUser) {
  return user.callApi<Route>('GET', '/geo/route?from=45,-30&to=45.171,-28.879');
}

export function addRoutedTrip(
  driver: TestUser,
  riders: { id: string }[],
  { distanceKm, polyline }: Route,
  overrides: object = {},
) {
  const path = { originLabel: 'Maple Harbor', destLabel: 'Starling Heights', polyline };
  return addTrip(driver, riders, { ...path, oneWayKm: distanceKm, ...overrides });
}
