/** Limits that the forms and the API both enforce. Text lengths are in visible characters. */
export const LIMITS = {
  displayNameLength: 16,
  nicknameLength: 24,
  routeNameLength: 40,
  groupNameLength: 32,
  expenseTitleLength: 60,
  noteLength: 200,
  paymentDetailsLength: 200,
  locationLabelLength: 200,
  searchQueryLength: 100,
  polylineLength: 4000,
  minParticipants: 2,
  maxParticipants: 20,
  extraCosts: 10,
  stops: 8,
  maxShareCount: 5,
  groups: 50,
  groupMembers: 30,
  blockedUsers: 500,
  /** The trips that an expense can name as the basis of a split by distance. */
  expenseTripIds: 200,
  friends: 200,
  guests: 100,
  vehicles: 50,
  savedRoutes: 100,
  minDistanceKm: 0.1,
  maxDistanceKm: 5000,
  earliestTripYear: 2000,
  /** How far `tripAt` may be ahead of the clock that checks it. */
  maxTripFutureHours: 48,
  settlementVoidDays: 30,
  ledgerWriteIds: 50,
  pageSize: 100,
} as const;

/** Decimal places of efficiencies. */
export const RATE_DECIMALS = 3;

/** Decimal places of stored distances. */
export const DISTANCE_DECIMALS = 6;
