import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/lib/session/AccountContext';
import { getRoutesQuery } from '@/lib/sync/queries';
import { projectRoutes } from '@/lib/sync/resources/routes';
import { usePendingWrites } from './usePendingWrites';

export function useRoutes() {
  const writes = usePendingWrites();
  const { data, error } = useQuery(getRoutesQuery(useAccount()));
  const routes = useMemo(() => data && projectRoutes(data, writes), [data, writes]);
  return { routes, error };
}
