import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/lib/session/AccountContext';
import { getVehiclesQuery } from '@/lib/sync/queries';
import { projectVehicles } from '@/lib/sync/resources/vehicles';
import { usePendingWrites } from './usePendingWrites';

export function useVehicles() {
  const writes = usePendingWrites();
  const { data, error } = useQuery(getVehiclesQuery(useAccount()));
  const vehicles = useMemo(() => data && projectVehicles(data, writes), [data, writes]);
  return { vehicles, error };
}
