import { useMemo } from 'react';
import type { UserSummary } from '@/lib/api/generated';
import { useLedger } from '@/lib/queries/ledger';
import { createUserLabeler, type UserLabeler } from './userLabels';

/**
 * Distinguishes the users with equal names among the ledger's entries.
 * It reads the whole ledger, so a list calls it once and passes the labeler to its rows.
 */
export function useUserLabeler(): UserLabeler {
  const { ledger } = useLedger();
  // Memoized by value, so that a change of balance re-renders no memoized row.
  const usersJson = JSON.stringify(ledger?.entries.map(({ user }) => user) ?? []);
  return useMemo(() => createUserLabeler(JSON.parse(usersJson) as UserSummary[]), [usersJson]);
}
