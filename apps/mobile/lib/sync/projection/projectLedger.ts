import { getResource, isBalanceWrite } from '../pendingWrite';
import type { CachedLedger } from '../documents';
import { projectGroups } from '../resources/groups';
import type { ProjectedGroup } from './GroupDraft';
import { LedgerDraft, type ProjectedLedgerEntry } from './LedgerDraft';
import type { TrackedWrite } from './trackWrites';

export type { ProjectedGroup, ProjectedLedgerEntry };

export interface ProjectedLedger extends Pick<CachedLedger, 'totals' | 'recentSettlements'> {
  entries: ProjectedLedgerEntry[];
  groups: ProjectedGroup[];
  ledgerSequence?: number;
}

/** The server's ledger plus each pending write that it does not include yet. */
export function projectLedger(
  ledger: CachedLedger,
  writes: readonly TrackedWrite[],
  userId: string,
): ProjectedLedger {
  const draft = new LedgerDraft(ledger, projectGroups(ledger.groups, writes), userId);
  const appliedWriteIds = new Set(ledger.appliedWriteIds);
  const pendingWrites = writes.filter(({ state }) => state === 'pending');
  // A fixed write keeps its position, so it can precede the create of a guest whom it names.
  const orderedWrites = [
    ...pendingWrites.filter((write) => !isBalanceWrite(write)),
    ...pendingWrites.filter(isBalanceWrite),
  ];
  for (const write of orderedWrites) {
    getResource(write).projectLedger?.(draft, write, appliedWriteIds.has(write.id));
  }
  const ledgerSequence = ledger.changeSequence ?? undefined;
  return {
    entries: [...draft.entriesByUserId.values()].map((entry) => ({ ...entry, ledgerSequence })),
    groups: [...draft.groupsById.values()].map((group) => ({
      ...group.toProjectedGroup(userId),
      ledgerSequence,
    })),
    ledgerSequence,
    totals: draft.totals,
    recentSettlements: ledger.recentSettlements.filter(
      ({ id }) => !draft.settlementsById.get(id)?.voidedAt,
    ),
  };
}
