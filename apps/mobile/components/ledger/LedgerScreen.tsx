import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Wordmark } from '@/components/arcade/Wordmark';
import { GuestSheet } from '@/components/friends/GuestSheet';
import { MonthsLinkRow } from '@/components/months/MonthsLinkRow';
import { NewActivityRow } from '@/components/notifications/NewActivityRow';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { RecoveryReminder } from '@/components/recovery/RecoveryReminder';
import { RepeatTripSection } from '@/components/repeat/RepeatTripSection';
import { LoadError } from '@/components/sync/LoadError';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCard, SkeletonRows } from '@/components/ui/Skeleton';
import { findCreationRestriction } from '@/lib/groups/restrictions';
import { listOpenBalances } from '@/lib/ledger/balances';
import { useLedger } from '@/lib/queries/ledger';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useAccount } from '@/lib/session/AccountContext';
import type { ProjectedLedger } from '@/lib/sync/projection/projectLedger';
import { spacing } from '@/lib/theme/tokens';
import { AddGroupSheet } from './AddGroupSheet';
import { EmptyLedger } from './EmptyLedger';
import { EntryList } from './EntryList';
import { FirstTripRow } from './FirstTripRow';
import { GroupList } from './GroupList';
import { LedgerHero } from './LedgerHero';
import { RecentTrips } from './RecentTrips';

function openAddFriend() {
  router.push('/add-friend');
}

function isLedgerEmpty({ entries, groups }: ProjectedLedger): boolean {
  return entries.length === 0 && groups.length === 0;
}

function LedgerContent({ ledger }: { ledger: ProjectedLedger }) {
  const format = useLedgerFormat();
  const [isAddingGroup, setIsAddingGroup] = useState(false);
  const { entries, groups } = ledger;
  const isEmpty = isLedgerEmpty(ledger);
  const openGroupSheet = () => setIsAddingGroup(true);

  return (
    <>
      <SyncNotice />
      {isEmpty ? (
        <EmptyLedger />
      ) : (
        <LedgerHero ledger={ledger} formatAmount={format.formatAmount} />
      )}
      <NewActivityRow />
      {!isEmpty && <RepeatTripSection />}
      {groups.length > 0 && <GroupList groups={groups} format={format} onAdd={openGroupSheet} />}
      {entries.length > 0 && <EntryList entries={entries} format={format} />}
      <RecoveryReminder hasBalance={listOpenBalances(ledger).length > 0} />
      {(ledger.totals.tripCount > 0 || groups.length > 0) && <MonthsLinkRow />}
      <RecentTrips format={format} canLogTrip={entries.length > 0} />
      {groups.length === 0 && (
        <ListGroup>
          {isEmpty && <FirstTripRow />}
          <ListRow
            chevron
            icon="account-group-outline"
            accessibilityLabel="Start or join a group"
            title="Road trip or carpool?"
            subtitle="Start or join a group"
            onPress={openGroupSheet}
          />
        </ListGroup>
      )}
      <AddGroupSheet
        visible={isAddingGroup}
        restriction={findCreationRestriction(groups)}
        onClose={() => setIsAddingGroup(false)}
      />
    </>
  );
}

export function LedgerScreen() {
  const { engine } = useAccount();
  const { ledger, error } = useLedger();
  const [isAddingGuest, setIsAddingGuest] = useState(false);

  return (
    <Screen
      title={<Wordmark />}
      showBack={false}
      onRefresh={engine.requestSync}
      actions={
        <>
          <NotificationBell />
          <IconButton
            icon="calculator"
            label="Quick calculator"
            onPress={() => router.push('/calculator')}
          />
          <IconButton icon="account-plus" label="Add friend" onPress={openAddFriend} />
        </>
      }
      footer={
        ledger &&
        isLedgerEmpty(ledger) && (
          <View style={styles.emptyActions}>
            <Button label="Add a friend" onPress={openAddFriend} />
            <Button
              variant="text"
              label="No app? Add them as a guest"
              onPress={() => setIsAddingGuest(true)}
            />
          </View>
        )
      }
    >
      {ledger && <LedgerContent ledger={ledger} />}
      {!ledger && error && <LoadError error={error} />}
      {!ledger && !error && (
        <>
          <SkeletonCard height={180} />
          <SkeletonRows />
        </>
      )}
      <GuestSheet
        visible={isAddingGuest}
        onClose={() => setIsAddingGuest(false)}
        onSaved={({ id }) => router.navigate({ pathname: '/log', params: { participantId: id } })}
      />
    </Screen>
  );
}

// The text button's 44-point target extends into the footer's padding.
const styles = StyleSheet.create({ emptyActions: { marginBottom: -spacing.sm } });
