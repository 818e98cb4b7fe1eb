import { usePathname } from 'expo-router';
import { useState } from 'react';
import { useLedger } from '@/lib/queries/ledger';

/** Long enough to read the balances and what is new before a celebration covers them. */
const LEDGER_DELAY_MS = 2500;
/** Lets a screen transition or a closing overlay finish first. */
const LEADERBOARD_DELAY_MS = 300;

/**
 * How long the current screen stays uncovered before a celebration, or null if it allows none.
 * Only Ledger and Leaderboard do, which have no form to interrupt, and only once Ledger has shown
 * the balances.
 */
export function useCelebrationDelayMs(): number | null {
  const pathname = usePathname();
  const isLedgerShown = useLedger().ledger !== undefined && pathname === '/';
  const [hasShownLedger, setHasShownLedger] = useState(false);
  if (isLedgerShown && !hasShownLedger) setHasShownLedger(true);

  if (isLedgerShown) return LEDGER_DELAY_MS;
  return hasShownLedger && pathname === '/leaderboard' ? LEADERBOARD_DELAY_MS : null;
}
