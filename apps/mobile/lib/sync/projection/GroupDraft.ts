import {
  getGroupChange,
  getMemberNetCents,
  suggestPayments,
  ZERO_MEMBER_FIGURES,
  type GroupContribution,
  type Payment,
} from '@pitsplit/shared';
import type { KnownUser } from '@/lib/api/generated';
import type { StoredGroup, StoredSettlement } from '../records';
import type { Projected } from './overlayWrites';

type GroupMember = StoredGroup['members'][number];

export interface ProjectedGroup extends Projected<StoredGroup> {
  suggestedPayments: Payment[];
  /** True when a pending write involves this group. */
  isPending: boolean;
  /** The group's payments that are pending on this phone, oldest first. */
  pendingSettlements: StoredSettlement[];
  /** The `changeSequence` of the ledger that this group is projected from. */
  ledgerSequence?: number;
}

export function buildMember({ id, displayName, kind }: KnownUser): GroupMember {
  return {
    user: { id, displayName },
    kind,
    isFormer: false,
    sourceGuestId: null,
    paymentDetails: null,
    netCents: 0,
    ...ZERO_MEMBER_FIGURES,
  };
}

/** A copy of one group, to which pending writes are added. */
export class GroupDraft {
  readonly group: Projected<StoredGroup>;
  readonly pendingSettlements: StoredSettlement[] = [];
  isPending = false;

  constructor(group: Projected<StoredGroup>) {
    this.group = { ...group, members: group.members.map((member) => ({ ...member })) };
  }

  /** A user whom the group does not list is a former member, with a net of 0. */
  getMember(userId: string, users: readonly KnownUser[]): GroupMember {
    const listedMember = this.group.members.find(({ user }) => user.id === userId);
    if (listedMember) return listedMember;
    const user = users.find(({ id }) => id === userId);
    const member = buildMember(user ?? { id: userId, displayName: '', kind: 'account' });
    member.isFormer = true;
    this.group.members.push(member);
    return member;
  }

  /** `sign` 1 adds the contribution, and -1 subtracts it. `users` names its members. */
  addContribution(
    contribution: GroupContribution,
    users: readonly KnownUser[],
    sign: 1 | -1,
  ): void {
    const change =
      sign === 1 ? getGroupChange([], [contribution]) : getGroupChange([contribution], []);
    this.group.totalCents += change.totalCents;
    this.group.tripCount += change.tripCount;
    this.group.totalKm += change.totalKm;
    for (const figures of change.members) {
      const member = this.getMember(figures.userId, users);
      member.paidCents += figures.paidCents;
      member.shareCents += figures.shareCents;
      member.sentCents += figures.sentCents;
      member.receivedCents += figures.receivedCents;
      member.driverTripCount += figures.driverTripCount;
      member.netCents += getMemberNetCents(figures);
    }
  }

  /** Widens the group's date range to include `at`. */
  includeTime(at: string): void {
    const { group } = this;
    const timeMs = Date.parse(at);
    if (!group.firstEntryAt || timeMs < Date.parse(group.firstEntryAt)) group.firstEntryAt = at;
    if (!group.lastEntryAt || timeMs > Date.parse(group.lastEntryAt)) group.lastEntryAt = at;
  }

  toProjectedGroup(viewerId: string): ProjectedGroup {
    const { group, isPending, pendingSettlements } = this;
    const members = group.members
      .filter(({ isFormer, netCents }) => !isFormer || netCents !== 0)
      .sort((a, b) => (a.user.id < b.user.id ? -1 : 1));
    const nets = members.map(({ user, netCents }) => ({ userId: user.id, netCents }));
    const netCents = nets.find(({ userId }) => userId === viewerId)?.netCents ?? 0;
    return {
      ...group,
      members,
      netCents,
      isArchived: group.isArchived && netCents === 0,
      suggestedPayments: suggestPayments(nets),
      isPending,
      pendingSettlements,
    };
  }
}
