import { hasAmbiguousSymbol, type CurrencyCode } from '@pitsplit/shared';
import { usePreferences } from '@/lib/queries/profile';
import { useCurrenciesInUse } from '@/lib/ledger/useMoneyFormatter';
import { useAccount } from '@/lib/session/AccountContext';
import type { TripFormat } from './costLines';

export function useTripFormat(currency: CurrencyCode): TripFormat {
  return {
    viewerId: useAccount().userId,
    distanceUnit: usePreferences().distanceUnit,
    showCode: hasAmbiguousSymbol(currency, useCurrenciesInUse()),
  };
}
