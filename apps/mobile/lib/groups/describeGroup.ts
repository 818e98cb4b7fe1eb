import { findNextDriverId } from '@pitsplit/shared';
import type { GroupMember } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatCount';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { SyncState } from '@/lib/sync/projection/overlayWrites';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { findMember, getObjectName, listActiveMembers } from './members';

export function formatMemberCount(group: ProjectedGroup): string {
  return formatCount(listActiveMembers(group).length, 'person', 'people');
}

export function hasEntries(group: ProjectedGroup): boolean {
  return group.firstEntryAt !== null || group.members.some(({ sentCents }) => sentCents > 0);
}

/** The caption of the viewer's net in a group. */
export function describeOwnNet(netCents: number): string {
  if (netCents === 0) return 'all square';
  return netCents > 0 ? 'you get back' : 'you owe';
}

/** The caption of another member's net. */
export function describeOtherNet(netCents: number): string {
  if (netCents === 0) return 'all square';
  return netCents > 0 ? 'gets back' : 'owes';
}

/** The caption of any member's net. */
export function describeMemberNet({ user, netCents }: GroupMember, viewerId: string): string {
  return user.id === viewerId ? describeOwnNet(netCents) : describeOtherNet(netCents);
}

export function findNextDriver(group: ProjectedGroup): GroupMember | undefined {
  return findMember(group, findNextDriverId(group));
}

/** The subtitle of a group's row on Ledger. */
export function summarizeGroup(group: ProjectedGroup, format: LedgerFormat): string {
  const nextDriver = findNextDriver(group);
  if (nextDriver) return `Next to drive: ${getObjectName(nextDriver.user, format)}`;
  return `${formatMemberCount(group)} · ${formatCount(group.tripCount, 'lap')}`;
}

/** Open nets first, then by the latest entry or creation. */
export function sortGroups(groups: readonly ProjectedGroup[]): ProjectedGroup[] {
  const getActivityMs = (group: ProjectedGroup) => Date.parse(group.lastEntryAt ?? group.createdAt);
  return [...groups].sort(
    (a, b) =>
      Number(b.netCents !== 0) - Number(a.netCents !== 0) || getActivityMs(b) - getActivityMs(a),
  );
}

/** The state of the group's own write, or else pending while any of its entries is. */
export function getGroupSyncState({ syncState, isPending }: ProjectedGroup): SyncState {
  return syncState === 'synced' && isPending ? 'pending' : syncState;
}

/** The terms of a member's net: the sum of `sign` times `cents`. Payments of zero are left out. */
export function listMemberFigures({
  paidCents,
  shareCents,
  sentCents,
  receivedCents,
}: GroupMember) {
  const payments = [
    { label: 'Sent', cents: sentCents, sign: 1 },
    { label: 'Received', cents: receivedCents, sign: -1 },
  ];
  return [
    { label: 'Paid', cents: paidCents, sign: 1 },
    { label: 'Share', cents: shareCents, sign: -1 },
    ...payments.filter(({ cents }) => cents !== 0),
  ];
}

/** What happens to the group when the viewer leaves it. */
export function describeLeaving(group: ProjectedGroup, viewerId: string): string {
  const hasOtherAccount = listActiveMembers(group).some(
    ({ user, kind }) => kind === 'account' && user.id !== viewerId,
  );
  if (!hasOtherAccount) {
    return `Nobody else here has an account, so ${group.name} is erased with all its laps and costs.`;
  }
  const ownership =
    group.ownerId === viewerId ? ' The longest-standing member becomes its owner.' : '';
  return `You won’t see ${group.name} any more, and need its code to get back in.${ownership}`;
}
