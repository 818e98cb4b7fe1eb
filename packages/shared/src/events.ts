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
