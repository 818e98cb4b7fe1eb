import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/lib/session/AccountContext';
import { loadDraft, loadRecentLocations } from './storage';

// With `gcTime: 0`, each mount reads storage again.

export function useStoredDraft() {
  const account = useAccount();
  return useQuery({ queryKey: ['tripDraft'], queryFn: () => loadDraft(account), gcTime: 0 });
}

export function useRecentLocations() {
  const account = useAccount();
  return useQuery({
    queryKey: ['recentLocations'],
    queryFn: () => loadRecentLocations(account),
    gcTime: 0,
  });
}
