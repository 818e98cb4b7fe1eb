import { useMemo, useState } from 'react';
import { MonthList, type MonthListFrameProps } from '@/components/trips/MonthList';
import { useCaptionSeparator } from '@/components/ui/useCaptionSeparator';
import type { LedgerEntry } from '@/lib/api/generated';
import { formatDayInMonth } from '@/lib/dates';
import { describeRunningBalance } from '@/lib/ledger/balances';
import {
  findLastIncompleteDay,
  getEntryDate,
  isMonthLoaded,
  listContiguousEntries,
} from '@/lib/ledger/entries';
import { groupByMonth } from '@/lib/ledger/groupByMonth';
import {
  calculateRunningBalances,
  describePairMonth,
  listMonthRows,
  type ActivityRow,
} from '@/lib/ledger/pairActivity';
import { includeCounterparty } from '@/lib/ledger/settlements';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { getItemRecord } from '@/lib/sync/listItems';
import type { ProjectedActivityItem } from '@/lib/sync/projection/projectLists';
import type { Counterparty } from '@/lib/sync/records';
import { CollapsedTripsRow } from './CollapsedTripsRow';
import { PairTripRow } from './PairTripRow';
import { SettlementRow } from './SettlementRow';

interface ActivityListProps extends MonthListFrameProps {
  items: ProjectedActivityItem[];
  counterparty: Counterparty;
  /** Undefined for a settled user who is not a friend. */
  entry: LedgerEntry | undefined;
  /** False while `items` holds only the queued ones of a longer history. */
  isLoaded: boolean;
  format: LedgerFormat;
  onOpenSettlement: (settlementId: string) => void;
}

function getRowKey(row: ActivityRow): string {
  return row.type === 'toggle' ? row.month : getItemRecord(row).id;
}

/** A pair's trips and settlements by month, each with the balance that it left. */
export function ActivityList(props: ActivityListProps) {
  const { items, counterparty, entry, isLoaded, format, onOpenSettlement, ...frameProps } = props;
  const { viewerId, formatAmount } = format;
  const separator = useCaptionSeparator();
  const userId = counterparty.user.id;
  const pair = useMemo(() => ({ viewerId, userId }), [viewerId, userId]);
  const isComplete = isLoaded && !frameProps.pagination.hasNextPage;
  const [expandedMonths, setExpandedMonths] = useState<Partial<Record<string, boolean>>>({});

  const balancesById = useMemo(
    () =>
      calculateRunningBalances(
        listContiguousEntries(items, isComplete),
        entry?.balances ?? [],
        pair,
      ),
    [items, isComplete, entry, pair],
  );
  const sections = useMemo(() => {
    const lastIncompleteDay = findLastIncompleteDay(items, isComplete);
    return groupByMonth(items, getEntryDate).map(({ key, title, data }) => ({
      key,
      title,
      detail: isMonthLoaded(key, lastIncompleteDay)
        ? describePairMonth(data, pair, formatAmount)
        : undefined,
      data: listMonthRows(key, data, pair, expandedMonths[key] ?? false),
    }));
  }, [items, isComplete, pair, expandedMonths, formatAmount]);

  function renderRow(row: ActivityRow) {
    if (row.type === 'toggle') {
      const toggleMonth = () =>
        setExpandedMonths({ ...expandedMonths, [row.month]: !row.isExpanded });
      return (
        <CollapsedTripsRow
          tripCount={row.tripCount}
          isExpanded={row.isExpanded}
          onPress={toggleMonth}
        />
      );
    }
    const balance = balancesById.get(getRowKey(row));
    const rowProps = {
      day: formatDayInMonth(getEntryDate(row)),
      caption: balance && describeRunningBalance(balance, formatAmount, separator),
      format,
    };
    if (row.type === 'trip')
      return <PairTripRow {...rowProps} trip={row.trip} otherUserId={userId} />;
    return (
      <SettlementRow
        {...rowProps}
        settlement={includeCounterparty(row.settlement, counterparty)}
        onPress={() => onOpenSettlement(row.settlement.id)}
      />
    );
  }

  return <MonthList {...frameProps} sections={sections} getKey={getRowKey} renderRow={renderRow} />;
}
