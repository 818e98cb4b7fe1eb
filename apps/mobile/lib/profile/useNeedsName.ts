import { useProfile } from '@/lib/queries/profile';

/** False while the profile is unknown, so a stored token reaches Home without the server. */
export function useNeedsName(): boolean {
  return useProfile().data?.displayName === null;
}
