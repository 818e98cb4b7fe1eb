import { useMemo, useState } from 'react';
import { SettlementSheet } from '@/components/friendLedger/SettlementSheet';
import { findGroupVoidRestriction } from '@/lib/groups/restrictions';
import { getMemberEffect, groupEntriesByDay, listTimelineRows } from '@/lib/groups/timeline';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useGroupEntries } from '@/lib/queries/groups';
import { getItemRecord } from '@/lib/sync/listItems';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';

const INITIAL_ROW_COUNT = 14;
/** In screen heights, the visible one included. */
const RENDER_WINDOW_SIZE = 7;

/**
 * The rows of a group's entries by day, the props of the `FlatList` that shows them, and the sheet
 * of the opened settlement. `memberId` keeps only the entries that move that member's figures.
 */
export function useTimeline(group: ProjectedGroup, format: LedgerFormat, memberId?: string) {
  const { items, knownItems: entries, error, pagination } = useGroupEntries(group.id);
  const [settlementId, setSettlementId] = useState<string | null>(null);
  const isLoaded = items !== undefined;
  const isComplete = isLoaded && !pagination.hasNextPage;
  const rows = useMemo(() => {
    const visibleEntries = entries.filter((entry) => !memberId || getMemberEffect(entry, memberId));
    const days = groupEntriesByDay(visibleEntries, isComplete);
    return listTimelineRows(memberId ? days.map((day) => ({ ...day, totals: null })) : days);
  }, [entries, isComplete, memberId]);
  const openedEntry = entries.find((entry) => getItemRecord(entry).id === settlementId);

  return {
    entries,
    rows,
    isLoaded,
    isComplete,
    error,
    pagination,
    listProps: {
      initialNumToRender: INITIAL_ROW_COUNT,
      windowSize: RENDER_WINDOW_SIZE,
      onEndReached: pagination.isNextPageError ? undefined : pagination.loadNextPage,
      onEndReachedThreshold: 1,
    },
    openSettlement: setSettlementId,
    settlementSheet: openedEntry?.type === 'settlement' && (
      <SettlementSheet
        key={settlementId}
        settlement={openedEntry.settlement}
        restriction={findGroupVoidRestriction(openedEntry.settlement, group, format)}
        format={format}
        onDismissed={() => setSettlementId(null)}
      />
    ),
  };
}

export type Timeline = ReturnType<typeof useTimeline>;
