import { hasParticipant } from '@/lib/sync/listItems';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import type { StoredTrip } from '@/lib/sync/records';
import { createTrip, deleteTrip, setTripDeclined, updateTrip } from '@/lib/sync/resources/trips';
import {
  listShownGroupEntries,
  listShownGroups,
  listShownTrips,
  listShownWrites,
} from '../phoneViews';
import { continueOnPhone, findSecondPhone, type Operation, type OperationContext } from './context';
import { drawTripDraft } from './drafts';

/** A small window makes one user's two phones edit the same trip. */
const EDITED_TRIP_WINDOW = 4;

type ShownTrip = Projected<StoredTrip>;

/** The active trips in History and in the timelines, except those of a group that the user has left. */
function listActiveTrips({ account }: OperationContext): ShownTrip[] {
  const groupIds = [null, ...listShownGroups(account).map(({ id }) => id)];
  const otherTrips = listShownGroupEntries(account)
    .flatMap((entry) => (entry.type === 'trip' ? entry.trip : []))
    .filter((trip) => !hasParticipant(trip, account.userId));
  return [...listShownTrips(account), ...otherTrips]
    .filter((trip) => trip.status === 'active' && groupIds.includes(trip.groupId))
    .sort((a, b) => Date.parse(b.tripAt) - Date.parse(a.tripAt));
}

export function listEditableTrips(context: OperationContext): ShownTrip[] {
  return listActiveTrips(context).filter(({ creatorId }) => creatorId === context.account.userId);
}

function pickRecentTrip(context: OperationContext, trips = listEditableTrips(context)) {
  return trips.length > 0 ? context.random.pickItem(trips.slice(0, EDITED_TRIP_WINDOW)) : null;
}

export function editTrip(context: OperationContext, trip: ShownTrip): Promise<boolean> {
  const draft = drawTripDraft(context);
  return context.phone.performAction(
    { entityId: trip.id, intent: { type: 'trip', draft } },
    (account) => updateTrip(account, trip, draft),
  );
}

function removeTrip({ phone }: OperationContext, trip: ShownTrip): Promise<boolean> {
  return phone.performAction({ entityId: trip.id, intent: { type: 'removal' } }, (account) =>
    deleteTrip(account, trip),
  );
}

export function logTrip(context: OperationContext, draft = drawTripDraft(context)) {
  return context.phone.performAction({ intent: { type: 'trip', draft } }, (account) =>
    createTrip(account, draft),
  );
}

export const editRecentTrip: Operation = (context) => {
  const trip = pickRecentTrip(context);
  return trip && editTrip(context, trip);
};

export const deleteRecentTrip: Operation = (context) => {
  const trip = pickRecentTrip(context);
  return trip && removeTrip(context, trip);
};

export const declineRecentTrip: Operation = (context) => {
  const { userId } = context.account;
  const trips = listActiveTrips(context).filter(
    (trip) => trip.creatorId !== userId && hasParticipant(trip, userId),
  );
  const trip = pickRecentTrip(context, trips);
  if (!trip) return null;
  const isDeclined = !trip.declinedUserIds.includes(userId);
  return context.phone.performAction(
    { entityId: trip.id, intent: { type: 'decline', isDeclined } },
    (account) => setTripDeclined(account, trip, isDeclined),
  );
};

/** Both phones of one account edit or delete the same trip. */
export const changeTripOnBothPhones: Operation = (context) => {
  const secondPhone = findSecondPhone(context);
  if (!secondPhone) return null;
  const secondIds = listShownTrips(secondPhone.getAccount()).map(({ id }) => id);
  const sharedTrips = listEditableTrips(context).filter(({ id }) => secondIds.includes(id));
  const tripId = pickRecentTrip(context, sharedTrips)?.id;
  if (!tripId) return null;

  async function changeTrip(phoneContext: OperationContext) {
    const trip = listEditableTrips(phoneContext).find(({ id }) => id === tripId);
    if (trip) await (context.random.drawBoolean(0.6) ? editTrip : removeTrip)(phoneContext, trip);
  }
  return changeTrip(context)
    .then(() => continueOnPhone(context, secondPhone))
    .then(changeTrip);
};

/** Online, the undo races the create. Offline, the trip must leave the queue without being sent. */
export const logTripAndUndo: Operation = async (context) => {
  const { phone, runReport } = context;
  const { isOffline } = phone.network;
  // A sync that started while the phone was online could still attempt the create.
  if (isOffline) await phone.syncAccount('ledger');
  const logContext = await continueOnPhone(context, phone);
  await logTrip(logContext);
  const undoContext = await continueOnPhone(context, phone);
  const trip = listEditableTrips(undoContext).find(
    ({ destLabel }) => destLabel === logContext.label,
  );
  if (!trip || !(await removeTrip(undoContext, trip)) || !isOffline) return;

  runReport.incrementCount('check.offlineUndo');
  if (listShownWrites(phone.getAccount()).some(({ payload }) => payload.entity.id === trip.id)) {
    runReport.addViolation(`${phone.name}: trip ${trip.id} is still queued after an offline undo`);
  }
};
