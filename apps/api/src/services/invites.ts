import { INVITE_CODE_LENGTH, JOIN_CODE_LENGTH } from '@pitsplit/shared';
import { and, eq, inArray, not, sum } from 'drizzle-orm';
import { getOnlyRow, type Database, type Queryable } from '../db/client';
import { groupMembers, groups, users } from '../db/schema';
import { ApiError } from '../errors';
import type { InvitePreview } from '../schemas/invites';
import { createUnknownCodeError, findByCode } from './accounts/code-attempts';
import { matchBlock } from './blocks/queries';
import { listClaimedGroupGuests } from './claims/claim';
import { assertClaimantAllowed, findGuestByClaimCode } from './claims/codes';
import { isFriendPair } from './friends';
import { IS_ACTIVE_MEMBER } from './groups/access';
import { listGuestBalances } from './ledger/guest-balances';
import { toUserSummary } from './users';

type FindInvite = (
  db: Queryable,
  userId: string,
  code: string,
) => Promise<InvitePreview | undefined>;

const USER_FIELDS = { id: users.id, displayName: users.displayName };

async function getUserSummary(db: Queryable, userId: string) {
  return toUserSummary(
    getOnlyRow(await db.select(USER_FIELDS).from(users).where(eq(users.id, userId))),
  );
}

const findFriendInvite: FindInvite = async (db, userId, code) => {
  const [inviter] = await db
    .select(USER_FIELDS)
    .from(users)
    .where(and(eq(users.inviteCode, code), not(matchBlock(db, users.id, userId))));
  if (!inviter) return undefined;
  if (inviter.id === userId) throw new ApiError('own_invite_code', 'The code is the caller’s own');
  const isFriend = await isFriendPair(db, userId, inviter.id);
  return { type: 'friend', inviter: toUserSummary(inviter), isFriend };
};

const findGroupInvite: FindInvite = async (db, userId, code) => {
  const [group] = await db.select().from(groups).where(eq(groups.joinCode, code));
  if (!group?.ownerId) return undefined;
  const members = await db
    .select({ ...USER_FIELDS, kind: users.kind, netCents: groupMembers.netCents })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(and(eq(groupMembers.groupId, group.id), IS_ACTIVE_MEMBER))
    .orderBy(users.displayName, users.id);
  const { id, name, currency, fuelSource } = group;
  return {
    type: 'group',
    inviter: await getUserSummary(db, group.ownerId),
    group: { id, name, currency, fuelSource, memberCount: members.length },
    isMember: members.some((member) => member.id === userId),
    guests: members
      .filter(({ kind }) => kind === 'guest')
      .map((guest) => ({ user: toUserSummary(guest), netCents: guest.netCents })),
  };
};

function listGuestGroups(db: Queryable, guestIds: string[]) {
  const { id, name, currency } = groups;
  return db
    .select({ id, name, currency, netCents: sum(groupMembers.netCents).mapWith(Number) })
    .from(groupMembers)
    .innerJoin(groups, eq(id, groupMembers.groupId))
    .where(inArray(groupMembers.userId, guestIds))
    .groupBy(id)
    .orderBy(name, id);
}

const findClaimInvite: FindInvite = async (db, userId, code) => {
  const guest = await findGuestByClaimCode(db, code, userId);
  if (!guest || guest.claimantId !== null) return undefined;
  if (guest.guestOwnerId !== null) await assertClaimantAllowed(db, userId, guest.guestOwnerId);
  const groupGuests = await listClaimedGroupGuests(db, guest);
  return {
    type: 'claim',
    inviter: await getUserSummary(db, guest.inviterId),
    guest: toUserSummary(guest),
    isGroupGuest: guest.guestGroupId !== null,
    guestBalances: await listGuestBalances(db, guest.id, userId),
    groups: await listGuestGroups(
      db,
      groupGuests.map(({ id }) => id),
    ),
  };
};

function selectInviteFinder({ length }: string): FindInvite {
  if (length === INVITE_CODE_LENGTH) return findFriendInvite;
  return length === JOIN_CODE_LENGTH ? findGroupInvite : findClaimInvite;
}

/** What accepting `code` would do. A wrong code counts as it does when it is submitted. */
export async function previewInvite(
  db: Database,
  userId: string,
  code: string,
  clientAddress: string,
): Promise<InvitePreview> {
  const findInvite = selectInviteFinder(code);
  const invite = await findByCode(db, { codeKind: 'invite', clientAddress, userId }, (tx) =>
    findInvite(tx, userId, code),
  );
  if (!invite) throw createUnknownCodeError();
  return invite;
}
