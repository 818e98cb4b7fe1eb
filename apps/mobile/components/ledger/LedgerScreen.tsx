import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Wordmark } from '@/components/arcade/Wordmark';
import { GuestSheet } from '@/components/friends/GuestSheet';
import { RecoveryReminder } from '@/components/recovery/RecoveryReminder';
import { RepeatTripSection } from '@/components/repeat/RepeatTripSection';
import { LoadError } from '@/components/sync/LoadError';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCard, SkeletonRows } from '@/components/ui/Skeleton';
import { useLedger } from '@/lib/queries/ledger';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useAccount } from '@/lib/session/AccountContext';
import type { ProjectedLedger } from '@/lib/sync/projection/projectLedger';
import { spacing } from '@/lib/theme/tokens';
import { EmptyLedger } from './EmptyLedger';
import { EntryList } from './EntryList';
import { LedgerHero } from './LedgerHero';
import { RecentTrips } from './RecentTrips';
import { TripChangeNotices } from './TripChangeNotices';

function openAddFriend() {
  router.push('/add-friend');
}

function LedgerContent({ ledger }: { ledger: ProjectedLedger }) {
  const format = useLedgerFormat();
  const { entries } = ledger;
  const hasEntries = entries.length > 0;

  return (
    <>
      <SyncNotice />
      {hasEntries ? (
        <LedgerHero ledger={ledger} formatAmount={format.formatAmount} />
      ) : (
        <EmptyLedger />
      )}
      <TripChangeNotices format={format} />
      {hasEntries && <RepeatTripSection />}
      {hasEntries && <EntryList entries={entries} format={format} />}
      <RecoveryReminder hasBalance={entries.some(({ balances }) => balances.length > 0)} />
      <RecentTrips format={format} canLogTrip={hasEntries} />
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
          <IconButton
            icon="calculator"
            label="Quick calculator"
            onPress={() => router.push('/calculator')}
          />
          <IconButton icon="account-plus" label="Add friend" onPress={openAddFriend} />
        </>
      }
      footer={
        ledger?.entries.length === 0 && (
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
