import { getTripContribution, listGroupTripAmounts, listTripDebts } from '@pitsplit/shared';
import type { TripVersion } from '../../db/schema';
import { publishToFriends } from '../events/publish';
import { moveGroupNets } from '../groups/nets';
import { resetHistories } from '../history-reset';
import type { EntryWriteAction, MovementCause } from '../ledger/events';
import { moveBalances } from '../ledger/movements';
import { recordEntryNotifications } from '../notifications/record';
import { awardBadges } from '../statistics/badges';
import type { Write } from '../writes';
import { listSignedVersions, updateAggregates } from './aggregates';
import { loadCountedCurrencies, type GetCountedCurrency } from './currency';
import { listTripUserIds } from './select';

interface TripChange {
  action: EntryWriteAction;
  before: TripVersion | undefined;
  after: TripVersion;
}

/** Moves the pair balances of a trip outside a group, and the nets of a trip in one. */
async function moveTripAmounts(write: Write, { action, before, after }: TripChange): Promise<void> {
  const cause: MovementCause = { reason: `trip_${action}`, tripId: after.id };
  const versions = listSignedVersions(before, after);

  for (const groupId of new Set(versions.map(({ version }) => version.groupId))) {
    const ownVersions = versions.filter(({ version }) => version.groupId === groupId);
    if (groupId === null) {
      const debts = ownVersions.flatMap(({ version, sign }) =>
        listTripDebts(version).map((debt) => ({
          ...debt,
          amountCents: sign * debt.amountCents,
          currency: version.currency,
        })),
      );
      await moveBalances(write, cause, debts);
    } else {
      const listContributions = (expectedSign: 1 | -1) =>
        ownVersions
          .filter(({ sign }) => sign === expectedSign)
          .map(({ version }) => getTripContribution(version));
      await moveGroupNets(write, cause, groupId, listContributions(-1), listContributions(1));
    }
  }
}

function notifyParticipants(
  write: Write,
  { action, before, after }: TripChange,
  getCurrency: GetCountedCurrency,
): Promise<void> {
  const toSnapshot = (version: TripVersion) => ({
    groupId: version.groupId,
    currency: getCurrency(version),
    amounts: listGroupTripAmounts(version),
  });
  return recordEntryNotifications(write, {
    entryType: 'trip',
    action,
    subjectId: after.id,
    before: before && toSnapshot(before),
    after: after.status === 'active' ? toSnapshot(after) : undefined,
  });
}

/** Updates everything that other users derive from a trip, once its new version is stored. */
export async function applyTripEffects(write: Write, change: TripChange): Promise<void> {
  const { before, after } = change;
  const versions = before ? [before, after] : [after];
  const userIds = [...new Set(versions.flatMap(listTripUserIds))];
  const getCurrency = await loadCountedCurrencies(write.tx, versions);
  await moveTripAmounts(write, change);
  await updateAggregates(write, listSignedVersions(before, after), getCurrency);
  await awardBadges(write, userIds, after);
  await notifyParticipants(write, change, getCurrency);
  // The change feed cannot tell a member of a trip that they may no longer read.
  if (before?.groupId && before.groupId !== after.groupId) await resetHistories(write);
  await publishToFriends(write.tx, 'leaderboard.changed', userIds);
}
