import { calculateDebts, type Debt } from './debts';
import { reassignDebts } from './entryAmounts';
import { LIMITS } from './limits';
import { getParticipantKm, sortByUserId, type ExtraCost } from './split';

// A claim renames and merges rows but never splits again, so no third party's amount is rounded anew.

/** Maps the id of each claimed guest to the id of its claimant. */
export type ClaimantIds = ReadonlyMap<string, string>;

interface ClaimableParticipant {
  userId: string;
  isDriver: boolean;
  isOneWay: boolean;
  riddenKm: number | null;
  shareCount: number;
  shareCents: number;
  paidCents: number;
  convertedShareCents: number | null;
  convertedPaidCents: number | null;
}

interface ClaimableTrip {
  creatorId: string;
  groupId: string | null;
  vehicleOwnerId: string | null;
  oneWayKm: number;
  totalKm: number;
  payerIds: string[] | null;
  extraCosts: ExtraCost[];
  participants: ClaimableParticipant[];
  declinedUserIds: string[];
  debts: Debt[] | null;
}

interface ClaimableShare {
  userId: string;
  weight: number;
  shareCents: number;
  convertedShareCents: number | null;
}

interface ClaimableExpense {
  creatorId: string;
  payerId: string;
  splitMode: string;
  shares: ClaimableShare[];
  declinedUserIds: string[];
}

/** The amounts of `fromId` pass to `toId`. */
interface Transfer {
  fromId: string;
  toId: string;
}

const mapUserId = (userId: string, { fromId, toId }: Transfer) =>
  userId === fromId ? toId : userId;

const addNullable = (a: number | null, b: number | null) =>
  a === null && b === null ? null : (a ?? 0) + (b ?? 0);

const hasUser = (rows: readonly { userId: string }[], id: string) =>
  rows.some(({ userId }) => userId === id);

/** Gives the row of `fromId` to `toId`, through `merge` if `toId` has a row too. */
function transferRow<Row extends { userId: string }>(
  rows: readonly Row[],
  { fromId, toId }: Transfer,
  merge: (target: Row, source: Row) => Row,
): Row[] {
  const source = rows.find(({ userId }) => userId === fromId);
  if (!source) return [...rows];
  const target = rows.find(({ userId }) => userId === toId);
  const otherRows = rows.filter((row) => row !== source && row !== target);
  return sortByUserId([...otherRows, target ? merge(target, source) : { ...source, userId: toId }]);
}

function addAmounts(target: ClaimableParticipant, source: ClaimableParticipant) {
  return {
    ...target,
    shareCount: Math.min(target.shareCount + source.shareCount, LIMITS.maxShareCount),
    shareCents: target.shareCents + source.shareCents,
    paidCents: target.paidCents + source.paidCents,
    convertedShareCents: addNullable(target.convertedShareCents, source.convertedShareCents),
    convertedPaidCents: addNullable(target.convertedPaidCents, source.convertedPaidCents),
  };
}

/** The role and distance of whichever participant drove or, failing that, rode further. */
function selectRole(trip: ClaimableTrip, a: ClaimableParticipant, b: ClaimableParticipant) {
  const getRank = (participant: ClaimableParticipant) =>
    participant.isDriver ? Infinity : getParticipantKm(trip, participant);
  const { isDriver, isOneWay, riddenKm } = getRank(b) > getRank(a) ? b : a;
  return { isDriver, isOneWay, riddenKm };
}

function transferTrip<Trip extends ClaimableTrip>(
  trip: Trip,
  transfer: Transfer,
  merge: (target: ClaimableParticipant, source: ClaimableParticipant) => ClaimableParticipant,
): Trip {
  const { payerIds, extraCosts, participants } = trip;
  const debts = trip.groupId === null ? (trip.debts ?? calculateDebts(participants)) : trip.debts;
  return {
    ...trip,
    payerIds: payerIds && [...new Set(payerIds.map((id) => mapUserId(id, transfer)))],
    extraCosts: extraCosts.map((cost) => ({ ...cost, payerId: mapUserId(cost.payerId, transfer) })),
    participants: transferRow(participants, transfer, merge),
    declinedUserIds: trip.declinedUserIds.filter((id) => id !== transfer.fromId),
    debts: debts && reassignDebts(debts, (id) => mapUserId(id, transfer)),
  };
}

/** A claimant who declined keeps only the guest's amounts. Their own stay with the creator. */
function releaseDeclinedTripAmounts<Trip extends ClaimableTrip>(
  trip: Trip,
  guestId: string,
  claimantId: string,
): Trip {
  if (!trip.declinedUserIds.includes(claimantId)) return trip;
  const released = transferTrip(trip, { fromId: claimantId, toId: trip.creatorId }, addAmounts);
  // The creator never becomes a driver. A trip left without a driver gets the guest.
  const driverIds = trip.participants
    .filter(({ userId, isDriver }) => isDriver && userId !== claimantId)
    .map(({ userId }) => userId);
  if (driverIds.length === 0) driverIds.push(guestId);
  const participants = released.participants.map((participant) =>
    driverIds.includes(participant.userId)
      ? { ...participant, isDriver: true, isOneWay: false, riddenKm: null }
      : { ...participant, isDriver: false },
  );
  return { ...released, participants };
}

/** The trip with each claimed guest replaced by its claimant. Returns `trip` if it names none. */
export function reassignTrip<Trip extends ClaimableTrip>(
  trip: Trip,
  claimantIds: ClaimantIds,
): Trip {
  let result = trip;
  for (const [guestId, claimantId] of claimantIds) {
    if (result.vehicleOwnerId === guestId) {
      result = { ...result, vehicleOwnerId: claimantId === trip.creatorId ? null : claimantId };
    }
    if (!hasUser(result.participants, guestId)) continue;
    result = transferTrip(
      releaseDeclinedTripAmounts(result, guestId, claimantId),
      { fromId: guestId, toId: claimantId },
      (claimant, guest) => ({
        ...addAmounts(claimant, guest),
        ...selectRole(trip, claimant, guest),
      }),
    );
  }
  return result;
}

function transferExpense<Expense extends ClaimableExpense>(
  expense: Expense,
  transfer: Transfer,
): Expense {
  const shares = transferRow(expense.shares, transfer, (target, source) => ({
    ...target,
    weight: target.weight + source.weight,
    shareCents: target.shareCents + source.shareCents,
    convertedShareCents: addNullable(target.convertedShareCents, source.convertedShareCents),
  }));
  const isNoLongerEqual = expense.splitMode === 'equal' && shares.length < expense.shares.length;
  return {
    ...expense,
    payerId: mapUserId(expense.payerId, transfer),
    splitMode: isNoLongerEqual ? 'shares' : expense.splitMode,
    shares,
    declinedUserIds: expense.declinedUserIds.filter((id) => id !== transfer.fromId),
  };
}

/** The expense with each claimed guest replaced by its claimant. Returns `expense` if it names none. */
export function reassignExpense<Expense extends ClaimableExpense>(
  expense: Expense,
  claimantIds: ClaimantIds,
): Expense {
  let result = expense;
  for (const [guestId, claimantId] of claimantIds) {
    if (result.payerId !== guestId && !hasUser(result.shares, guestId)) continue;
    if (result.declinedUserIds.includes(claimantId)) {
      result = transferExpense(result, { fromId: claimantId, toId: result.creatorId });
    }
    result = transferExpense(result, { fromId: guestId, toId: claimantId });
  }
  return result;
}
