import { isWithinVoidPeriod, LIMITS, type Payment } from '@pitsplit/shared';
import type { Dayjs } from 'dayjs';
import type { LedgerEntry, Settlement, UserSummary } from '@/lib/api/generated';
import { formatDayAndTime, toLocalTime } from '@/lib/dates';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import type { Counterparty } from '@/lib/sync/records';
import type { LedgerFormat } from './useLedgerFormat';
import type { MoneyFormatter } from './useMoneyFormatter';

export const PAYMENT_OUTCOME_MESSAGES = {
  applied: 'Payment recorded.',
  pending: 'Payment saved on this phone. It will be sent automatically.',
  blocked: 'Payment on hold. It doesn’t count until an earlier change is fixed.',
};

export function isSettlementCounted({ voidedAt, isUnsaved }: Projected<Settlement>): boolean {
  return voidedAt === null && !isUnsaved;
}

export function describePayment(isPaidToViewer: boolean, otherUser: UserSummary): string {
  return isPaidToViewer ? `${otherUser.displayName} paid you` : `You paid ${otherUser.displayName}`;
}

/** `settlement` is one that `otherUser` recorded. */
export function describePossibleDuplicate(
  { amountCents, currency, paidAt }: Settlement,
  otherUser: UserSummary,
  formatAmount: MoneyFormatter,
): string {
  const amount = formatAmount(amountCents, currency);
  const time = formatDayAndTime(toLocalTime(paidAt));
  return `${otherUser.displayName} already marked ${amount} as paid (${time}), and it’s counted. Is this another payment?`;
}

type NameFormat = Pick<LedgerFormat, 'viewerId' | 'getUserLabel'>;

/** `settlement`, naming `counterparty` even if it was stored before settlements listed their users. */
export function includeCounterparty<NamedSettlement extends Settlement>(
  settlement: NamedSettlement,
  { user, kind }: Counterparty,
): NamedSettlement {
  const otherUsers = settlement.users.filter(({ id }) => id !== user.id);
  return { ...settlement, users: [...otherUsers, { ...user, kind }] };
}

function getUserName({ users }: Settlement, userId: string | null, format: NameFormat): string {
  if (userId === format.viewerId) return 'you';
  const user = users.find(({ id }) => id === userId);
  return user ? format.getUserLabel(user) : 'someone';
}

/** "Dan paid Cara", "Dan paid you" or "You paid Cara". */
export function describeSettlement(settlement: Settlement, format: NameFormat): string {
  const { fromUser, toUser } = settlement;
  const payer = fromUser === format.viewerId ? 'You' : getUserName(settlement, fromUser, format);
  return `${payer} paid ${getUserName(settlement, toUser, format)}`;
}

export function describeRecorder(settlement: Settlement, format: NameFormat): string {
  return `Payment marked by ${getUserName(settlement, settlement.createdBy, format)}`;
}

/** The recording of a settlement and, if it was voided, that event too. */
export function listSettlementEvents(
  settlement: Settlement,
  format: NameFormat,
  formatDate: (date: Dayjs) => string,
): string[] {
  const { paidAt, createdBy, voidedAt, voidedBy } = settlement;
  const describeEvent = (time: string, verb: string, userId: string | null) =>
    `${formatDate(toLocalTime(time))} · ${verb} by ${getUserName(settlement, userId, format)}`;
  const recording = describeEvent(paidAt, 'marked', createdBy);
  return voidedAt ? [recording, describeEvent(voidedAt, 'voided', voidedBy)] : [recording];
}

export function isSettlementParty({ fromUser, toUser }: Payment, userId: string): boolean {
  return fromUser === userId || toUser === userId;
}

/** Why no one can void a settlement, in the user's wording, or null. */
export function findVoidRestriction(
  settlement: Projected<Settlement>,
  nowMs: number,
): string | null {
  if (settlement.voidedAt) return 'This payment was voided, so it doesn’t count.';
  if (settlement.isUnsaved) return 'This payment hasn’t been saved, so it doesn’t count.';
  const parties = settlement.users.filter(({ id }) => isSettlementParty(settlement, id));
  if (parties.some(({ kind }) => kind === 'deleted')) {
    return 'A payment with a retired player can’t be voided.';
  }
  if (!isWithinVoidPeriod(Date.parse(settlement.createdAt), nowMs)) {
    return `A payment can only be voided in its first ${LIMITS.settlementVoidDays} days.`;
  }
  return null;
}

interface PairContext {
  viewerId: string;
  entries: readonly LedgerEntry[];
  /** The other user of the ledger is a guest whom their owner has removed. */
  isRemoved: boolean;
}

/** The server's rule against voiding an overpayment whose excess the viewer's side has paid back. */
function isRepaidOverpayment(settlement: Settlement, { viewerId, entries }: PairContext): boolean {
  const { fromUser, toUser, currency, overpaidCents } = settlement;
  const findEntry = (userId: string) => entries.find(({ user }) => user.id === userId);
  const [payer, recipient] = [findEntry(fromUser), findEntry(toUser)];
  if (overpaidCents === 0 || (toUser !== viewerId && !recipient?.isOwnGuest)) return false;
  if (fromUser === viewerId || payer?.isFriend || payer?.isOwnGuest) return false;
  const payerBalances =
    toUser === viewerId ? payer : recipient?.guestBalances.find(({ user }) => user.id === fromUser);
  const balance = payerBalances?.balances.find((item) => item.currency === currency);
  return -(balance?.netCents ?? 0) < overpaidCents;
}

/** Why the viewer cannot void a settlement outside a group, beyond `findVoidRestriction`. */
export function findPairVoidRestriction(
  settlement: Settlement,
  context: PairContext,
): string | null {
  if (context.isRemoved) return 'A payment with a removed guest can’t be voided.';
  return isRepaidOverpayment(settlement, context)
    ? 'This was more than was owed, and the extra has been paid back, so only the payer can void it.'
    : null;
}
