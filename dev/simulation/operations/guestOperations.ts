import { createGuest, renameGuest } from '@/lib/sync/resources/guests';
import { listShownEntries } from '../phoneViews';
import { continueOnPhone, findSecondPhone, type Operation, type OperationContext } from './context';
import { drawTripDraft } from './drafts';
import { logTrip } from './tripOperations';

const USUAL_GUEST_COUNT = 4;
/** Each guest lengthens every ledger of its owner, and so the run. */
const MAX_GUEST_COUNT = 30;

function listGuests({ account }: OperationContext) {
  return listShownEntries(account).flatMap((entry) => (entry.isOwnGuest ? entry.user : []));
}

function addGuest({ phone }: OperationContext, label: string) {
  return phone.performAction({ intent: { type: 'guest', label } }, (account) =>
    createGuest(account, label),
  );
}

export function changeGuestName({ phone, label }: OperationContext, entityId: string) {
  return phone.performAction({ entityId, intent: { type: 'guest', label } }, (account) =>
    renameGuest(account, entityId, label),
  );
}

export const changeGuest: Operation = (context) => {
  const guest = listGuests(context)[context.random.drawInteger(0, USUAL_GUEST_COUNT - 1)];
  return guest ? changeGuestName(context, guest.id) : addGuest(context, context.label);
};

/** Adds the guest `displayName` and a trip with them, unless the phone already lists that name. */
async function addGuestWithTrip(context: OperationContext, displayName: string) {
  const hasName = (guest: { displayName: string }) => guest.displayName === displayName;
  if (listGuests(context).some(hasName)) return;
  await addGuest(context, displayName);

  const tripContext = await continueOnPhone(context, context.phone);
  const guest = listGuests(tripContext).find(hasName);
  if (guest) await logTrip(tripContext, drawTripDraft(tripContext, guest.id));
}

export const addGuestOnBothPhones: Operation = (context) => {
  const secondPhone = findSecondPhone(context);
  if (!secondPhone || listGuests(context).length >= MAX_GUEST_COUNT) return null;
  return addGuestWithTrip(context, context.label)
    .then(() => continueOnPhone(context, secondPhone))
    .then((secondContext) => addGuestWithTrip(secondContext, context.label));
};
