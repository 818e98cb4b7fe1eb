import {
  getGroupChange,
  getMemberNetCents,
  type GroupChange,
  type GroupContribution,
} from '@pitsplit/shared';
import { createNotMemberError } from '@pitsplit/shared/server';
import { and, eq, sql, type Column } from 'drizzle-orm';
import { defineQuery } from '../../db/client';
import { groupMembers, groupMovements, groups } from '../../db/schema';
import { ApiError } from '../../errors';
import { listBlockerIds } from '../blocks/queries';
import { createEventInsert, getEventValues, type MovementCause } from '../ledger/events';
import type { Write } from '../writes';

interface NetChange {
  userId: string;
  isFormer: boolean;
  /** The net after the change. */
  netCents: number;
  changeCents: number;
}

const GROUP_ID = sql`${sql.placeholder('groupId')}::uuid`;

const addPlaceholder = (column: Column, name: string) => sql`${column} + ${sql.placeholder(name)}`;

const addGroupTotals = defineQuery((db) =>
  db
    .update(groups)
    .set({
      changeSequence: sql`${sql.placeholder('changeSequence')}`,
      totalCents: addPlaceholder(groups.totalCents, 'totalCents'),
      tripCount: addPlaceholder(groups.tripCount, 'tripCount'),
      totalKm: addPlaceholder(groups.totalKm, 'totalKm'),
    })
    .where(eq(groups.id, GROUP_ID))
    .prepare('add_group_totals'),
);

const addMemberFigures = defineQuery((db) => {
  const changes = sql`jsonb_to_recordset(${sql.placeholder('changes')}::jsonb) as change(
    "userId" uuid, "paidCents" bigint, "shareCents" bigint, "sentCents" bigint,
    "receivedCents" bigint, "driverTripCount" integer, "netCents" bigint
  )`;
  const event = createEventInsert(db);
  const movements = db.$with('movements').as(
    db.insert(groupMovements).select(
      sql`select ${event.id}, ${GROUP_ID}, change."userId", change."netCents"
        from ${event}, ${changes} where change."netCents" <> 0`,
    ),
  );
  const { groupId, userId, isFormer, netCents } = groupMembers;
  return db
    .with(event, movements)
    .update(groupMembers)
    .set({
      paidCents: sql`${groupMembers.paidCents} + change."paidCents"`,
      shareCents: sql`${groupMembers.shareCents} + change."shareCents"`,
      sentCents: sql`${groupMembers.sentCents} + change."sentCents"`,
      receivedCents: sql`${groupMembers.receivedCents} + change."receivedCents"`,
      driverTripCount: sql`${groupMembers.driverTripCount} + change."driverTripCount"`,
      isArchived: sql`${groupMembers.isArchived} and change."netCents" = 0`,
    })
    .from(changes)
    .where(and(eq(groupId, GROUP_ID), eq(userId, sql`change."userId"`)))
    .returning({ userId, isFormer, netCents, changeCents: sql`change."netCents"`.mapWith(Number) })
    .prepare('add_member_figures');
});

async function saveGroupTotals(write: Write, groupId: string, change: GroupChange): Promise<void> {
  const changeSequence = await write.getChangeSequence();
  await addGroupTotals(write.tx).execute({ ...change, groupId, changeSequence });
}

/** Puts the write in the members' change feeds. For a write that does not call `moveGroupNets`. */
export function markGroupChanged(write: Write, groupId: string): Promise<void> {
  return saveGroupTotals(write, groupId, getGroupChange([], []));
}

/** A user may always disown an entry or claim a guest, whatever that does to the other nets. */
function isUnrestricted(cause: MovementCause): boolean {
  if (cause.reason === 'settlement_voided') return cause.isReversal;
  return cause.reason.endsWith('declined') || cause.reason === 'guest_claimed';
}

/** Only a payment may move a former member's net, and only toward 0. */
function assertFormerNetsKept({ reason }: MovementCause, changes: NetChange[]): void {
  for (const { userId, isFormer, netCents, changeCents } of changes) {
    if (!isFormer || changeCents === 0) continue;
    const isTowardZero = Math.sign(netCents) !== Math.sign(changeCents);
    if (reason === 'settlement_recorded' && isTowardZero) continue;
    throw new ApiError('former_member_net_change', `The net of former member ${userId} would move`);
  }
}

async function assertBlockerNetsKept(write: Write, changes: NetChange[]): Promise<void> {
  const loweredIds = changes
    .filter(({ changeCents }) => changeCents < 0)
    .map(({ userId }) => userId);
  const [blockerId] = await listBlockerIds(write.tx, write.userId, loweredIds);
  if (blockerId) throw createNotMemberError(blockerId);
}

/**
 * The only function that changes members' figures and a group's totals. Replaces the contributions
 * `before` with `after`, and records the writer, `cause` and each net's movement. The record that
 * `cause` names must already be stored, and every user that it names must be or have been a member.
 * Refuses to move a former member's net, or to lower that of a member who has blocked the writer.
 */
export async function moveGroupNets(
  write: Write,
  cause: MovementCause,
  groupId: string,
  before: readonly GroupContribution[],
  after: readonly GroupContribution[],
): Promise<void> {
  const change = getGroupChange(before, after);
  const changes = change.members.map((member) => ({
    ...member,
    netCents: getMemberNetCents(member),
  }));
  const netChanges = await addMemberFigures(write.tx).execute({
    ...getEventValues(write, cause),
    groupId,
    changes: JSON.stringify(changes),
  });
  if (!isUnrestricted(cause)) {
    assertFormerNetsKept(cause, netChanges);
    await assertBlockerNetsKept(write, netChanges);
  }
  await saveGroupTotals(write, groupId, change);
}
