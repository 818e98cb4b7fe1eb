import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { isWriteOf, type PendingWrite } from './pendingWrite';
import { getTripTitle } from '@/lib/trips/describeTrip';

const ACTION_LABELS: Record<PendingWrite['kind'], string> = {
  'trip.create': 'New lap',
  'trip.update': 'Lap edited',
  'trip.delete': 'Lap deleted',
  'settlement.create': 'Payment',
  'settlement.void': 'Payment voided',
  'vehicle.create': 'New ride',
  'vehicle.update': 'Ride edited',
  'vehicle.delete': 'Ride deleted',
  'route.create': 'New saved route',
  'route.rename': 'Route renamed',
  'route.delete': 'Route deleted',
  'guest.create': 'New guest',
  'guest.rename': 'Guest renamed',
};

export interface WriteDescription {
  /** What was done: "New lap". */
  action: string;
  /** What it was done to: "Home → Lake". */
  subject: string;
  amount?: string;
}

export function describeWrite(write: PendingWrite, formatAmount: MoneyFormatter): WriteDescription {
  const action = ACTION_LABELS[write.kind];
  if (isWriteOf('trip', write)) {
    const trip = write.payload.entity;
    const amount = formatAmount(trip.totalCost, trip.currency);
    return { action, subject: getTripTitle(trip), amount };
  }
  if (isWriteOf('settlement', write)) {
    const { entity, counterparty } = write.payload;
    const { id, displayName } = counterparty.user;
    const subject = entity.fromUser === id ? `${displayName} paid you` : `You paid ${displayName}`;
    return { action, subject, amount: formatAmount(entity.amountCents, entity.currency) };
  }
  if (isWriteOf('vehicle', write)) return { action, subject: write.payload.entity.nickname };
  if (isWriteOf('route', write)) return { action, subject: write.payload.entity.name };
  return { action, subject: write.payload.entity.displayName };
}
