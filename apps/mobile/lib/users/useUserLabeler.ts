import { createLedgerLabeler, type UserLabeler } from '@pitsplit/shared';
import { useMemo } from 'react';
import { useLedger } from '@/lib/queries/ledger';
import { useAccount } from '@/lib/session/AccountContext';

type LabelerArguments = Parameters<typeof createLedgerLabeler>;

/**
 * Distinguishes the users with equal names among the ledger's entries and groups.
 * It reads the whole ledger, so a list calls it once and passes the labeler to its rows.
 */
export function useUserLabeler(): UserLabeler {
  const { userId } = useAccount();
  const { ledger } = useLedger();
  // Memoized by value, so that a change of balance re-renders no memoized row.
  const argumentsJson = useMemo(() => {
    const { entries = [], groups = [] } = ledger ?? {};
    const memberLists = groups.map(({ members }) =>
      members.filter(({ user }) => user.id !== userId),
    );
    const accounts = memberLists.flat().filter(({ kind }) => kind !== 'guest');
    const labelerArguments: LabelerArguments = [
      [...entries, ...accounts].map(({ user }) => user),
      memberLists.map((members) => members.map(({ user }) => user)),
    ];
    return JSON.stringify(labelerArguments);
  }, [ledger, userId]);
  return useMemo(
    () => createLedgerLabeler(...(JSON.parse(argumentsJson) as LabelerArguments)),
    [argumentsJson],
  );
}
