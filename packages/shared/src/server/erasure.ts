import type { Stop } from '../stops';

export const DELETED_USER_NAME = 'RETIRED PLAYER';

export const ERASED_COORDINATES = {
  originLat: null,
  originLng: null,
  destLat: null,
  destLng: null,
  polyline: null,
};

/** A trip as a user sees it whom an edit has removed from it. */
export function eraseCoordinates<Trip extends { stops: Stop[] }>(trip: Trip): Trip {
  const stops = trip.stops.map(({ label }) => ({ label, lat: null, lng: null }));
  return { ...trip, ...ERASED_COORDINATES, stops };
}

/** Replaces the addresses, coordinates and note of the trips that a deleted account created. */
export const ERASED_PATH = {
  originLabel: '',
  destLabel: '',
  ...ERASED_COORDINATES,
  stops: [] as Stop[],
  legDistancesKm: null,
  note: null,
};
