import type { Trip } from '@/lib/api/generated';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { listDriverNames } from '@/lib/trips/describeTrip';
import { labelParticipants } from './userLabels';

/** "Cara drove", or "You and Cara drove". */
export function describeDrivers(trip: Trip, { viewerId, getUserLabel }: LedgerFormat): string {
  const names = listDriverNames(labelParticipants(trip, viewerId, getUserLabel), viewerId);
  const isViewerDriver = trip.participants.some(
    (item) => item.userId === viewerId && item.isDriver,
  );
  return `${isViewerDriver ? names.replace('you', 'You') : names}\u00a0drove`;
}
