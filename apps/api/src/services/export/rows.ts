import {
  getExpenseTotalCents,
  listExpenseAmounts,
  listGroupTripAmounts,
  listTripAmounts,
  type CurrencyCode,
  type ExpenseKind,
  type ParticipantAmounts,
  type UserLabeler,
} from '@pitsplit/shared';
import type { UserSummary } from '../../schemas/common';
import type { Expense } from '../../schemas/expenses';
import type { GroupEntry } from '../../schemas/groups';
import type { Settlement } from '../../schemas/settlements';
import type { Trip } from '../../schemas/trips';
import type { CellFactory, CsvRow } from './csv';

export interface RowContext {
  cellFactory: CellFactory;
  getUserLabel: UserLabeler;
}

/** What a file needs of its contents: the columns, and the rows in batches of any order. */
export interface CsvContent {
  headersByKey: Record<string, string>;
  batches: AsyncIterable<CsvRow[]>;
}

/** A trip or an expense, as both kinds of file write it. */
export interface Cost extends CsvRow {
  isActive: boolean;
  totalCents: number;
  /** After declines. */
  amounts: ParticipantAmounts[];
  users: UserSummary[];
}

const TRIP_TYPES: Record<Trip['status'], string> = {
  active: 'Trip',
  deleted: 'Deleted trip',
  removed: 'Trip you were removed from',
};

const EXPENSE_TYPES: Record<ExpenseKind, string> = {
  fuel: 'Fuel',
  toll: 'Toll',
  parking: 'Parking',
  ferry: 'Ferry',
  rental: 'Rental',
  other: 'Other cost',
};

export function labelUsers(users: UserSummary[], userIds: string[], context: RowContext): string {
  return users
    .filter(({ id }) => userIds.includes(id))
    .map(context.getUserLabel)
    .join(', ');
}

/** The original amount is text, so that no column adds two currencies. */
function describeAdjustments(
  entry: Trip | Expense,
  { originalCents, users }: { originalCents: number | null; users: UserSummary[] },
  context: RowContext,
): string {
  const { currency, declinedUserIds } = entry;
  const original =
    originalCents !== null && context.cellFactory.describeAmount(originalCents, currency);
  return [
    original && `Converted from ${original}`,
    declinedUserIds.length > 0 && `Declined by ${labelUsers(users, declinedUserIds, context)}`,
  ]
    .filter(Boolean)
    .join('. ');
}

/** In `groupCurrency`, or without one in the trip's own currency. */
export function toTripCost(trip: Trip, context: RowContext, groupCurrency?: CurrencyCode): Cost {
  const convertedCents = groupCurrency ? trip.convertedTotalCents : null;
  const participants = trip.participants.map(({ userId: id, displayName }) => ({
    id,
    displayName,
  }));
  const users = participants.some(({ id }) => id === trip.creatorId)
    ? participants
    : [...participants, { id: trip.creatorId, displayName: trip.creatorName }];
  const originalCents = convertedCents === null ? null : trip.totalCost;
  return {
    epochMs: Date.parse(trip.tripAt),
    isActive: trip.status === 'active',
    totalCents: convertedCents ?? trip.totalCost,
    amounts: groupCurrency ? listGroupTripAmounts(trip) : listTripAmounts(trip),
    users,
    cells: {
      ...context.cellFactory.createClockTime(trip.tripAt),
      entryId: trip.id,
      type: TRIP_TYPES[trip.status],
      description: trip.note ?? undefined,
      originLabel: trip.originLabel,
      destLabel: trip.destLabel,
      currency: groupCurrency ?? trip.currency,
      notes: describeAdjustments(trip, { originalCents, users }, context),
    },
  };
}

function toExpenseCost(expense: Expense, context: RowContext, groupCurrency: CurrencyCode): Cost {
  const { users, amountCents, convertedTotalCents } = expense;
  const isActive = expense.status === 'active';
  const originalCents = convertedTotalCents === null ? null : amountCents;
  return {
    epochMs: Date.parse(expense.spentAt),
    isActive,
    totalCents: getExpenseTotalCents(expense),
    amounts: listExpenseAmounts(expense),
    users,
    cells: {
      ...context.cellFactory.createClockTime(expense.spentAt),
      entryId: expense.id,
      type: isActive ? EXPENSE_TYPES[expense.kind] : 'Deleted cost',
      description: expense.title,
      currency: groupCurrency,
      notes: describeAdjustments(expense, { originalCents, users }, context),
    },
  };
}

export function toGroupCost(
  entry: Exclude<GroupEntry, { type: 'settlement' }>,
  context: RowContext,
  groupCurrency: CurrencyCode,
): Cost {
  return entry.type === 'trip'
    ? toTripCost(entry.trip, context, groupCurrency)
    : toExpenseCost(entry.expense, context, groupCurrency);
}

/** A voided settlement has a second row that reverses the first. */
export function listSettlementEvents(
  settlement: Settlement,
  type: string,
  { cellFactory }: RowContext,
): (CsvRow & { amountCents: number })[] {
  const { id: entryId, currency, paidAt, voidedAt } = settlement;
  const createEvent = (instant: string, eventType: string, amountCents: number) => ({
    epochMs: Date.parse(instant),
    amountCents,
    cells: { ...cellFactory.createLocalTime(instant), entryId, type: eventType, currency },
  });
  return [
    createEvent(paidAt, type, settlement.amountCents),
    ...(voidedAt ? [createEvent(voidedAt, 'Payment voided', -settlement.amountCents)] : []),
  ];
}
