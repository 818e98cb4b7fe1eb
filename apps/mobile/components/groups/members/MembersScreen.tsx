import { LIMITS } from '@pitsplit/shared';
import { useState } from 'react';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { describeMemberRole, listActiveMembers, sortMembersByName } from '@/lib/groups/members';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useAccount } from '@/lib/session/AccountContext';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { GroupLoader } from '../GroupLoader';
import { AddMembersSheet } from './AddMembersSheet';
import { JoinCodeSection } from './JoinCodeSection';
import { MemberRow } from './MemberRow';

function MemberList({ group }: { group: ProjectedGroup }) {
  const { engine } = useAccount();
  const format = useLedgerFormat();
  const [isAdding, setIsAdding] = useState(false);
  const memberCount = listActiveMembers(group).length;
  const isFull = memberCount >= LIMITS.groupMembers;

  return (
    <Screen
      title="Members"
      onRefresh={engine.requestSync}
      footer={
        <Button
          label={isFull ? 'Group is full' : 'Add people'}
          disabled={isFull}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <SyncNotice />
      <Section title={group.name} detail={`${memberCount} of ${LIMITS.groupMembers}`}>
        <ListGroup>
          {sortMembersByName(group.members, format.viewerId).map((member) => (
            <MemberRow
              key={member.user.id}
              member={member}
              group={group}
              subtitle={describeMemberRole(member, group)}
              format={format}
            />
          ))}
        </ListGroup>
      </Section>
      <JoinCodeSection group={group} />
      {isAdding && <AddMembersSheet group={group} onDismissed={() => setIsAdding(false)} />}
    </Screen>
  );
}

export function MembersScreen() {
  return <GroupLoader>{(group) => <MemberList group={group} />}</GroupLoader>;
}
