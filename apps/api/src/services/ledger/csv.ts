import {
  calculateDebts,
  convertPaymentToDebt,
  formatPlainAmount,
  getNetCents,
} from '@pitsplit/shared';
import { stringify } from 'csv-stringify/sync';
import type { Settlement } from '../../schemas/settlements';
import type { Trip } from '../../schemas/trips';

const AMOUNT_COLUMN = 'Owed to you';
const COLUMNS = [
  'Date',
  'Type',
  'With',
  'From',
  'To',
  'Distance (km)',
  'Trip total',
  'Your share',
  AMOUNT_COLUMN,
  'Currency',
] as const;

const TRIP_TYPES: Record<Trip['status'], string> = {
  active: 'Trip',
  deleted: 'Deleted trip',
  removed: 'Trip you were removed from',
};

export interface CsvLine {
  otherUserId: string;
  epochMs: number;
  text: string;
}

/** The byte order mark makes spreadsheets read the file as UTF-8. */
export const CSV_HEADER = stringify([[...COLUMNS]], { bom: true, record_delimiter: 'windows' });

function formatLine(
  otherUserId: string,
  row: Partial<Record<(typeof COLUMNS)[number], string>> & { Date: string },
): CsvLine {
  const text = stringify([row], {
    columns: COLUMNS,
    record_delimiter: 'windows',
    cast: {
      // Text is quoted as well, because some spreadsheets also split unquoted text at semicolons.
      string: (value, { column }) =>
        column === AMOUNT_COLUMN ? value : { value, escape_formulas: true, quoted: true },
    },
  });
  return { otherUserId, epochMs: Date.parse(row.Date), text };
}

/** One line for each other participant. A trip that no longer counts moves no balance. */
export function formatTripLines(trip: Trip, userId: string): CsvLine[] {
  const debts = trip.status === 'active' ? calculateDebts(trip.participants) : [];
  const shareCents = trip.participants.find((own) => own.userId === userId)?.shareCents ?? 0;
  return trip.participants
    .filter((other) => other.userId !== userId)
    .map((other) =>
      formatLine(other.userId, {
        Date: trip.tripAt,
        Type: TRIP_TYPES[trip.status],
        With: other.displayName,
        From: trip.originLabel,
        To: trip.destLabel,
        'Distance (km)': String(trip.totalKm),
        'Trip total': formatPlainAmount(trip.totalCost, trip.currency),
        'Your share': formatPlainAmount(shareCents, trip.currency),
        [AMOUNT_COLUMN]: formatPlainAmount(getNetCents(debts, userId, other.userId), trip.currency),
        Currency: trip.currency,
      }),
    );
}

/** A voided settlement has a second line that reverses the first. */
export function formatSettlementLines(
  settlement: Settlement,
  userId: string,
  otherUserName: string,
): CsvLine[] {
  const { fromUser, toUser, currency, createdAt, voidedAt } = settlement;
  const otherUserId = fromUser === userId ? toUser : fromUser;
  const netCents = getNetCents([convertPaymentToDebt(settlement)], userId, otherUserId);
  const formatEvent = (date: string, type: string, cents: number) =>
    formatLine(otherUserId, {
      Date: date,
      Type: type,
      With: otherUserName,
      [AMOUNT_COLUMN]: formatPlainAmount(cents, currency),
      Currency: currency,
    });

  const payment = formatEvent(createdAt, fromUser === userId ? 'You paid' : 'They paid', netCents);
  return voidedAt ? [payment, formatEvent(voidedAt, 'Payment voided', -netCents)] : [payment];
}
