import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { DataSource } from '@/lib/session/account';
import { useAccount } from '@/lib/session/AccountContext';
import { projectRoutes } from '@/lib/sync/projection/projectVehiclesAndRoutes';
import { usePendingWrites } from './usePendingWrites';
import { listRoutes } from '@/lib/api/generated';
import { getQueryKey } from '@/lib/sync/queryKeys';

export function getRoutesQuery({ client }: DataSource) {
  return queryOptions({
    queryKey: getQueryKey('routes'),
    queryFn: async ({ signal }) => (await listRoutes({ client, signal })).data.routes,
  });
}

export function useRoutes() {
  const writes = usePendingWrites();
  const { data, error } = useQuery(getRoutesQuery(useAccount()));
  const routes = useMemo(() => data && projectRoutes(data, writes), [data, writes]);
  return { routes, error };
}
