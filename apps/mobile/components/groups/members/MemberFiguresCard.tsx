import { StyleSheet, View } from 'react-native';
import { AmountHeadline } from '@/components/friendLedger/AmountHeadline';
import { PaymentDetailsRow } from '@/components/friendLedger/PaymentDetailsRow';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { AmountText } from '@/components/ui/AmountText';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import type { GroupMember } from '@/lib/api/generated';
import { describeMemberNet, listMemberFigures } from '@/lib/groups/describeGroup';
import { describeMemberRole } from '@/lib/groups/members';
import { getBalanceTone } from '@/lib/ledger/balances';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { spacing } from '@/lib/theme/tokens';

interface MemberFiguresCardProps {
  group: ProjectedGroup;
  member: GroupMember;
  format: LedgerFormat;
}

export function MemberFiguresCard({ group, member, format }: MemberFiguresCardProps) {
  const { viewerId, formatAmount, getUserLabel } = format;
  const { user, kind, netCents, paymentDetails } = member;
  return (
    <Card glow>
      <View style={styles.identity}>
        <UserAvatar userId={user.id} kind={kind} />
        <BodyText size={13} tone="muted" align="center">
          {[group.name, describeMemberRole(member, group)].filter(Boolean).join(' · ')}
        </BodyText>
      </View>
      <AmountHeadline
        label={describeMemberNet(member, viewerId)}
        amount={formatAmount(Math.abs(netCents), group.currency)}
        tone={getBalanceTone(netCents)}
      />
      <Divider />
      {listMemberFigures(member).map(({ label, cents, sign }) => (
        <View key={label} accessible style={styles.figure}>
          <BodyText tone="muted">{label}</BodyText>
          <AmountText style={styles.amount}>
            {formatAmount(sign * cents, group.currency, { showSign: true })}
          </AmountText>
        </View>
      ))}
      {paymentDetails && user.id !== viewerId ? (
        <>
          <Divider />
          <PaymentDetailsRow userLabel={getUserLabel(user)} paymentDetails={paymentDetails} />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  figure: { flexDirection: 'row', gap: spacing.md },
  amount: { flex: 1 },
});
