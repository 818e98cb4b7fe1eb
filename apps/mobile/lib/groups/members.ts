import type { Group, GroupMember, UserSummary } from '@/lib/api/generated';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';

type NameFormat = Pick<LedgerFormat, 'viewerId' | 'getUserLabel'>;

export function listActiveMembers({ members }: Pick<Group, 'members'>): GroupMember[] {
  return members.filter(({ isFormer }) => !isFormer);
}

export function findMember({ members }: Pick<Group, 'members'>, userId: string | undefined) {
  return members.find(({ user }) => user.id === userId);
}

/** The highest net first. Equal nets keep the viewer first, then sort by name. */
export function sortMembersByNet(members: readonly GroupMember[], viewerId: string): GroupMember[] {
  return sortMembersByName(members, viewerId).sort((a, b) => b.netCents - a.netCents);
}

function compareUsers(a: UserSummary, b: UserSummary, viewerId: string): number {
  return (
    Number(b.id === viewerId) - Number(a.id === viewerId) ||
    a.displayName.localeCompare(b.displayName)
  );
}

/** The viewer first, then by name. */
export function sortUsersByName<User extends UserSummary>(
  users: readonly User[],
  viewerId: string,
): User[] {
  return [...users].sort((a, b) => compareUsers(a, b, viewerId));
}

/** The viewer first, then by name. */
export function sortMembersByName(
  members: readonly GroupMember[],
  viewerId: string,
): GroupMember[] {
  return [...members].sort((a, b) => compareUsers(a.user, b.user, viewerId));
}

/** A user's name at the start of a sentence, where the viewer is "You". */
export function getSubjectName(user: UserSummary, { viewerId, getUserLabel }: NameFormat): string {
  return user.id === viewerId ? 'You' : getUserLabel(user);
}

/** A user's name within a sentence, where the viewer is "you". */
export function getObjectName(user: UserSummary, { viewerId, getUserLabel }: NameFormat): string {
  return user.id === viewerId ? 'you' : getUserLabel(user);
}

/** Such as "Owner" or "Guest". Undefined for an ordinary member. */
export function describeMemberRole(member: GroupMember, { ownerId }: Pick<Group, 'ownerId'>) {
  if (member.isFormer) return 'Left the group';
  if (member.kind === 'guest') return 'Guest';
  return member.user.id === ownerId ? 'Owner' : undefined;
}
