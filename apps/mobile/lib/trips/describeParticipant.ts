import type { Debt } from '@pitsplit/shared';
import type { Trip, TripParticipant } from '@/lib/api/generated';
import { getBalanceTone } from '@/lib/ledger/balances';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { Tone } from '@/lib/theme/themes';
import { isTripCounted } from './balanceEffects';
import { getParticipantName, joinNames } from './describeTrip';

interface ParticipantRow {
  subtitle: string;
  value: string;
  caption: string;
  tone: Tone;
}

function describeRole({ isDriver, isOneWay }: TripParticipant): string {
  return `${isDriver ? 'Driver' : 'Rider'}${isOneWay ? ', one\u00a0way' : ''}`;
}

/** "$5.00 to Ace and $5.00 to Bea" */
function joinDebts(debts: Debt[], preposition: string, trip: Trip, format: LedgerFormat): string {
  return joinNames(
    debts.map(({ creditorId, amountCents }) => {
      const creditorName = getParticipantName(trip, creditorId, format.viewerId);
      return `${format.formatAmount(amountCents, trip.currency)} ${preposition} ${creditorName}`;
    }),
  );
}

/** The participant's share, and who paid it at the time. `ownDebts` are those that they owe. */
export function describeParticipantShare(
  participant: TripParticipant,
  ownDebts: Debt[],
  trip: Trip,
  format: LedgerFormat,
): ParticipantRow {
  const { userId, shareCents, paidCents } = participant;
  const isViewer = userId === format.viewerId;
  const payment = paidCents > 0 ? ` · paid ${format.formatAmount(paidCents, trip.currency)}` : '';
  const advances =
    ownDebts.length > 1 ? `\nFronted: ${joinDebts(ownDebts, 'by', trip, format)}` : '';
  const row = {
    subtitle: `${describeRole(participant)}${payment}${advances}`,
    value: format.formatAmount(shareCents, trip.currency),
  };
  if (!isTripCounted(trip)) return { ...row, caption: 'not counted', tone: 'muted' };
  return isViewer
    ? { ...row, caption: 'your share', tone: 'highlight' }
    : { ...row, caption: 'share', tone: 'text' };
}

function describeDirection(netCents: number, isViewer: boolean, creditorName?: string): string {
  if (netCents === 0) return 'even';
  if (netCents > 0) return isViewer ? 'you get back' : 'gets back';
  return [isViewer ? 'you owe' : 'owes', creditorName].filter(Boolean).join(' ');
}

/** What logging the trip makes the participant owe or get back. `ownDebts` are those that they owe. */
export function describeParticipantNet(
  participant: TripParticipant,
  ownDebts: Debt[],
  trip: Trip,
  format: LedgerFormat,
): ParticipantRow {
  const { viewerId, formatAmount } = format;
  const { userId, shareCents, paidCents } = participant;
  const isViewer = userId === viewerId;
  const netCents = paidCents - shareCents;
  const share = formatAmount(shareCents, trip.currency);
  const amounts =
    paidCents > 0
      ? `paid ${formatAmount(paidCents, trip.currency)}\nShare ${share}`
      : `share ${share}`;
  const debtList = ownDebts.length > 1 ? `\n${joinDebts(ownDebts, 'to', trip, format)}` : '';
  const onlyDebt = ownDebts.length === 1 ? ownDebts[0] : undefined;
  const creditorName = onlyDebt && getParticipantName(trip, onlyDebt.creditorId, viewerId);

  return {
    subtitle: `${describeRole(participant)} · ${amounts}${debtList}`,
    value: formatAmount(Math.abs(netCents), trip.currency, { showSign: netCents > 0 }),
    caption: describeDirection(netCents, isViewer, creditorName),
    tone: isViewer ? getBalanceTone(netCents) : 'text',
  };
}
