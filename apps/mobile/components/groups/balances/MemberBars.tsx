import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { AmountText, getAmountSize } from '@/components/ui/AmountText';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useSystemFontScale } from '@/components/ui/textPrimitives';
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
/** An upper estimate of a bold character's width in em. Equal columns keep the bars' axes in line. */
const CHARACTER_WIDTH_EM = 0.62;
const NAME_SIZE = 15;
const MAX_NAME_WIDTH = 104;

function getMaxLength(texts: readonly string[]): number {
  return Math.max(...texts.map((text) => text.length));
}

interface MemberBarsProps {
  group: ProjectedGroup;
  format: LedgerFormat;
}

export function MemberBars({ group, format }: MemberBarsProps) {
  const isLargeText = useIsLargeText();
  const fontScale = useSystemFontScale();
  const [isExpanded, setIsExpanded] = useState(false);
  const members = sortMembersByNet(group.members, format.viewerId);
  const visibleMembers = members.filter(
    ({ user }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || user.id === format.viewerId,
  );
  const formatNet = ({ netCents }: GroupMember) =>
    format.formatAmount(netCents, group.currency, { showSign: true });
  const maxCents = Math.max(...members.map(({ netCents }) => Math.abs(netCents)));
  const getName = ({ user, isFormer }: GroupMember) =>
    getSubjectName(user, format) + (isFormer ? ' (left)' : '');
  const amountLength = getMaxLength(members.map(formatNet));
  const amountSize = getAmountSize(amountLength);
  const amountWidth = amountLength * amountSize * CHARACTER_WIDTH_EM * fontScale;
  const nameWidth = Math.min(
    MAX_NAME_WIDTH,
    (getMaxLength(members.map(getName)) + 1) * NAME_SIZE * CHARACTER_WIDTH_EM * fontScale,
  );

  function renderMember(member: GroupMember) {
    const { user, kind, netCents } = member;
    const name = getName(member);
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
        <BodyText
          bold
          numberOfLines={2}
          style={isLargeText ? styles.wideName : [styles.name, { width: nameWidth }]}
        >
          {name}
        </BodyText>
        <View style={styles.bar}>
          <NetBar netCents={netCents} maxCents={maxCents} />
        </View>
        <AmountText
          tone={getBalanceTone(netCents)}
          size={amountSize}
          style={!isLargeText && { width: amountWidth, flexShrink: 0 }}
        >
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
  name: { flexShrink: 1, minWidth: 0 },
  wideName: { width: '85%' },
  bar: { flexGrow: 1, minWidth: spacing.md, alignSelf: 'stretch' },
});
