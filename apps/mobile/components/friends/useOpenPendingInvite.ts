import { router } from 'expo-router';
import { useEffect } from 'react';
import { setPendingInviteCode, usePendingInviteStore } from '@/lib/invite/pendingInvite';

/** Opens the landing of an invite link, which may have had to wait for the user's name. */
export function useOpenPendingInvite(): void {
  const code = usePendingInviteStore((state) => state.code);
  useEffect(() => {
    if (code === null) return;
    setPendingInviteCode(null);
    router.push({ pathname: '/accept-invite', params: { code } });
  }, [code]);
}
