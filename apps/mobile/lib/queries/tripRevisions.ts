import { useInfiniteQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { listTripRevisions, type Trip } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { CURSOR_PAGINATION, getRequestOptions } from '@/lib/sync/queries';
import { getQueryKey } from '@/lib/sync/queryKeys';
import { tripSchema } from '@/lib/sync/records';
import { usePagination } from './pagination';

/** The first page is short, because Trip Detail shows the participants below it. */
const FIRST_PAGE_SIZE = 3;
const LATER_PAGE_SIZE = 20;

const revisionSchema = z.object({
  kind: z.enum(['edited', 'deleted']).catch('edited'),
  createdAt: z.string(),
  before: tripSchema,
  after: tripSchema,
});

/** A trip's revisions, a page at a time. Each version of the trip starts a new query. */
export function useTripRevisions({ id, changedAt, status, syncState }: Projected<Trip>) {
  const account = useAccount();
  const query = useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: getQueryKey('tripRevisions', id, changedAt, syncState),
    queryFn: async ({ pageParam: cursor }) => {
      const { data } = await listTripRevisions({
        ...getRequestOptions(account),
        path: { id },
        query: { cursor, limit: cursor ? LATER_PAGE_SIZE : FIRST_PAGE_SIZE },
      });
      return { ...data, revisions: account.schemas.listOf(revisionSchema).parse(data.revisions) };
    },
    enabled: changedAt !== null && status !== 'removed',
    gcTime: 0,
  });
  const pagination = usePagination(query);
  return { pages: query.data?.pages, error: query.error, isLoading: query.isLoading, pagination };
}
