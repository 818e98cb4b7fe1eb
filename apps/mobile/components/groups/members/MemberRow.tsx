import { UserAvatar } from '@/components/trips/UserAvatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import type { Group, GroupMember } from '@/lib/api/generated';
import { describeMemberNet } from '@/lib/groups/describeGroup';
import { getSubjectName } from '@/lib/groups/members';
import { getBalanceTone } from '@/lib/ledger/balances';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { openMember } from '../navigation';

interface MemberRowProps {
  member: GroupMember;
  group: Pick<Group, 'id' | 'currency'>;
  subtitle: string | undefined;
  format: LedgerFormat;
}

/** A member with their net. It opens their page. */
export function MemberRow({ member, group, subtitle, format }: MemberRowProps) {
  const { user, kind, netCents } = member;
  return (
    <ListRow
      testID="group-member"
      chevron
      leading={<UserAvatar userId={user.id} kind={kind} size={24} />}
      title={getSubjectName(user, format)}
      subtitle={subtitle}
      trailing={
        <RowAmount
          value={format.formatAmount(Math.abs(netCents), group.currency)}
          caption={describeMemberNet(member, format.viewerId)}
          tone={getBalanceTone(netCents)}
        />
      }
      onPress={() => openMember(group.id, user.id)}
    />
  );
}
