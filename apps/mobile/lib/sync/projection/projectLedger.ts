import { getResource } from '../pendingWrite';
import type { CachedLedger } from '../records';
import { LedgerDraft, type ProjectedLedgerEntry } from './LedgerDraft';
import type { TrackedWrite } from './trackWrites';

export type { ProjectedLedgerEntry };

export interface ProjectedLedger extends Pick<CachedLedger, 'totals' | 'recentSettlements'> {
  entries: ProjectedLedgerEntry[];
  ledgerSequence?: number;
}

/** The server's ledger plus each pending write that it does not include yet. */
export function projectLedger(
  ledger: CachedLedger,
  writes: readonly TrackedWrite[],
  userId: string,
): ProjectedLedger {
  const draft = new LedgerDraft(ledger, userId);
  const appliedWriteIds = new Set(ledger.appliedWriteIds);
  for (const write of writes) {
    if (write.state !== 'pending') continue;
    getResource(write).projectLedger?.(draft, write, appliedWriteIds.has(write.id));
  }
  const ledgerSequence = ledger.changeSequence ?? undefined;
  return {
    entries: [...draft.entriesByUserId.values()].map((entry) => ({ ...entry, ledgerSequence })),
    ledgerSequence,
    totals: draft.totals,
    recentSettlements: ledger.recentSettlements.filter(
      ({ id }) => !draft.settlementsById.get(id)?.voidedAt,
    ),
  };
}
