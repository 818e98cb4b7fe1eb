import type { Trip } from '@/lib/api/generated';
import { createTrip, deleteTrip, updateTrip } from '@/lib/sync/resources/trips';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import type { TripDraft } from '@/lib/trips/buildTrip';
import { listShownTrips } from '../phoneViews';
import { calculateReferenceDebts } from '../referenceSplit';
import type { Operation, OperationContext } from './context';
import { drawTripDraft } from './drafts';

/** A small window makes one user's two phones edit the same trip. */
const EDITED_TRIP_WINDOW = 4;

function buildIntent(draft: TripDraft | null, previous?: Projected<Trip>) {
  return {
    version: draft && { label: draft.destLabel, debts: calculateReferenceDebts(draft) },
    previousDebts: previous && !previous.isUnsaved ? calculateReferenceDebts(previous) : [],
  };
}

export function listEditableTrips({ account }: OperationContext): Projected<Trip>[] {
  return listShownTrips(account).filter(
    (trip) => trip.creatorId === account.userId && trip.status === 'active',
  );
}

function pickRecentTrip(context: OperationContext): Projected<Trip> | null {
  const trips = listEditableTrips(context).slice(0, EDITED_TRIP_WINDOW);
  return trips.length > 0 ? context.random.pickItem(trips) : null;
}

export function editTrip(context: OperationContext, trip: Projected<Trip>): Promise<void> {
  const draft = drawTripDraft(context);
  return context.phone.performAction(
    { entityId: trip.id, intent: buildIntent(draft, trip) },
    (account) => updateTrip(account, trip, draft),
  );
}

function removeTrip({ phone }: OperationContext, trip: Projected<Trip>): Promise<void> {
  return phone.performAction({ entityId: trip.id, intent: buildIntent(null, trip) }, (account) =>
    deleteTrip(account, trip),
  );
}

export const logTrip = (context: OperationContext): Promise<void> => {
  const draft = drawTripDraft(context);
  return context.phone.performAction({ intent: buildIntent(draft) }, (account) =>
    createTrip(account, draft),
  );
};

export const editRecentTrip: Operation = (context) => {
  const trip = pickRecentTrip(context);
  return trip && editTrip(context, trip);
};

export const deleteRecentTrip: Operation = (context) => {
  const trip = pickRecentTrip(context);
  return trip && removeTrip(context, trip);
};

/** Undo deletes the trip while its create is still on its way. */
export const logTripAndUndo: Operation = async (context) => {
  await logTrip(context);
  const trip = listEditableTrips({ ...context, account: context.phone.getAccount() }).find(
    ({ destLabel }) => destLabel === context.label,
  );
  if (trip) await removeTrip(context, trip);
};
