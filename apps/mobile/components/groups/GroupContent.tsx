import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { FailedWriteNotice } from '@/components/sync/FailedWriteNotice';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useAccount } from '@/lib/session/AccountContext';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';
import { BalancesTab } from './balances/BalancesTab';
import { GroupHero } from './GroupHero';
import { TimelineRowView } from './timeline/TimelineRowView';
import { TimelineShortcuts } from './timeline/TimelineShortcuts';
import { TimelineStatus } from './timeline/TimelineStatus';
import { useTimeline } from './timeline/useTimeline';

const TABS = [
  { value: 'balances', label: 'Balances' },
  { value: 'timeline', label: 'Timeline' },
] as const;
type Tab = (typeof TABS)[number]['value'];

const TABS_ROW = { type: 'tabs', key: 'tabs' } as const;
const SHORTCUTS_ROW = { type: 'shortcuts', key: 'shortcuts' } as const;
/** The list's header has index 0. */
const STICKY_INDICES = [1];

/** The hero and the two tabs in one virtualised list, so that the tabs stay in view on scrolling. */
export function GroupContent({ group }: { group: ProjectedGroup }) {
  const styles = useStyles();
  const format = useLedgerFormat();
  const refreshControl = useRefreshControl(useAccount().engine.requestSync);
  const params = useLocalSearchParams<{ tab?: string }>();
  const [tab, setTab] = useState<Tab>(params.tab === 'timeline' ? 'timeline' : 'balances');
  const timeline = useTimeline(group, format);
  const isTimeline = tab === 'timeline';
  const rows = useMemo(
    () => (isTimeline ? [TABS_ROW, SHORTCUTS_ROW, ...timeline.rows] : [TABS_ROW]),
    [isTimeline, timeline.rows],
  );

  function renderRow({ item: row }: { item: (typeof rows)[number] }) {
    if (row.type === 'tabs') {
      return (
        <View style={styles.tabs}>
          <SegmentedControl
            role="tab"
            label="Group view"
            options={TABS}
            value={tab}
            onChange={setTab}
          />
        </View>
      );
    }
    if (row.type === 'shortcuts') {
      return <TimelineShortcuts group={group} entries={timeline.entries} format={format} />;
    }
    return (
      <TimelineRowView
        row={row}
        group={group}
        format={format}
        onOpenSettlement={timeline.openSettlement}
      />
    );
  }

  return (
    <>
      <FlatList
        {...timeline.listProps}
        testID="group-list"
        data={rows}
        renderItem={renderRow}
        stickyHeaderIndices={STICKY_INDICES}
        onEndReached={isTimeline ? timeline.listProps.onEndReached : undefined}
        ListHeaderComponent={
          <View style={styles.header}>
            {group.syncState === 'failed' ? (
              <FailedWriteNotice entityId={group.id} />
            ) : (
              <SyncNotice />
            )}
            <GroupHero group={group} formatAmount={format.formatAmount} />
          </View>
        }
        ListFooterComponent={
          isTimeline ? (
            <TimelineStatus
              timeline={timeline}
              emptyMessage="Laps, costs and payments show up here by day, on everyone’s phone."
            />
          ) : (
            <BalancesTab group={group} format={format} />
          )
        }
        refreshControl={refreshControl}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
      {timeline.settlementSheet}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { gap: spacing.lg, paddingBottom: spacing.xs },
  tabs: { paddingVertical: spacing.sm, backgroundColor: colors.background },
}));
