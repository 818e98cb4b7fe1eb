import { useLocalSearchParams } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/Screen';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import type { GroupMember } from '@/lib/api/generated';
import { findMember, getSubjectName } from '@/lib/groups/members';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useAccount } from '@/lib/session/AccountContext';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { spacing } from '@/lib/theme/tokens';
import { GroupLoader } from '../GroupLoader';
import { TimelineRowView } from '../timeline/TimelineRowView';
import { TimelineStatus } from '../timeline/TimelineStatus';
import { useTimeline } from '../timeline/useTimeline';
import { MemberActions } from './MemberActions';
import { MemberFiguresCard } from './MemberFiguresCard';

function MemberDetail({ group, member }: { group: ProjectedGroup; member: GroupMember }) {
  const format = useLedgerFormat();
  const refreshControl = useRefreshControl(useAccount().engine.requestSync);
  const timeline = useTimeline(group, format, member.user.id);

  return (
    <Screen scroll={false} title={getSubjectName(member.user, format)}>
      <FlatList
        {...timeline.listProps}
        data={timeline.rows}
        renderItem={({ item }) => (
          <TimelineRowView
            row={item}
            group={group}
            format={format}
            memberId={member.user.id}
            onOpenSettlement={timeline.openSettlement}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ConnectionNotice />
            <MemberFiguresCard group={group} member={member} format={format} />
            <MemberActions group={group} member={member} />
          </View>
        }
        ListFooterComponent={
          <TimelineStatus
            timeline={timeline}
            emptyMessage="The laps, costs and payments behind this balance show up here."
          />
        }
        refreshControl={refreshControl}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
      {timeline.settlementSheet}
    </Screen>
  );
}

/** One member's figures in a group, down to the entries, and what can be done about them. */
export function MemberScreen() {
  const { userId } = useLocalSearchParams<{ userId: string }>();

  function renderGroup(group: ProjectedGroup) {
    const member = findMember(group, userId);
    if (member) return <MemberDetail group={group} member={member} />;
    return (
      <Screen title="Member">
        <EmptyState
          scene="mountains"
          title="No longer here"
          message={`They’ve left ${group.name}, or someone has taken over this guest.`}
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </Screen>
    );
  }

  return <GroupLoader>{renderGroup}</GroupLoader>;
}

const styles = StyleSheet.create({ header: { gap: spacing.lg } });
