import { Notice } from '@/components/ui/Notice';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { useLedger } from '@/lib/queries/ledger';
import { findResolution } from '@/lib/sync/findResolution';
import type { PendingWrite } from '@/lib/sync/pendingWrite';

/** Why the server refused `write`, without the actions of the Sync screen. */
export function RefusalNotice({ write }: { write: PendingWrite }) {
  const { reason } = findResolution(write, useLedger().ledger, useMoneyFormatter());
  return <Notice kind="error" title="Not saved" message={reason} />;
}
