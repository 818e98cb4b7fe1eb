// Joining, leaving and claiming need a connection, so they bypass the queue and its network faults.
// Every phone can have writes queued meanwhile, and learns of the change by a later sync.
import { parseApiError } from '@/lib/api/apiError';
import { createApiClient } from '@/lib/api/createApiClient';
import * as api from '@/lib/api/generated';
import type { Account } from '@/lib/session/account';
import { getOwedCents } from '../balances';
import { listShownGroups } from '../phoneViews';
import { GROUP_CURRENCY } from '../referenceSplit';
import { continueOnPhone, type Operation, type OperationContext } from './context';
import { listMembers, pickGroup } from './drafts';
import { payInGroup } from './groupOperations';
import { drawGuestGroupId, listGuests } from './guestOperations';

function createClient({ apiUrl, token }: Account) {
  return createApiClient({ apiUrl, token });
}

function listOtherAccounts({ phones, account }: OperationContext): Account[] {
  return phones
    .map((phone) => phone.getAccount())
    .filter(({ userId }) => userId !== account.userId);
}

/** Another user joins a group by the code that this phone shows. */
export const inviteToGroup: Operation = (context) => {
  const { model, random, runExclusively } = context;
  const { id: groupId, joinCode: code } = pickGroup(context) ?? {};
  const joiner = random.pickItem(listOtherAccounts(context));
  if (!groupId || !code || model.isMember(groupId, joiner.userId)) return null;
  return runExclusively(async () => {
    await api.joinGroup({ client: createClient(joiner), body: { code } });
    model.applyMembership(groupId, joiner.userId, true);
    context.runReport.incrementCount('online.join');
  });
};

async function requestLeave({ account, model, runReport }: OperationContext, groupId: string) {
  const { userId } = account;
  const otherMemberIds = [...model.current.holderIds.keys()].filter(
    (id) => id !== userId && model.isMember(groupId, id),
  );
  // The last account to leave would erase the group.
  if (!model.isMember(groupId, userId) || otherMemberIds.length === 0) return;

  const debt = { debtorId: userId, creditorId: groupId, currency: GROUP_CURRENCY };
  const outcome = await api
    .removeGroupMember({ client: createClient(account), path: { id: groupId, userId } })
    .then(
      () => 'left',
      (error: unknown) => parseApiError(error)?.code ?? String(error),
    );
  const expectedOutcome = getOwedCents(model.current.sheet, debt) === 0 ? 'left' : 'open_balance';
  runReport.compareValues(`Leaving group ${groupId}`, { outcome }, { outcome: expectedOutcome });
  runReport.incrementCount(`online.leave.${outcome}`);
  if (outcome === 'left') model.applyMembership(groupId, userId, false);
}

/** Pays off the net that the phone shows, which can be outdated, and then asks to leave. */
export const settleAndLeaveGroup: Operation = (context) => {
  const { phone, account, random } = context;
  const groups = listShownGroups(account).filter((group) => listMembers(group).length > 1);
  if (groups.length === 0 || phone.network.isOffline) return null;
  const group = random.pickItem(groups);
  const other = random.pickItem(listMembers(group).filter(({ id }) => id !== account.userId));
  const [fromUser, toUser] =
    group.netCents < 0 ? [account.userId, other.id] : [other.id, account.userId];

  async function settleAndLeave() {
    const amountCents = Math.abs(group.netCents);
    if (amountCents > 0) await payInGroup(context, group, { fromUser, toUser, amountCents });
    await phone.syncAccount('ledger');
    await context.runExclusively(requestLeave, await continueOnPhone(context, phone), group.id);
  }
  return settleAndLeave();
};

/** Another user, who may already be on the guest's trips, claims a guest that this phone shows. */
export const shareGuestClaim: Operation = (context) => {
  const { account, model, random, runExclusively } = context;
  const groupId = drawGuestGroupId(context);
  const guests = listGuests(context, groupId).filter(
    ({ id }) => model.getVersion(id) && !model.current.claims.has(id),
  );
  if (guests.length === 0 || (groupId && !model.isMember(groupId, account.userId))) return null;
  const guest = random.pickItem(guests);
  const claimant = random.pickItem(listOtherAccounts(context));

  return runExclusively(async () => {
    const path = { id: guest.id };
    const { data: body } = await api.createClaimCode({ client: createClient(account), path });
    await api.claimGuest({ client: createClient(claimant), body });
    model.applyClaim(guest.id, claimant.userId);
    if (groupId) model.applyMembership(groupId, claimant.userId, true);
    context.runReport.incrementCount('online.claim');
  });
};
