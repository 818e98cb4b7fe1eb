export const HEARTBEAT_INTERVAL_MS = 25_000;

/** WebSocket close code for a refused or revoked session token. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

export const SERVER_EVENT_TYPES = [
  'ready',
  'heartbeat',
  'ledger.changed',
  'friend.added',
  'leaderboard.changed',
] as const;

export type ServerEventType = (typeof SERVER_EVENT_TYPES)[number];

/** What a `ledger.changed` event concerns. `ledger` covers trips, settlements, friends and guests. */
export const CHANGED_RESOURCES = ['ledger', 'vehicles', 'routes', 'profile'] as const;

export type ChangedResource = (typeof CHANGED_RESOURCES)[number];
