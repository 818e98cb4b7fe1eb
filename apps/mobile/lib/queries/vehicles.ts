import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { DataSource } from '@/lib/session/account';
import { useAccount } from '@/lib/session/AccountContext';
import { projectVehicles } from '@/lib/sync/projection/projectVehiclesAndRoutes';
import { usePendingWrites } from './usePendingWrites';
import { listVehicles } from '@/lib/api/generated';
import { getQueryKey } from '@/lib/sync/queryKeys';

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
