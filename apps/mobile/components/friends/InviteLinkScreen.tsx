import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { setPendingInviteCode } from '@/lib/invite/pendingInvite';
import { useNeedsName } from '@/lib/profile/useNeedsName';

/** Hands the link's code to the tabs, which mount only once the user has a name, and then leaves. */
export function InviteLinkScreen() {
  const { code } = useLocalSearchParams<{ code: string }>();
  const needsName = useNeedsName();

  useFocusEffect(
    useCallback(() => {
      if (router.canGoBack()) router.back();
      else router.replace(needsName ? '/name-entry' : '/');
      setPendingInviteCode(code);
    }, [code, needsName]),
  );

  return null;
}
