import { createUserLabeler, type CurrencyCode } from '@pitsplit/shared';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { groupMembers, users } from '../../db/schema';
import type { GroupEntry } from '../../schemas/groups';
import type { Settlement } from '../../schemas/settlements';
import { requireGroup } from '../groups/access';
import { toUserSummary } from '../users';
import type { CellFactory, CsvRow } from './csv';
import { readGroupEntries } from './entries';
import {
  labelUsers,
  listSettlementEvents,
  toGroupCost,
  type CsvContent,
  type RowContext,
} from './rows';

const getShareKey = (userId: string) => `share_${userId}`;
const getNetKey = (userId: string) => `net_${userId}`;

/** The members by name. A former member is listed only if an entry counts for them. */
async function listMembers(tx: Transaction, groupId: string) {
  const rows = await tx
    .select({ id: users.id, displayName: users.displayName, member: groupMembers })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(eq(groupMembers.groupId, groupId))
    .orderBy(users.displayName, users.id);
  return rows
    .filter(({ member: { isFormer, paidCents, shareCents, sentCents, receivedCents } }) => {
      return !isFormer || [paidCents, shareCents, sentCents, receivedCents].some(Boolean);
    })
    .map(toUserSummary);
}

function buildSettlementRows(settlement: Settlement, context: RowContext): CsvRow[] {
  const { fromUser, toUser, currency } = settlement;
  const { createAmount } = context.cellFactory;
  return listSettlementEvents(settlement, 'Payment', context).map(
    ({ epochMs, cells, amountCents }) => ({
      epochMs,
      cells: {
        ...cells,
        paidBy: labelUsers(settlement.users, [fromUser], context),
        paidTo: labelUsers(settlement.users, [toUser], context),
        payment: createAmount(amountCents, currency),
        [getNetKey(fromUser)]: createAmount(amountCents, currency),
        [getNetKey(toUser)]: createAmount(-amountCents, currency),
      },
    }),
  );
}

function buildRows(entry: GroupEntry, currency: CurrencyCode, context: RowContext): CsvRow[] {
  if (entry.type === 'settlement') return buildSettlementRows(entry.settlement, context);
  const cost = toGroupCost(entry, context, currency);
  if (!cost.isActive) return [cost];

  const { createAmount, createDistance } = context.cellFactory;
  const payerIds = cost.amounts.filter(({ paidCents }) => paidCents).map(({ userId }) => userId);
  const cells: CsvRow['cells'] = {
    ...cost.cells,
    paidBy: labelUsers(cost.users, payerIds, context),
    distance: entry.type === 'trip' ? createDistance(entry.trip.totalKm) : undefined,
    cost: createAmount(cost.totalCents, currency),
  };
  for (const { userId, shareCents, paidCents } of cost.amounts) {
    cells[getShareKey(userId)] = createAmount(shareCents, currency);
    cells[getNetKey(userId)] = createAmount(paidCents - shareCents, currency);
  }
  return [{ epochMs: cost.epochMs, cells }];
}

/** One row for each entry. A member's two columns add up to their share and their net. */
export async function openGroupFile(
  tx: Transaction,
  { userId, groupId }: { userId: string; groupId: string },
  cellFactory: CellFactory,
): Promise<CsvContent> {
  const { currency } = await requireGroup({ tx, userId }, groupId);
  const members = await listMembers(tx, groupId);
  const getUserLabel = createUserLabeler(members);

  async function* readRows() {
    for await (const entries of readGroupEntries(tx, userId, groupId)) {
      yield entries.flatMap((entry) => buildRows(entry, currency, { cellFactory, getUserLabel }));
    }
  }

  const memberHeaders = [
    ...members.map((member) => [getShareKey(member.id), `Share: ${getUserLabel(member)}`] as const),
    ...members.map((member) => [getNetKey(member.id), `Net: ${getUserLabel(member)}`] as const),
  ];
  return {
    headersByKey: {
      date: 'Date',
      time: 'Time',
      entryId: 'Entry id',
      type: 'Type',
      description: 'Description',
      originLabel: 'From',
      destLabel: 'To',
      paidBy: 'Paid by',
      paidTo: 'Paid to',
      notes: 'Notes',
      distance: cellFactory.distanceHeader,
      cost: 'Cost',
      payment: 'Payment',
      currency: 'Currency',
      ...Object.fromEntries(memberHeaders),
    },
    batches: readRows(),
  };
}
