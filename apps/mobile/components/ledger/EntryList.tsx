import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncTag } from '@/components/sync/SyncTag';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { Section } from '@/components/ui/Section';
import { usePreferences } from '@/lib/queries/profile';
import {
  describeBalanceDirection,
  getBalanceTone,
  isEntryOpen,
  sortLedgerEntries,
  sumGuestBalances,
} from '@/lib/ledger/balances';
import { describeRelation, describeSharedTrips } from '@/lib/ledger/counterparties';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedLedgerEntry } from '@/lib/sync/projection/projectLedger';
import { spacing } from '@/lib/theme/tokens';

/** Beyond this many rows, entries with no open balance are behind "Show all". */
const COLLAPSED_ROW_COUNT = 8;

interface EntryListProps {
  entries: ProjectedLedgerEntry[];
  format: LedgerFormat;
}

export function EntryList({ entries, format }: EntryListProps) {
  const { formatAmount, getUserLabel } = format;
  const { currency: defaultCurrency } = usePreferences();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = sortLedgerEntries(entries).filter(
    (entry, index) => isExpanded || index < COLLAPSED_ROW_COUNT || isEntryOpen(entry),
  );
  const expandAction = { label: `Show all ${entries.length}`, onPress: () => setIsExpanded(true) };

  function renderEntry(entry: ProjectedLedgerEntry) {
    const { user, kind, isFriend, tripCount, isPending } = entry;
    const balances = isEntryOpen(entry)
      ? entry.balances
      : [{ currency: defaultCurrency, netCents: 0 }];
    return (
      <ListRow
        key={user.id}
        testID="ledger-entry"
        leading={<UserAvatar userId={user.id} kind={kind} />}
        title={getUserLabel(user)}
        tag={isPending && <SyncTag state="pending" />}
        subtitle={[
          describeRelation(kind, isFriend, entry.isBlocked),
          describeSharedTrips(tripCount),
        ]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          <View style={styles.amounts}>
            {balances.map(({ currency, netCents }) => (
              <RowAmount
                key={currency}
                value={formatAmount(Math.abs(netCents), currency)}
                caption={describeBalanceDirection(netCents)}
                tone={getBalanceTone(netCents)}
              />
            ))}
            {sumGuestBalances(entry, defaultCurrency).map(({ currency, cents, caption }) => (
              <RowAmount
                key={`${currency} ${caption}`}
                value={formatAmount(cents, currency)}
                caption={caption}
              />
            ))}
          </View>
        }
        onPress={() => router.push(`/users/${user.id}`)}
      />
    );
  }

  return (
    <Section
      title="Players"
      action={visibleEntries.length < entries.length ? expandAction : undefined}
    >
      <ListGroup>{visibleEntries.map(renderEntry)}</ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The gap keeps each direction with its own amount.
  amounts: { maxWidth: '100%', alignItems: 'flex-end', gap: spacing.sm },
});
