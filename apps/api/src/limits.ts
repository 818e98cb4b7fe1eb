/** Limits that only the server enforces. Those that forms enforce too are in `@pitsplit/shared`. */
export const SERVER_LIMITS = {
  bodyBytes: 64 * 1024,
  requestTimeoutMs: 30_000,
  socketMessageBytes: 1024,
  socketAuthenticationTimeoutMs: 10_000,
  socketCloseTimeoutMs: 1000,
  socketsPerUser: 10,
  socketsPerInstance: 10_000,
  /** After SIGTERM, the time that requests have to finish. */
  drainTimeoutMs: 5000,
} as const;

export const DATABASE_LIMITS = {
  poolSize: 10,
  /** To open a connection, or to wait for one of the pool's. */
  connectionTimeoutMs: 5000,
  /** A connection without traffic for this long is dead. The times below must be shorter. */
  socketTimeoutMs: 7000,
  statementTimeoutMs: 6000,
  idleTimeoutMs: 5000,
  listenIntervalMs: 2000,
} as const;

/** For each instance. Further exports wait. */
export const EXPORT_LIMITS = {
  /** Exports that are reading the database, each on one connection of the pool. */
  snapshots: 2,
  /** Files in memory, from the start of the read to the end of the download. */
  openFiles: 8,
  /** Ends a download that makes no progress. Node can take two of these periods to detect it. */
  idleTimeoutMs: 10_000,
} as const;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export interface RateLimit {
  max: number;
  timeWindow: number;
}

/**
 * Request rates, before RATE_LIMIT_MULTIPLIER. Authenticated requests count per account, so phones
 * on one network do not share a counter; the others count per client address and public route.
 */
export const RATE_LIMITS = {
  default: { max: 1200, timeWindow: MINUTE_MS },
  accountCreation: { max: 120, timeWindow: HOUR_MS },
  geo: { max: 120, timeWindow: MINUTE_MS },
  export: { max: 10, timeWindow: MINUTE_MS },
} satisfies Record<string, RateLimit>;

/** Wrong invite and recovery codes, counted in the database and so across instances. */
export const WRONG_CODE_LIMITS = { perAccount: 10, perAddress: 50, windowMinutes: 15 } as const;

export function scaleRateLimit({ max, timeWindow }: RateLimit, multiplier: number): RateLimit {
  return { max: Math.ceil(max * multiplier), timeWindow };
}
