import {
  formatDistance,
  getParticipantKm,
  getUserAmounts,
  hasDeclined,
  listGroupTripAmounts,
  listTripAmounts,
  listTripDebts,
  type CurrencyCode,
  type Debt,
} from '@pitsplit/shared';
import type { Trip, TripParticipant } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatCount';
import { getBalanceTone } from '@/lib/ledger/balances';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { Tone } from '@/lib/theme/themes';
import { isTripCounted } from './balanceEffects';
import { isDistanceOnly } from './costLines';
import {
  findParticipantSpan,
  getParticipantName,
  joinNames,
  listParticipantNames,
  listPointLabels,
  shortenLocationLabel,
} from './describeTrip';

export interface ParticipantRowContext extends LedgerFormat {
  trip: Trip;
  /** `net` states debts, so it suits only a trip that is not logged yet and cannot have been paid. */
  figure: 'net' | 'share';
  /** Undefined outside a group, and for a viewer who has left it. */
  groupCurrency: CurrencyCode | undefined;
}

interface ParticipantRow {
  subtitle: string;
  value: string;
  caption: string;
  tone: Tone;
  isStruck?: boolean;
}

function describeRiddenPart(participant: TripParticipant, context: ParticipantRowContext) {
  const { trip, distanceUnit } = context;
  if (participant.riddenKm === null) return participant.isOneWay ? 'one\u00a0way' : undefined;
  const span = findParticipantSpan(trip, participant);
  if (!span) return formatDistance(participant.riddenKm, distanceUnit);
  const labels = listPointLabels(trip).map(shortenLocationLabel);
  return `${labels[span.fromIndex]} to ${labels[span.toIndex]}`;
}

function describeShareCount({ shareCount }: TripParticipant): string | undefined {
  if (shareCount === 1) return undefined;
  return shareCount === 0 ? 'rides\u00a0free' : formatCount(shareCount, 'share');
}

/** A creator who is not on the trip has a row only for the shares that were declined. */
function describeRole(userId: string, context: ParticipantRowContext): string {
  const participant = context.trip.participants.find((item) => item.userId === userId);
  if (!participant) return 'Logged this lap';
  const role = participant.isDriver ? 'Driver' : 'Rider';
  return [role, describeRiddenPart(participant, context), describeShareCount(participant)]
    .filter(Boolean)
    .join(', ');
}

/** The user's amounts in the currency that counts, and the lines that explain them. */
function getFigures(userId: string, context: ParticipantRowContext) {
  const { trip, groupCurrency, viewerId, formatAmount } = context;
  const ownAmounts = getUserAmounts(listTripAmounts(trip), userId);
  const notes: string[] = [];
  if (userId === trip.creatorId && trip.declinedUserIds.length > 0) {
    const names = listParticipantNames(trip, viewerId, (item) => hasDeclined(trip, item.userId));
    notes.push(`Includes the part that ${names} declined`);
  }
  if (trip.convertedTotalCents === null || !groupCurrency) {
    return { ...ownAmounts, currency: trip.currency, notes };
  }
  notes.unshift(`${formatAmount(ownAmounts.shareCents, trip.currency)} before conversion`);
  return { ...getUserAmounts(listGroupTripAmounts(trip), userId), currency: groupCurrency, notes };
}

function listOwnDebts(trip: Trip, userId: string): Debt[] {
  return listTripDebts(trip).filter(({ debtorId }) => debtorId === userId);
}

/** "$5.00 to Ace and $5.00 to Bea" */
function joinDebts(debts: Debt[], preposition: string, context: ParticipantRowContext): string {
  const { trip, viewerId, formatAmount } = context;
  return joinNames(
    debts.map(({ creditorId, amountCents }) => {
      const creditorName = getParticipantName(trip, creditorId, viewerId);
      return `${formatAmount(amountCents, trip.currency)} ${preposition} ${creditorName}`;
    }),
  );
}

/** The user's share, and who paid it at the time. */
function describeShare(userId: string, context: ParticipantRowContext): ParticipantRow {
  const { trip, viewerId, formatAmount } = context;
  const { shareCents, paidCents, currency, notes } = getFigures(userId, context);
  const ownDebts = listOwnDebts(trip, userId);
  const payment = paidCents > 0 ? ` · paid\u00a0${formatAmount(paidCents, currency)}` : '';
  const advances = ownDebts.length > 1 ? [`Fronted: ${joinDebts(ownDebts, 'by', context)}`] : [];
  const row = {
    subtitle: [describeRole(userId, context) + payment, ...advances, ...notes].join('\n'),
    value: formatAmount(shareCents, currency),
  };
  if (!isTripCounted(trip)) return { ...row, caption: 'not counted', tone: 'muted' };
  return userId === viewerId
    ? { ...row, caption: 'your share', tone: 'highlight' }
    : { ...row, caption: 'share', tone: 'text' };
}

function describeDirection(netCents: number, isViewer: boolean, creditorName?: string): string {
  if (netCents === 0) return 'even';
  if (netCents > 0) return isViewer ? 'you get back' : 'gets back';
  return [isViewer ? 'you owe' : 'owes', creditorName].filter(Boolean).join(' ');
}

/** What logging the trip makes the user owe or get back. */
function describeNet(userId: string, context: ParticipantRowContext): ParticipantRow {
  const { trip, viewerId, formatAmount } = context;
  const { shareCents, paidCents, currency, notes } = getFigures(userId, context);
  const ownDebts = listOwnDebts(trip, userId);
  const isViewer = userId === viewerId;
  const netCents = paidCents - shareCents;
  const share = formatAmount(shareCents, currency);
  const amounts =
    paidCents > 0 ? `paid ${formatAmount(paidCents, currency)}\nShare ${share}` : `share ${share}`;
  const debtList = ownDebts.length > 1 ? [joinDebts(ownDebts, 'to', context)] : [];
  const onlyDebt = ownDebts.length === 1 ? ownDebts[0] : undefined;
  const creditorName = onlyDebt && getParticipantName(trip, onlyDebt.creditorId, viewerId);

  return {
    subtitle: [`${describeRole(userId, context)} · ${amounts}`, ...debtList, ...notes].join('\n'),
    value: formatAmount(Math.abs(netCents), currency, { showSign: netCents > 0 }),
    caption: describeDirection(netCents, isViewer, creditorName),
    tone: isViewer ? getBalanceTone(netCents) : 'text',
  };
}

function describeDecliner(
  { userId, shareCents, convertedShareCents }: TripParticipant,
  { trip, viewerId, groupCurrency, formatAmount }: ParticipantRowContext,
): ParticipantRow {
  const creatorName = getParticipantName(trip, trip.creatorId, viewerId);
  const statement = userId === viewerId ? 'You said you weren’t' : 'Says they weren’t';
  return {
    subtitle: `${statement} on this lap. The share passes to ${creatorName}.`,
    value:
      convertedShareCents !== null && groupCurrency
        ? formatAmount(convertedShareCents, groupCurrency)
        : formatAmount(shareCents, trip.currency),
    caption: 'declined',
    tone: 'muted',
    isStruck: true,
  };
}

/** The distance is what a later fill-up is split by. */
function describeDistance(
  participant: TripParticipant,
  context: ParticipantRowContext,
): ParticipantRow {
  const { trip, distanceUnit } = context;
  const isCounted = isTripCounted(trip);
  return {
    subtitle: describeRole(participant.userId, context),
    value: formatDistance(getParticipantKm(trip, participant), distanceUnit),
    caption: isCounted ? 'on board' : 'not counted',
    tone: isCounted ? 'text' : 'muted',
  };
}

/** The row of a participant, or of a creator who is not on the trip. */
export function describeParticipant(
  userId: string,
  context: ParticipantRowContext,
): ParticipantRow {
  const { trip, figure } = context;
  const participant = trip.participants.find((item) => item.userId === userId);
  if (participant && hasDeclined(trip, userId)) return describeDecliner(participant, context);
  if (participant && isDistanceOnly(trip)) {
    return describeDistance(participant, context);
  }
  return figure === 'net' ? describeNet(userId, context) : describeShare(userId, context);
}
