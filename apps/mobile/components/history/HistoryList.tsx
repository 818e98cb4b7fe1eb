import { useMemo, useState } from 'react';
import { ExpenseRow } from '@/components/expenses/ExpenseRow';
import { SettlementRow } from '@/components/friendLedger/SettlementRow';
import { MonthList, type MonthListFrameProps } from '@/components/trips/MonthList';
import { formatDayInMonth } from '@/lib/dates';
import {
  describeLoadedMonth,
  describePartlyLoadedMonth,
  findEntryGroup,
} from '@/lib/history/ownAmounts';
import { getEntryDate, isEntryCounted, isMonthLoaded } from '@/lib/ledger/entries';
import { groupByMonth } from '@/lib/ledger/groupByMonth';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useLedger } from '@/lib/queries/ledger';
import { useMonths } from '@/lib/queries/months';
import { getItemRecord } from '@/lib/sync/listItems';
import type { ProjectedGroupEntry } from '@/lib/sync/projection/projectLists';
import { HistorySettlementSheet } from './HistorySettlementSheet';
import { OwnAmount } from './OwnAmount';
import { OwnTripRow } from './OwnTripRow';

interface HistoryListProps extends MonthListFrameProps {
  items: ProjectedGroupEntry[] | undefined;
  lastIncompleteDay: string;
  isFiltered: boolean;
}

export function HistoryList({
  items,
  lastIncompleteDay,
  isFiltered,
  ...frameProps
}: HistoryListProps) {
  const format = useLedgerFormat();
  const groups = useLedger().ledger?.groups;
  const { data: months } = useMonths();
  const [settlementId, setSettlementId] = useState<string | null>(null);
  const openedItem = items?.find((item) => getItemRecord(item).id === settlementId);

  const sections = useMemo(() => {
    function describeMonth(month: string, entries: ProjectedGroupEntry[]) {
      if (isMonthLoaded(month, lastIncompleteDay))
        return describeLoadedMonth(entries, groups ?? [], format);
      const figures = isFiltered ? undefined : months?.find((item) => item.month === month);
      return describePartlyLoadedMonth(entries, figures, format);
    }
    return groupByMonth(items ?? [], getEntryDate).map((section) => ({
      ...section,
      detail: describeMonth(section.key, section.data),
    }));
  }, [items, lastIncompleteDay, isFiltered, groups, months, format]);

  function renderRow(item: ProjectedGroupEntry) {
    const group = findEntryGroup(item, groups ?? []);
    const rowProps = { day: formatDayInMonth(getEntryDate(item)), format };
    if (item.type === 'trip') return <OwnTripRow {...rowProps} trip={item.trip} group={group} />;
    if (item.type === 'settlement') {
      return (
        <SettlementRow
          {...rowProps}
          settlement={item.settlement}
          groupName={group?.name}
          onPress={() => setSettlementId(item.settlement.id)}
        />
      );
    }
    return (
      <ExpenseRow
        {...rowProps}
        expense={item.expense}
        group={group ?? item.expense}
        groupName={group?.name}
        trailing={
          <OwnAmount entry={item} group={group} isCounted={isEntryCounted(item)} format={format} />
        }
      />
    );
  }

  return (
    <>
      <MonthList
        {...frameProps}
        sections={sections}
        getKey={(item) => getItemRecord(item).id}
        renderRow={renderRow}
      />
      {openedItem?.type === 'settlement' && (
        <HistorySettlementSheet
          key={settlementId}
          settlement={openedItem.settlement}
          format={format}
          onDismissed={() => setSettlementId(null)}
        />
      )}
    </>
  );
}
