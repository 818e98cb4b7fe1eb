import { isRemoval, type Intent } from './intent';
import {
  buildGroupDebt,
  calculateExpenseDebts,
  calculateTripDebts,
  type ReferenceDebt,
} from './referenceSplit';

/** One version of a record that is neither deleted nor voided. */
export interface Version {
  label: string;
  creatorId: string;
  groupId: string | null;
  userIds: string[];
  declinedIds: string[];
  /** Before declines. */
  debts: ReferenceDebt[];
}

/** Maps the id of each claimed guest to the id of its claimant. */
export type Claims = ReadonlyMap<string, string>;

/** The version that `intent` describes by itself. Null for a removal and for a decline. */
export function buildVersion(intent: Intent, creatorId: string): Version | null {
  const base = { creatorId, groupId: null, userIds: [], declinedIds: [], debts: [] };
  switch (intent.type) {
    case 'trip': {
      const { destLabel: label, groupId = null, participants } = intent.draft;
      const userIds = participants.map(({ userId }) => userId);
      return { ...base, label, groupId, userIds, debts: calculateTripDebts(intent.draft) };
    }
    case 'expense': {
      const { title: label, groupId, payerId, shares } = intent.draft;
      const userIds = [...new Set([payerId, ...shares.map(({ userId }) => userId)])];
      return { ...base, label, groupId, userIds, debts: calculateExpenseDebts(intent.draft) };
    }
    case 'payment': {
      // A payment offsets a debt, so it counts as a debt in the opposite direction.
      const { fromUser, toUser, currency, amountCents, groupId = null } = intent.payment;
      const debts = groupId
        ? [
            buildGroupDebt(groupId, fromUser, amountCents),
            buildGroupDebt(groupId, toUser, -amountCents),
          ]
        : [{ debtorId: toUser, creditorId: fromUser, currency, amountCents }];
      return { ...base, label: String(amountCents), groupId, userIds: [fromUser, toUser], debts };
    }
    case 'guest':
      return { ...base, label: intent.label, groupId: intent.groupId ?? null };
    case 'group':
    case 'garage':
      return intent.label === null ? null : { ...base, label: intent.label };
    case 'removal':
    case 'decline':
      return null;
  }
}

function transferUser(version: Version, fromId: string, toId: string): Version {
  const mapId = (id: string) => (id === fromId ? toId : id);
  return {
    ...version,
    userIds: [...new Set(version.userIds.map(mapId))],
    declinedIds: version.declinedIds.filter((id) => id !== fromId),
    debts: version.debts.map((debt) => ({
      ...debt,
      debtorId: mapId(debt.debtorId),
      creditorId: mapId(debt.creditorId),
    })),
  };
}

/** A claimant who had declined takes on the guest's amounts only. Their own stay with the creator. */
export function applyClaims(version: Version, claims: Claims): Version {
  let result = version;
  for (const [guestId, claimantId] of claims) {
    if (!result.userIds.includes(guestId)) continue;
    if (result.declinedIds.includes(claimantId)) {
      result = transferUser(result, claimantId, result.creatorId);
    }
    result = transferUser(result, guestId, claimantId);
  }
  return result;
}

/** The debts that count: the creator bears those of each user who has declined. */
export function listCountedDebts(version: Version | null | undefined): ReferenceDebt[] {
  if (!version) return [];
  return version.declinedIds.reduce(
    (result, userId) => transferUser(result, userId, version.creatorId),
    version,
  ).debts;
}

/** The version after `userId` has applied `intent` to `current`. A removed record is never restored. */
export function applyIntent(
  current: Version | null | undefined,
  { intent, userId }: { intent: Intent; userId: string },
  claims: Claims,
): Version | null {
  if (current === null || isRemoval(intent)) return null;
  if (intent.type === 'decline') {
    if (!current) return null;
    const isDeclined = (id: string) =>
      id === userId ? intent.isDeclined : current.declinedIds.includes(id);
    return { ...current, declinedIds: current.userIds.filter(isDeclined) };
  }
  const version = buildVersion(intent, current?.creatorId ?? userId);
  if (!version) return null;
  const declinedIds = version.userIds.filter((id) => current?.declinedIds.includes(id));
  return applyClaims({ ...version, declinedIds }, claims);
}
