import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { GuestBalances } from '@/components/friends/GuestBalances';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { FailedWriteNotice } from '@/components/sync/FailedWriteNotice';
import { LoadError } from '@/components/sync/LoadError';
import { MissingRecordScreen } from '@/components/trips/MissingRecordScreen';
import { MonthList } from '@/components/trips/MonthList';
import { TripRow } from '@/components/trips/TripRow';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { LedgerEntry } from '@/lib/api/generated';
import { parseTripAt, toLocalTime } from '@/lib/dates';
import { findPairVoidRestriction, includeCounterparty } from '@/lib/ledger/settlements';
import { useCounterpartyLedger } from '@/lib/ledger/useCounterpartyLedger';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useLedger } from '@/lib/queries/ledger';
import { getItemRecord } from '@/lib/sync/listItems';
import type { ProjectedActivityItem } from '@/lib/sync/projection/projectLists';
import { AddAsFriendButton } from './AddAsFriendButton';
import { BalanceCard } from './BalanceCard';
import { CounterpartyMenu } from './CounterpartyMenu';
import { SettlementRow } from './SettlementRow';
import { SettlementSheet } from './SettlementSheet';
import { SettleUpSheet } from './SettleUpSheet';
import { SharedGroups } from './SharedGroups';

function getItemKey(item: ProjectedActivityItem): string {
  return getItemRecord(item).id;
}

function getItemDate(item: ProjectedActivityItem) {
  return item.type === 'trip' ? parseTripAt(item.trip.tripAt) : toLocalTime(item.settlement.paidAt);
}

export function FriendLedgerScreen() {
  const { id: userId, settlementId } = useLocalSearchParams<{
    id: string;
    settlementId?: string;
  }>();
  const {
    entry,
    counterparty,
    sharedGroups,
    paymentDetails,
    isBlocked,
    isRemoved,
    items,
    pagination,
    isHistoryComplete,
    error,
    failedSettlementIds,
  } = useCounterpartyLedger(userId);
  const format = useLedgerFormat();
  const { ledger } = useLedger();
  const [entryToSettle, setEntryToSettle] = useState<LedgerEntry>();
  const [selectedKey, setSelectedKey] = useState(settlementId ?? null);

  if (!counterparty) {
    return <MissingRecordScreen title="Player" notFoundTitle="Player not found" error={error} />;
  }
  const { user, kind } = counterparty;
  const userLabel = format.getUserLabel(user);
  const isAddable = kind === 'account' && !entry?.isFriend && !isBlocked;
  const selectedItem = items.find((item) => getItemKey(item) === selectedKey);
  const selectedSettlement =
    selectedItem?.type === 'settlement' &&
    includeCounterparty(selectedItem.settlement, counterparty);

  const renderRow = (item: ProjectedActivityItem) => {
    if (item.type === 'trip')
      return <TripRow trip={item.trip} format={format} otherUserId={userId} />;
    const onPress = () => setSelectedKey(getItemKey(item));
    return (
      <SettlementRow
        settlement={includeCounterparty(item.settlement, counterparty)}
        format={format}
        onPress={onPress}
      />
    );
  };

  function renderStatus() {
    if (!isHistoryComplete) return error ? <LoadError compact error={error} /> : <SkeletonRows />;
    if (items.length > 0 || isBlocked) return null;
    if (sharedGroups.length > 0) {
      return (
        <BodyText tone="muted" align="center">
          Nothing between you two outside your groups.
        </BodyText>
      );
    }
    return (
      <EmptyState
        compact
        scene="mountains"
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
      actions={
        <CounterpartyMenu
          counterparty={counterparty}
          entry={entry}
          isBlocked={isBlocked}
          format={format}
        />
      }
      footer={
        Boolean(entry?.balances.length) && (
          <Button label="Settle up" onPress={() => setEntryToSettle(entry)} />
        )
      }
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
              isBlocked={isBlocked}
              paymentDetails={paymentDetails}
              format={format}
            />
            {isAddable && <AddAsFriendButton userId={userId} userLabel={userLabel} />}
            {entry && <GuestBalances entry={entry} format={format} />}
            <SharedGroups groups={sharedGroups} format={format} />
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
      {selectedSettlement && (
        <SettlementSheet
          key={selectedKey}
          settlement={selectedSettlement}
          counterparty={counterparty}
          restriction={findPairVoidRestriction(selectedSettlement, {
            viewerId: format.viewerId,
            entries: ledger?.entries ?? [],
            isRemoved,
          })}
          format={format}
          onDismissed={() => setSelectedKey(null)}
        />
      )}
    </Screen>
  );
}
