import { useInfiniteQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { listExpenseRevisions, type Expense } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { CURSOR_PAGINATION, getRequestOptions } from '@/lib/sync/queries';
import { getQueryKey } from '@/lib/sync/queryKeys';
import { expenseSchema } from '@/lib/sync/records';
import { usePagination } from './pagination';

const PAGE_SIZE = 5;

const revisionSchema = z.object({
  kind: z.enum(['edited', 'deleted']).catch('edited'),
  createdAt: z.string(),
  before: expenseSchema,
  after: expenseSchema,
});

/** An expense's revisions, a page at a time. Each version of the expense starts a new query. */
export function useExpenseRevisions({ id, changedAt, syncState }: Projected<Expense>) {
  const account = useAccount();
  const query = useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: getQueryKey('expenseRevisions', id, changedAt, syncState),
    queryFn: async ({ pageParam: cursor }) => {
      const { data } = await listExpenseRevisions({
        ...getRequestOptions(account),
        path: { id },
        query: { cursor, limit: PAGE_SIZE },
      });
      return { ...data, revisions: account.schemas.listOf(revisionSchema).parse(data.revisions) };
    },
    enabled: changedAt !== null,
    gcTime: 0,
  });
  const revisions = query.data?.pages.flatMap((page) => page.revisions);
  const pagination = usePagination(query);
  return { revisions, error: query.error, isLoading: query.isLoading, pagination };
}
