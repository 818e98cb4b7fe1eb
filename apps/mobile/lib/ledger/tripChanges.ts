import { formatMoney, getTripFigures, type TripFigures } from '@pitsplit/shared';
import type { ChangedTrip, Trip, TripEdit } from '@/lib/api/generated';
import { formatDay, parseTripAt } from '@/lib/dates';
import { getParticipantName, getTripTitle } from '@/lib/trips/describeTrip';
import { labelParticipants } from '@/lib/users/userLabels';
import type { LedgerFormat } from './useLedgerFormat';
import type { MoneyFormatter } from './useMoneyFormatter';

// A notice states shares and changes. It never states a debt, which may have been paid since.

/** Differs for each change to a trip, so a dismissed notice returns after the next edit. */
export function getTripChangeKey({ id, changedAt }: Pick<Trip, 'id' | 'changedAt'>): string {
  return `${id}/${changedAt}`;
}

/** `trip` with only the edits that are newer than the last dismissed one. */
export function omitDismissedEdits(trip: ChangedTrip, dismissedKeys: string[]): ChangedTrip {
  const dismissedIndex = trip.edits.findIndex(({ changedAt }) =>
    dismissedKeys.includes(getTripChangeKey({ id: trip.id, changedAt })),
  );
  return dismissedIndex === -1 ? trip : { ...trip, edits: trip.edits.slice(0, dismissedIndex) };
}

export function isViewerAdded({ edits }: ChangedTrip): boolean {
  return edits.some(({ before }) => before === null);
}

function hasSameDebts(before: TripFigures, after: TripFigures): boolean {
  const serializeDebts = ({ debts, currency }: TripFigures) =>
    debts.map((debt) => [debt.debtorId, debt.creditorId, debt.amountCents, currency]).join();
  return serializeDebts(before) === serializeDebts(after);
}

function describeDifference(before: TripFigures, after: TripFigures, formatAmount: MoneyFormatter) {
  // Two currencies can share a symbol, and the former one may no longer be in use.
  const formatFigure: MoneyFormatter =
    before.currency === after.currency
      ? formatAmount
      : (cents, currency) => formatMoney(cents, currency, { showCode: true });

  function describeRange(field: 'shareCents' | 'paidCents'): string | null {
    const previous = formatFigure(before[field], before.currency);
    const current = formatFigure(after[field], after.currency);
    const isUnchanged = previous === current || before[field] + after[field] === 0;
    return isUnchanged ? null : `went from ${previous} to ${current}.`;
  }

  const shareRange = describeRange('shareCents');
  const paidRange = describeRange('paidCents');
  const share = shareRange
    ? `Your share ${shareRange}`
    : `Your share is still ${formatAmount(after.shareCents, after.currency)}.`;
  if (paidRange) return `${share} What you paid ${paidRange}`;
  if (shareRange) return share;
  return hasSameDebts(before, after)
    ? `${share} Your balances are unchanged.`
    : `${share} It now counts differently between you and the crew.`;
}

function describeEffect(trip: ChangedTrip, { viewerId, formatAmount }: LedgerFormat): string {
  const figures = getTripFigures(trip, viewerId);
  if (!figures) return '';
  const before = trip.edits.at(-1)?.before;
  if (trip.status === 'active' && before) return describeDifference(before, figures, formatAmount);

  const share = formatAmount(figures.shareCents, figures.currency);
  const paid = formatAmount(figures.paidCents, figures.currency);
  if (trip.status === 'active') {
    return `Your share is ${share}${figures.paidCents > 0 ? `, and you paid ${paid}` : ''}.`;
  }
  return figures.paidCents > 0
    ? `Your ${share} share and the ${paid} you paid no longer count.`
    : `Your ${share} share no longer counts.`;
}

function describeEdits(edits: TripEdit[]): string {
  return edits.length > 1 ? 'edited a lap more than once' : 'edited a lap';
}

function describeAction(trip: ChangedTrip): string {
  if (trip.status === 'deleted') return 'deleted a lap';
  if (trip.status === 'removed') return 'removed you from a lap';
  return isViewerAdded(trip) ? 'added you to a lap' : describeEdits(trip.edits);
}

/** The notice for the changes that the trip's creator made, from before the oldest of `edits`. */
export function describeTripChange(trip: ChangedTrip, format: LedgerFormat) {
  const { viewerId, getUserLabel } = format;
  const labeledTrip = labelParticipants(trip, viewerId, getUserLabel);
  const day = formatDay(parseTripAt(trip.tripAt));
  return {
    title: `${getParticipantName(labeledTrip, trip.creatorId, viewerId)} ${describeAction(trip)}`,
    message: `${getTripTitle(trip)} (${day}). ${describeEffect(trip, format)}`,
  };
}
