import {
  formatDistance,
  getUserAmounts,
  listGroupTripAmounts,
  type CurrencyCode,
} from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import type { ProjectedGroupEntry } from '@/lib/sync/projection/projectLists';
import { describeDrivers } from '@/lib/users/describeDrivers';
import { getMemberEffect } from './timeline';

/** The subtitle and the figure of a trip in its group's timeline. */
export function describeGroupTrip(trip: Trip, group: ProjectedGroup, format: LedgerFormat) {
  const { viewerId, formatAmount } = format;
  const distance = formatDistance(trip.totalKm, format.distanceUnit);
  const details = [
    describeDrivers(trip, format),
    `${trip.participants.length - trip.declinedUserIds.length}\u00a0aboard`,
  ];
  if (trip.totalCost === 0) {
    const caption = group.fuelSource === 'receipts' ? 'fuel by receipt' : 'no cost';
    return { subtitle: details.join(' · '), figure: distance, caption, hasCost: false };
  }

  const { shareCents } = getUserAmounts(listGroupTripAmounts(trip), viewerId);
  details.push(distance);
  if (trip.currency !== group.currency) details.push(formatAmount(trip.totalCost, trip.currency));
  return {
    subtitle: details.join(' · '),
    figure: formatAmount(trip.convertedTotalCents ?? trip.totalCost, group.currency),
    caption: shareCents === 0 ? undefined : `you ${formatAmount(shareCents, group.currency)}`,
    hasCost: true,
  };
}

/** How `entry` moves the net of `memberId`, with the figures behind it. Null if it does not. */
export function describeMemberEffect(
  entry: ProjectedGroupEntry,
  memberId: string,
  currency: CurrencyCode,
  { formatAmount }: LedgerFormat,
) {
  const effect = getMemberEffect(entry, memberId);
  if (!effect) return null;
  const { paidCents, shareCents, netCents } = effect;
  const figures = [
    paidCents !== 0 && `paid ${formatAmount(paidCents, currency)}`,
    shareCents !== 0 && `share ${formatAmount(shareCents, currency)}`,
  ];
  return {
    netCents,
    amount: formatAmount(netCents, currency, { showSign: true }),
    caption: entry.type === 'settlement' ? 'payment' : figures.filter(Boolean).join('\n'),
  };
}
