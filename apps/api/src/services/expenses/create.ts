import { listExpenseParticipantIds } from '@pitsplit/shared';
import { getExpenseContent, isRepeatedCreate, presentExpense } from '@pitsplit/shared/server';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { defineQuery, type Database, type Queryable } from '../../db/client';
import { expenses } from '../../db/schema';
import type { Expense, ExpenseInput } from '../../schemas/expenses';
import { listGroupUserIds, requireGroup } from '../groups/access';
import { hashContent } from '../hash';
import { defineInsert } from '../queries/batch';
import { runWrite, type Writer } from '../writes';
import { buildStoredExpense } from './build';
import { applyExpenseEffects } from './effects';
import { toExpenseRow } from './rows';
import { getExpense } from './select';

const selectCreateHash = defineQuery((db) =>
  db
    .select({ createHash: expenses.createHash })
    .from(expenses)
    .where(eq(expenses.id, sql.placeholder('id')))
    .prepare('select_expense_create_hash'),
);

const insertExpenses = defineInsert('insert_expenses', getTableColumns(expenses), (db, rows) =>
  db.insert(expenses).values(rows),
);

export function createExpense(db: Database, writer: Writer, input: ExpenseInput): Promise<Expense> {
  const creatorId = writer.userId;
  const createHash = hashContent(creatorId, getExpenseContent(input));
  const listUserIds = async (source: Queryable) => [
    ...(await listGroupUserIds(source, input.groupId, creatorId)),
    ...listExpenseParticipantIds(input),
  ];

  return runWrite(db, writer, listUserIds, async (write) => {
    const group = await requireGroup(write, input.groupId);
    const [existing] = await selectCreateHash(write.tx).execute({ id: input.id });
    if (write.isReplay || isRepeatedCreate(existing, createHash)) {
      write.markUnchanged();
      return getExpense(write.tx, creatorId, input.id);
    }

    const after = await buildStoredExpense(write, group, input);
    const changeSequence = await write.getChangeSequence();
    await insertExpenses(write.tx, [{ ...toExpenseRow(after, changeSequence), createHash }]);
    await applyExpenseEffects(write, group, { action: 'created', after });
    return presentExpense(after, write.lockedUsers, changeSequence);
  });
}
