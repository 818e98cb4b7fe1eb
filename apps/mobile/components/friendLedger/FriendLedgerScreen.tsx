import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { GuestBalances } from '@/components/friends/GuestBalances';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { FailedWriteNotice } from '@/components/sync/FailedWriteNotice';
import { LoadError } from '@/components/sync/LoadError';
import { MissingRecordScreen } from '@/components/trips/MissingRecordScreen';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { LedgerEntry } from '@/lib/api/generated';
import { findPairVoidRestriction, includeCounterparty } from '@/lib/ledger/settlements';
import { useCounterpartyLedger } from '@/lib/ledger/useCounterpartyLedger';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useLedger } from '@/lib/queries/ledger';
import { getItemRecord } from '@/lib/sync/listItems';
import { ActivityList } from './ActivityList';
import { AddAsFriendButton } from './AddAsFriendButton';
import { BalanceCard } from './BalanceCard';
import { CounterpartyMenu } from './CounterpartyMenu';
import { SettlementSheet } from './SettlementSheet';
import { SettleUpSheet } from './SettleUpSheet';
import { SharedGroups } from './SharedGroups';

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
  const selectedItem = items.find((item) => getItemRecord(item).id === selectedKey);
  const selectedSettlement =
    selectedItem?.type === 'settlement' &&
    includeCounterparty(selectedItem.settlement, counterparty);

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
      <ActivityList
        items={items}
        counterparty={counterparty}
        entry={entry}
        isLoaded={isHistoryComplete}
        format={format}
        onOpenSettlement={setSelectedKey}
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
