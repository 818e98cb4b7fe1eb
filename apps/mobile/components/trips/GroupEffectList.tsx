import type { ParticipantAmounts } from '@pitsplit/shared';
import { BodyText } from '@/components/ui/BodyText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import type { Group, GroupMember } from '@/lib/api/generated';
import { describeMemberNet } from '@/lib/groups/describeGroup';
import { getSubjectName, sortMembersByName } from '@/lib/groups/members';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { getAmountsNetCents } from '@/lib/trips/balanceEffects';
import { UserAvatar } from './UserAvatar';

interface GroupEffectListProps {
  group: Pick<Group, 'currency' | 'members'>;
  /** What an entry adds to the group before and after a change. Empty where it does not count. */
  before: readonly ParticipantAmounts[];
  after: readonly ParticipantAmounts[];
}

/** How a change to a trip or an expense would move the net of each member. */
export function GroupEffectList({ group, before, after }: GroupEffectListProps) {
  const format = useLedgerFormat();
  const getChangeCents = ({ user }: GroupMember) =>
    getAmountsNetCents(after, user.id) - getAmountsNetCents(before, user.id);
  const members = sortMembersByName(group.members, format.viewerId).filter(
    (member) => getChangeCents(member) !== 0,
  );

  function renderMember(member: GroupMember) {
    const { user, kind, netCents } = member;
    const nextCents = netCents + getChangeCents(member);

    function describeNet(cents: number): string {
      const caption = describeMemberNet({ ...member, netCents: cents }, format.viewerId);
      return cents === 0
        ? caption
        : `${caption} ${format.formatAmount(Math.abs(cents), group.currency)}`;
    }
    return (
      <ListRow
        key={user.id}
        leading={<UserAvatar userId={user.id} kind={kind} />}
        title={getSubjectName(user, format)}
        subtitle={`Now: ${describeNet(netCents)}\nAfter: ${describeNet(nextCents)}`}
        tag={netCents * nextCents < 0 ? <Tag label="REVERSES" /> : undefined}
      />
    );
  }

  if (members.length === 0) {
    return (
      <BodyText tone="muted" align="center">
        No balance in the group changes.
      </BodyText>
    );
  }
  return <ListGroup>{members.map(renderMember)}</ListGroup>;
}
