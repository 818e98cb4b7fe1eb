// What remains of a deleted account in other users' histories.

export const DELETED_USER_NAME = 'RETIRED PLAYER';

/** Replaces the addresses and coordinates of the trips that the account created. */
export const ERASED_PATH = {
  originLabel: '',
  destLabel: '',
  originLat: null,
  originLng: null,
  destLat: null,
  destLng: null,
  polyline: null,
};
