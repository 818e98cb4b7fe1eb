import {
  getNetCents,
  getParticipantTotals,
  getUserAmounts,
  hasDeclined,
  listTripDebts,
  type CurrencyCode,
} from '@pitsplit/shared';
import type { Transaction } from '../../db/client';
import { groups } from '../../db/schema';
import type { GroupEntry } from '../../schemas/groups';
import type { Settlement } from '../../schemas/settlements';
import type { Trip } from '../../schemas/trips';
import { matchMemberGroups } from '../groups/access';
import type { CsvRow } from './csv';
import { readGroupEntries, readOwnEntries } from './entries';
import {
  labelUsers,
  listSettlementEvents,
  toGroupCost,
  toTripCost,
  type Cost,
  type CsvContent,
  type RowContext,
} from './rows';

interface PersonalContext extends RowContext {
  userId: string;
  /** Limits the file to the pair's ledger, which has no entries of groups. */
  otherUserId?: string;
}

interface ExportedGroup {
  id: string;
  name: string;
  currency: CurrencyCode;
}

/** The figures that belong to the user, and so appear on only one of an entry's rows. */
function buildOwnFigures(
  cost: Cost,
  entry: { currency: CurrencyCode; declinedUserIds: string[]; trip?: Trip },
  { userId, cellFactory }: PersonalContext,
): CsvRow['cells'] {
  if (!cost.isActive || hasDeclined(entry, userId)) return {};
  const { trip, currency } = entry;
  const participant = trip?.participants.find((candidate) => candidate.userId === userId);
  const { shareCents, paidCents } = getUserAmounts(cost.amounts, userId);
  return {
    distance:
      trip &&
      participant &&
      cellFactory.createDistance(getParticipantTotals(trip, participant).totalKm),
    total: cellFactory.createAmount(cost.totalCents, currency),
    share: cellFactory.createAmount(shareCents, currency),
    paid: cellFactory.createAmount(paidCents, currency),
  };
}

/** One row for each other participant, with what they owe the user. */
function buildPairTripRows(trip: Trip, context: PersonalContext): CsvRow[] {
  const { userId, otherUserId, cellFactory, getUserLabel } = context;
  const cost = toTripCost(trip, context);
  const debts = cost.isActive ? listTripDebts(trip) : [];
  return cost.users
    .filter(({ id }) => (otherUserId ? id === otherUserId : id !== userId))
    .map((other, index) => ({
      epochMs: cost.epochMs,
      cells: {
        ...cost.cells,
        ...(index === 0 && buildOwnFigures(cost, { ...trip, trip }, context)),
        otherUser: getUserLabel(other),
        net: cellFactory.createAmount(getNetCents(debts, userId, other.id), trip.currency),
      },
    }));
}

/** A member leaves at a net of zero and can read no more, so the trip has no amount owed. */
function buildFormerGroupRow(trip: Trip, context: PersonalContext): CsvRow {
  const cost = toTripCost(trip, context);
  const figures = buildOwnFigures(cost, { ...trip, trip }, context);
  return { ...cost, cells: { ...cost.cells, ...figures, group: 'A former group' } };
}

function buildSettlementRows(settlement: Settlement, context: PersonalContext): CsvRow[] {
  const { fromUser, toUser, currency, groupId } = settlement;
  if (![fromUser, toUser].includes(context.userId)) return [];
  const isPayer = fromUser === context.userId;
  const otherLabel = labelUsers(settlement.users, [isPayer ? toUser : fromUser], context);
  // "With" is only for pair balances, so that filtering by it gives one.
  const otherCells = groupId
    ? { description: `${isPayer ? 'To' : 'From'} ${otherLabel}` }
    : { otherUser: otherLabel };
  return listSettlementEvents(settlement, isPayer ? 'You paid' : 'They paid', context).map(
    ({ epochMs, cells, amountCents }) => {
      const net = context.cellFactory.createAmount(isPayer ? amountCents : -amountCents, currency);
      return { epochMs, cells: { ...cells, ...otherCells, net } };
    },
  );
}

/** One row, with the change of the user's net. None for an entry that does not name them. */
function buildGroupRows(
  entry: GroupEntry,
  { currency }: ExportedGroup,
  context: PersonalContext,
): CsvRow[] {
  if (entry.type === 'settlement') return buildSettlementRows(entry.settlement, context);
  const cost = toGroupCost(entry, context, currency);
  const amounts = cost.amounts.find(({ userId }) => userId === context.userId);
  if (!amounts) return [];

  const source = entry.type === 'trip' ? { ...entry.trip, trip: entry.trip } : entry.expense;
  const netCents = cost.isActive ? amounts.paidCents - amounts.shareCents : 0;
  const cells = {
    ...cost.cells,
    ...buildOwnFigures(cost, { ...source, currency }, context),
    net: context.cellFactory.createAmount(netCents, currency),
  };
  return [{ epochMs: cost.epochMs, cells }];
}

function buildOwnRows(entry: GroupEntry, groupIds: string[], context: PersonalContext): CsvRow[] {
  if (entry.type === 'settlement') return buildSettlementRows(entry.settlement, context);
  if (entry.type === 'expense') return [];
  const { trip } = entry;
  if (trip.groupId === null) return buildPairTripRows(trip, context);
  const isExcluded = context.otherUserId !== undefined || groupIds.includes(trip.groupId);
  return isExcluded ? [] : [buildFormerGroupRow(trip, context)];
}

async function* readRows(tx: Transaction, context: PersonalContext) {
  const { userId, otherUserId } = context;
  const ownGroups: ExportedGroup[] = otherUserId
    ? []
    : await tx.select().from(groups).where(matchMemberGroups(groups.id, userId));
  const groupIds = ownGroups.map(({ id }) => id);

  for await (const entries of readOwnEntries(tx, userId, otherUserId)) {
    yield entries.flatMap((entry) => buildOwnRows(entry, groupIds, context));
  }
  for (const group of ownGroups) {
    for await (const entries of readGroupEntries(tx, userId, group.id)) {
      yield entries
        .flatMap((entry) => buildGroupRows(entry, group, context))
        .map(({ epochMs, cells }) => ({ epochMs, cells: { ...cells, group: group.name } }));
    }
  }
}

/** In one currency, "Owed to you" adds up to the balance with each user, and the net in each group. */
export function openPersonalFile(tx: Transaction, context: PersonalContext): CsvContent {
  return {
    headersByKey: {
      date: 'Date',
      time: 'Time',
      entryId: 'Entry id',
      type: 'Type',
      group: 'Group',
      otherUser: 'With',
      description: 'Description',
      originLabel: 'From',
      destLabel: 'To',
      notes: 'Notes',
      distance: context.cellFactory.distanceHeader,
      total: 'Total cost',
      paid: 'You paid',
      share: 'Your share',
      net: 'Owed to you',
      currency: 'Currency',
    },
    batches: readRows(tx, context),
  };
}
