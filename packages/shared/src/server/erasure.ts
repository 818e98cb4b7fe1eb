export const DELETED_USER_NAME = 'RETIRED PLAYER';

/** Replaces the coordinates of a trip for a user whom an edit has removed from it. */
export const ERASED_COORDINATES = {
  originLat: null,
  originLng: null,
  destLat: null,
  destLng: null,
  polyline: null,
};

/** Replaces the addresses and coordinates of the trips that a deleted account created. */
export const ERASED_PATH = { originLabel: '', destLabel: '', ...ERASED_COORDINATES };
