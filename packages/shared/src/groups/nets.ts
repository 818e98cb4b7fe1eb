import type { Payment } from '../settlements';
import { sortByUserId } from '../split';

/** `distance`: a trip costs its calculated fuel. `receipts`: each fill-up is an expense. */
export const FUEL_SOURCES = ['distance', 'receipts'] as const;

export type FuelSource = (typeof FUEL_SOURCES)[number];

export interface MemberNet {
  userId: string;
  /** Positive when the member is owed. */
  netCents: number;
}

/**
 * Each debtor, in userId order, pays the creditors in userId order as much as both have open.
 * Making one of these payments, in full or in part, changes no other.
 */
export function suggestPayments(nets: readonly MemberNet[]): Payment[] {
  const openNets = sortByUserId(nets).map(({ userId, netCents }) => ({ userId, netCents }));
  const debtors = openNets.filter(({ netCents }) => netCents < 0);
  const creditors = openNets.filter(({ netCents }) => netCents > 0);

  const payments: Payment[] = [];
  for (const debtor of debtors) {
    for (const creditor of creditors) {
      const amountCents = Math.min(-debtor.netCents, creditor.netCents);
      if (amountCents === 0) continue;
      debtor.netCents += amountCents;
      creditor.netCents -= amountCents;
      payments.push({ fromUser: debtor.userId, toUser: creditor.userId, amountCents });
    }
  }
  return payments;
}

interface DrivingGroup {
  fuelSource: FuelSource;
  members: readonly {
    user: { id: string };
    kind: string;
    isFormer: boolean;
    netCents: number;
    driverTripCount: number;
  }[];
}

/** Of the members who have driven for a `distance` group, the one with the lowest net. */
export function findNextDriverId({ fuelSource, members }: DrivingGroup): string | undefined {
  if (fuelSource !== 'distance') return undefined;
  const drivers = members
    .filter((member) => member.driverTripCount > 0 && !member.isFormer && member.kind !== 'deleted')
    .map(({ user, netCents }) => ({ userId: user.id, netCents }));
  return sortByUserId(drivers).sort((a, b) => a.netCents - b.netCents)[0]?.userId;
}
