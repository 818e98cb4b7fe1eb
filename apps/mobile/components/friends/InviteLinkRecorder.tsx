import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { setPendingInviteCode } from '@/lib/invite/pendingInvite';

const INVITE_PATH_PATTERN = /^\/invite\/([^/]+)$/;

/** Stores the code of an invite link while no navigator, and so no `InviteLinkScreen`, is mounted. */
export function InviteLinkRecorder() {
  const code = INVITE_PATH_PATTERN.exec(usePathname())?.[1];
  useEffect(() => {
    if (code !== undefined) setPendingInviteCode(code);
  }, [code]);
  return null;
}
