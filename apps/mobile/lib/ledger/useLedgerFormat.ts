import type { DistanceUnit } from '@pitsplit/shared';
import { useMemo } from 'react';
import { usePreferences } from '@/lib/queries/profile';
import { useAccount } from '@/lib/session/AccountContext';
import { useMoneyFormatter, type MoneyFormatter } from './useMoneyFormatter';

/** What a list row needs to word a record for the viewer. */
export interface LedgerFormat {
  viewerId: string;
  distanceUnit: DistanceUnit;
  formatAmount: MoneyFormatter;
}

export function useLedgerFormat(): LedgerFormat {
  const { userId: viewerId } = useAccount();
  const { distanceUnit } = usePreferences();
  const formatAmount = useMoneyFormatter();
  return useMemo(
    () => ({ viewerId, distanceUnit, formatAmount }),
    [viewerId, distanceUnit, formatAmount],
  );
}
