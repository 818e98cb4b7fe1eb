import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { DataSource } from '@/lib/session/account';
import { useAccount } from '@/lib/session/AccountContext';
import { projectVehicles } from '@/lib/sync/projection/projectVehiclesAndRoutes';
import { usePendingWrites } from '@/lib/sync/usePendingWrites';
import { listVehicles } from './generated';
import { getQueryKey } from './queryKeys';

export function getVehiclesQuery({ client }: DataSource) {
  return queryOptions({
    queryKey: getQueryKey('vehicles'),
    queryFn: async ({ signal }) => (await listVehicles({ client, signal })).data.vehicles,
  });
}

export function useVehicles() {
  const writes = usePendingWrites();
  const { data, error } = useQuery(getVehiclesQuery(useAccount()));
  const vehicles = useMemo(() => data && projectVehicles(data, writes), [data, writes]);
  return { vehicles, error };
}
