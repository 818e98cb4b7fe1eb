import { reassignExpense, type ExpenseVersion } from '@pitsplit/shared';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { expenses } from '../../db/schema';
import { requireFound } from '../../errors';
import { splitIntoIdBatches } from '../batches';
import { findGroup } from '../groups/access';
import type { Write } from '../writes';
import { toExpenseVersion } from './rows';
import { moveExpenseSpend } from './spend';

const isActive = ({ status }: ExpenseVersion) => status === 'active';

/** Writes the fields that `reassignExpense` changes. */
async function saveReassignedVersions(write: Write, versions: ExpenseVersion[]): Promise<void> {
  await write.tx
    .update(expenses)
    .set({
      payerId: sql`version."payerId"`,
      shares: sql`version.shares`,
      splitMode: sql`version."splitMode"`,
      declinedUserIds: sql`version."declinedUserIds"`,
      changeSequence: await write.getChangeSequence(),
    })
    .from(
      sql`jsonb_to_recordset(${JSON.stringify(versions)}::jsonb) as version(
        id uuid, "payerId" uuid, shares jsonb, "splitMode" split_mode, "declinedUserIds" uuid[]
      )`,
    )
    .where(eq(expenses.id, sql`version.id`));
}

/**
 * Passes the guest's shares and payments in the group's expenses to the claimant, whose spend
 * follows. The caller moves the nets. Revisions keep the guest's name, as it was at the time.
 */
export async function reassignGuestExpenses(
  write: Write,
  groupId: string,
  guestId: string,
  claimantId: string,
): Promise<void> {
  const { tx } = write;
  const { currency } = requireFound(await findGroup(tx, groupId), 'group');
  const hasShare = sql`${expenses.shares} @> ${JSON.stringify([{ userId: guestId }])}::jsonb`;
  const idRows = await tx
    .select({ id: expenses.id })
    .from(expenses)
    .where(and(eq(expenses.groupId, groupId), or(eq(expenses.payerId, guestId), hasShare)));

  for (const ids of splitIntoIdBatches(idRows)) {
    const rows = await tx.select().from(expenses).where(inArray(expenses.id, ids));
    const before = rows.map(toExpenseVersion);
    const after = before.map((version) =>
      reassignExpense(version, new Map([[guestId, claimantId]])),
    );
    await saveReassignedVersions(write, after);
    await moveExpenseSpend(write, currency, before.filter(isActive), after.filter(isActive));
  }
}
