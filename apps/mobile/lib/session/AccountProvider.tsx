import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useBackgroundSync } from './useBackgroundSync';
import type { Account } from './account';
import { AccountContext } from './AccountContext';

export function AccountProvider({ account, children }: { account: Account; children: ReactNode }) {
  useBackgroundSync(account);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
