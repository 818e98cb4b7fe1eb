import { useLayoutEffect } from 'react';
import { BadgeCelebrationHost } from '@/components/badges/BadgeCelebrationHost';
import { useHasElapsed } from '@/components/boot/useHasElapsed';
import { FailedWriteToast } from '@/components/sync/FailedWriteToast';
import { ThemeRoot } from '@/components/ui/ThemeRoot';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/createApiClient';
import { useProfile } from '@/lib/queries/profile';
import type { Account } from '@/lib/session/account';
import { useAccount } from '@/lib/session/AccountContext';
import { CrashBoundary } from './CrashBoundary';
import { RootStack } from './RootStack';

interface AccountAppProps {
  isBootVisible: boolean;
  /** Called once the profile is known, has failed to load, or has taken too long. */
  onReady: (account: Account) => void;
}

/** The navigator of the open account. It mounts once the first screen can be chosen. */
export function AccountApp({ isBootVisible, onReady }: AccountAppProps) {
  const account = useAccount();
  const { data: profile, isFetched } = useProfile();
  // A sync restarts the profile request, so the request's own timeout does not bound the wait.
  const hasTimedOut = useHasElapsed(REQUEST_TIMEOUT_MS);
  const isReady = profile !== undefined || isFetched || hasTimedOut;

  useLayoutEffect(() => {
    if (isReady) onReady(account);
  }, [account, isReady, onReady]);

  return (
    <CrashBoundary>
      <ThemeRoot>
        {isReady && <RootStack />}
        <FailedWriteToast />
        {!isBootVisible && profile?.displayName ? <BadgeCelebrationHost /> : null}
      </ThemeRoot>
    </CrashBoundary>
  );
}
