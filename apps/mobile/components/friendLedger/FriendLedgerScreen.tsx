import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { FailedWriteNotice } from '@/components/sync/FailedWriteNotice';
import { LoadError } from '@/components/sync/LoadError';
import { MissingRecordScreen } from '@/components/trips/MissingRecordScreen';
import { MonthList } from '@/components/trips/MonthList';
import { TripRow } from '@/components/trips/TripRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { LedgerEntry } from '@/lib/api/generated';
import { parseTripAt, toLocalTime } from '@/lib/dates';
import { useCounterpartyLedger } from '@/lib/ledger/useCounterpartyLedger';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { getItemRecord } from '@/lib/sync/activityItems';
import type { ProjectedActivityItem } from '@/lib/sync/projection/projectLists';
import { BalanceCard } from './BalanceCard';
import { CounterpartyMenu } from './CounterpartyMenu';
import { SettlementRow } from './SettlementRow';
import { SettlementSheet } from './SettlementSheet';
import { SettleUpSheet } from './SettleUpSheet';

function getItemKey(item: ProjectedActivityItem): string {
  return getItemRecord(item).id;
}

function getItemDate(item: ProjectedActivityItem) {
  return item.type === 'trip' ? parseTripAt(item.trip.tripAt) : toLocalTime(item.settlement.paidAt);
}

export function FriendLedgerScreen() {
  const { id: userId } = useLocalSearchParams<{ id: string }>();
  const {
    entry,
    counterparty,
    isRemoved,
    items,
    pagination,
    isHistoryComplete,
    error,
    failedSettlementIds,
  } = useCounterpartyLedger(userId);
  const format = useLedgerFormat();
  const [entryToSettle, setEntryToSettle] = useState<LedgerEntry>();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);

  if (!counterparty) {
    return <MissingRecordScreen title="Player" notFoundTitle="Player not found" error={error} />;
  }
  const { user } = counterparty;
  const userLabel = format.getUserLabel(user);
  const selectedItem = items.find((item) => getItemKey(item) === selectedKey);

  function renderRow(item: ProjectedActivityItem) {
    if (item.type === 'trip')
      return <TripRow trip={item.trip} format={format} otherUserId={userId} />;
    const onPress = () => setSelectedKey(getItemKey(item));
    return (
      <SettlementRow
        settlement={item.settlement}
        otherUser={{ ...user, displayName: userLabel }}
        format={format}
        onPress={onPress}
      />
    );
  }

  function renderStatus() {
    if (!isHistoryComplete) return error ? <LoadError compact error={error} /> : <SkeletonRows />;
    if (items.length > 0) return null;
    return (
      <EmptyState
        compact
        title="No laps together yet"
        message={`Put ${userLabel} in the crew of your next lap and it shows up here.`}
        action={{ label: 'Log a lap', onPress: () => router.dismissTo('/log') }}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      title={userLabel}
      actions={<CounterpartyMenu user={user} entry={entry} format={format} />}
    >
      <MonthList
        items={items}
        getKey={getItemKey}
        getDate={getItemDate}
        renderRow={renderRow}
        pagination={pagination}
        status={renderStatus()}
        header={
          <>
            <ConnectionNotice />
            {failedSettlementIds.map((id) => (
              <FailedWriteNotice key={id} entityId={id} />
            ))}
            <BalanceCard
              counterparty={counterparty}
              entry={entry}
              format={format}
              onSettle={() => setEntryToSettle(entry)}
            />
          </>
        }
      />
      {entryToSettle && (
        <SettleUpSheet
          initialEntry={entryToSettle}
          format={format}
          onDismissed={() => setEntryToSettle(undefined)}
        />
      )}
      {selectedItem?.type === 'settlement' && (
        <SettlementSheet
          key={selectedKey}
          settlement={selectedItem.settlement}
          counterparty={counterparty}
          isRemoved={isRemoved}
          format={format}
          onDismissed={() => setSelectedKey(null)}
        />
      )}
    </Screen>
  );
}
