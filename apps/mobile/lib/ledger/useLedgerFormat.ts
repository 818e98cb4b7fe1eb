import type { DistanceUnit } from '@pitsplit/shared';
import { useMemo } from 'react';
import { usePreferences } from '@/lib/queries/profile';
import { useAccount } from '@/lib/session/AccountContext';
import { useTripTitler, type TripTitler } from '@/lib/trips/useTripTitler';
import type { UserLabeler } from '@/lib/users/userLabels';
import { useUserLabeler } from '@/lib/users/useUserLabeler';
import { useMoneyFormatter, type MoneyFormatter } from './useMoneyFormatter';

/** What a list row needs to format a record for the viewer. */
export interface LedgerFormat {
  viewerId: string;
  distanceUnit: DistanceUnit;
  formatAmount: MoneyFormatter;
  getUserLabel: UserLabeler;
  getTripTitle: TripTitler;
}

export function useLedgerFormat(): LedgerFormat {
  const { userId: viewerId } = useAccount();
  const { distanceUnit } = usePreferences();
  const formatAmount = useMoneyFormatter();
  const getUserLabel = useUserLabeler();
  const getTripTitle = useTripTitler();
  return useMemo(
    () => ({ viewerId, distanceUnit, formatAmount, getUserLabel, getTripTitle }),
    [viewerId, distanceUnit, formatAmount, getUserLabel, getTripTitle],
  );
}
