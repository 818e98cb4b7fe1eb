import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { AmountText } from '@/components/ui/AmountText';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { GroupMember } from '@/lib/api/generated';
import { describeMemberNet } from '@/lib/groups/describeGroup';
import { getSubjectName, sortMembersByNet } from '@/lib/groups/members';
import { getBalanceTone } from '@/lib/ledger/balances';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { spacing } from '@/lib/theme/tokens';
import { openMember } from '../navigation';
import { NetBar } from './NetBar';

/** Beyond this many members, the rest are behind "Show all", so that the payments stay near. */
const COLLAPSED_ROW_COUNT = 8;
/** An upper estimate for a bold 15-point digit. Equal column widths keep the bars' axes in line. */
const CHARACTER_WIDTH = 9.5;

interface MemberBarsProps {
  group: ProjectedGroup;
  format: LedgerFormat;
}

export function MemberBars({ group, format }: MemberBarsProps) {
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const members = sortMembersByNet(group.members, format.viewerId);
  const visibleMembers = members.filter(
    ({ user }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || user.id === format.viewerId,
  );
  const formatNet = ({ netCents }: GroupMember) =>
    format.formatAmount(netCents, group.currency, { showSign: true });
  const maxCents = Math.max(...members.map(({ netCents }) => Math.abs(netCents)));
  const amountWidth = CHARACTER_WIDTH * Math.max(...members.map((item) => formatNet(item).length));

  function renderMember(member: GroupMember) {
    const { user, kind, netCents, isFormer } = member;
    const name = getSubjectName(user, format) + (isFormer ? ' (left)' : '');
    const amount = format.formatAmount(Math.abs(netCents), group.currency);
    const netText = `${describeMemberNet(member, format.viewerId)} ${amount}`;
    return (
      <Touchable
        key={user.id}
        testID="member-balance"
        aria-label={user.id === format.viewerId ? netText : `${name}: ${netText}`}
        style={[styles.row, isLargeText && styles.wrapped]}
        onPress={() => openMember(group.id, user.id)}
      >
        <UserAvatar userId={user.id} kind={kind} size={24} />
        <BodyText bold numberOfLines={2} style={isLargeText ? styles.wideName : styles.name}>
          {name}
        </BodyText>
        <View style={styles.bar}>
          <NetBar netCents={netCents} maxCents={maxCents} />
        </View>
        <AmountText tone={getBalanceTone(netCents)} style={!isLargeText && { width: amountWidth }}>
          {formatNet(member)}
        </AmountText>
      </Touchable>
    );
  }

  return (
    <Card flush style={styles.card}>
      {visibleMembers.map(renderMember)}
      {visibleMembers.length < members.length && (
        <Button
          variant="text"
          label={`Show all ${members.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  wrapped: { flexWrap: 'wrap', paddingVertical: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  wideName: { width: '85%' },
  bar: { flexGrow: 2, flexBasis: 32, alignSelf: 'stretch' },
});
