import type { StoredGroup } from '@/lib/sync/records';
import { createGuest, renameGuest } from '@/lib/sync/resources/guests';
import { listShownEntries, listShownGroups } from '../phoneViews';
import { continueOnPhone, findSecondPhone, type Operation, type OperationContext } from './context';
import { drawTripDraft, listMembers, pickGroup } from './drafts';
import { logTrip } from './tripOperations';

const USUAL_GUEST_COUNT = 4;
/** Each guest lengthens every ledger that lists it, and so the run. */
const MAX_GUEST_COUNT = 10;

function findGroup({ account }: OperationContext, groupId?: string): StoredGroup | undefined {
  return listShownGroups(account).find(({ id }) => id === groupId);
}

/** The guests of a group, or without `groupId` the user's own. */
export function listGuests(context: OperationContext, groupId?: string) {
  const group = findGroup(context, groupId);
  if (groupId) return group ? listMembers(group).filter(({ kind }) => kind === 'guest') : [];
  return listShownEntries(context.account).flatMap((entry) => (entry.isOwnGuest ? entry.user : []));
}

export function drawGuestGroupId(context: OperationContext): string | undefined {
  return context.random.drawBoolean(0.5) ? pickGroup(context)?.id : undefined;
}

function addGuest({ phone }: OperationContext, label: string, groupId?: string) {
  return phone.performAction({ intent: { type: 'guest', label, groupId } }, (account) =>
    createGuest(account, label, { groupId }),
  );
}

export function changeGuestName(
  { phone, label }: OperationContext,
  entityId: string,
  groupId?: string,
) {
  return phone.performAction({ entityId, intent: { type: 'guest', label, groupId } }, (account) =>
    renameGuest(account, entityId, label, groupId),
  );
}

export const changeGuest: Operation = (context) => {
  const groupId = drawGuestGroupId(context);
  const guest = listGuests(context, groupId)[context.random.drawInteger(0, USUAL_GUEST_COUNT - 1)];
  return guest
    ? changeGuestName(context, guest.id, groupId)
    : addGuest(context, context.label, groupId);
};

/** Adds the guest `displayName` and a trip with them, unless the phone already lists that name. */
async function addGuestWithTrip(context: OperationContext, displayName: string, groupId?: string) {
  const hasName = (guest: { displayName: string }) => guest.displayName === displayName;
  const isGroupUnknown = groupId !== undefined && !findGroup(context, groupId);
  if (isGroupUnknown || listGuests(context, groupId).some(hasName)) return;
  await addGuest(context, displayName, groupId);

  const tripContext = await continueOnPhone(context, context.phone);
  const guest = listGuests(tripContext, groupId).find(hasName);
  if (!guest) return;
  const options = { group: findGroup(tripContext, groupId) ?? null, requiredUserId: guest.id };
  await logTrip(tripContext, drawTripDraft(tripContext, options));
}

export const addGuestOnBothPhones: Operation = (context) => {
  const groupId = drawGuestGroupId(context);
  const secondPhone = groupId ? context.random.pickItem(context.phones) : findSecondPhone(context);
  if (!secondPhone || listGuests(context, groupId).length >= MAX_GUEST_COUNT) return null;
  return addGuestWithTrip(context, context.label, groupId)
    .then(() => continueOnPhone(context, secondPhone))
    .then((secondContext) => addGuestWithTrip(secondContext, context.label, groupId));
};
