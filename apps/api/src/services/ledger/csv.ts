import {
  calculateDebts,
  convertPaymentToDebt,
  formatPlainAmount,
  getNetCents,
  type CurrencyCode,
} from '@pitsplit/shared';
import { stringify } from 'csv-stringify/sync';
import type { Settlement } from '../../schemas/settlements';
import type { Trip } from '../../schemas/trips';

const HEADERS_BY_FIELD = {
  date: 'Date',
  type: 'Type',
  otherUserName: 'With',
  originLabel: 'From',
  destLabel: 'To',
  totalKm: 'Distance (km)',
  totalCost: 'Trip total',
  share: 'Your share',
  netAmount: 'Owed to you',
  currency: 'Currency',
};

const TRIP_TYPES: Record<Trip['status'], string> = {
  active: 'Trip',
  deleted: 'Deleted trip',
  removed: 'Trip you were removed from',
};

export interface CsvRow extends Partial<Record<keyof typeof HEADERS_BY_FIELD, string | number>> {
  /** Orders the rows. */
  epochMs: number;
  otherUserId: string;
}

/** A number, because formula escaping would turn a negative amount in a string into text. */
function toAmount(cents: number, currency: CurrencyCode): number {
  return Number(formatPlainAmount(cents, currency));
}

/** One row for each other participant. Only an active trip has an amount owed. */
export function buildTripRows(trip: Trip, userId: string): CsvRow[] {
  const { participants, currency } = trip;
  const epochMs = Date.parse(trip.tripAt);
  const debts = trip.status === 'active' ? calculateDebts(participants) : [];
  const shareCents = participants.find((own) => own.userId === userId)?.shareCents ?? 0;
  return participants
    .filter((other) => other.userId !== userId)
    .map((other) => ({
      epochMs,
      date: trip.tripAt,
      type: TRIP_TYPES[trip.status],
      otherUserId: other.userId,
      otherUserName: other.displayName,
      originLabel: trip.originLabel,
      destLabel: trip.destLabel,
      totalKm: trip.totalKm,
      totalCost: toAmount(trip.totalCost, currency),
      share: toAmount(shareCents, currency),
      netAmount: toAmount(getNetCents(debts, userId, other.userId), currency),
      currency,
    }));
}

/** A voided settlement has a second row that reverses the first. */
export function buildSettlementRows(
  settlement: Settlement,
  userId: string,
  otherUserName: string,
): CsvRow[] {
  const { fromUser, toUser, currency, paidAt, voidedAt } = settlement;
  const otherUserId = fromUser === userId ? toUser : fromUser;
  const netCents = getNetCents([convertPaymentToDebt(settlement)], userId, otherUserId);
  const netAmount = toAmount(netCents, currency);
  const type = fromUser === userId ? 'You paid' : 'They paid';
  const buildRow = (date: string) => ({
    epochMs: Date.parse(date),
    date,
    otherUserId,
    otherUserName,
    currency,
  });
  const payment = { ...buildRow(paidAt), type, netAmount };
  if (voidedAt === null) return [payment];
  return [payment, { ...buildRow(voidedAt), type: 'Payment voided', netAmount: -netAmount }];
}

const CSV_OPTIONS = {
  columns: HEADERS_BY_FIELD,
  record_delimiter: 'windows',
  escape_formulas: true,
  // Some spreadsheets split unquoted text at semicolons, which could start a formula.
  quoted_string: true,
};

/** Without a byte order mark, Excel does not read the file as UTF-8. */
export const CSV_HEADER = Buffer.from(stringify([], { ...CSV_OPTIONS, header: true, bom: true }));

export function encodeRows(rows: CsvRow[]): Buffer {
  return Buffer.from(stringify(rows, CSV_OPTIONS));
}
