import { useState } from 'react';
import { InviteQrCard } from '@/components/friends/InviteQrCard';
import { RequestDialog } from '@/components/profile/RequestDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { findOwnerRestriction } from '@/lib/groups/restrictions';
import { useRestrictionContext } from '@/lib/groups/useRestrictionContext';
import { useGroupRequests } from '@/lib/queries/groupRequests';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { ActionRow } from '../ActionRow';
import { JoinCodePanel } from './JoinCodePanel';

interface JoinCodeSheetProps {
  visible: boolean;
  group: ProjectedGroup;
  onClose: () => void;
}

export function JoinCodeSheet({ visible, group, onClose }: JoinCodeSheetProps) {
  const context = useRestrictionContext(group);
  const { replaceJoinCode } = useGroupRequests(group.id);
  const [isReplacing, setIsReplacing] = useState(false);

  return (
    <>
      <Sheet visible={visible} title="Group code" onClose={onClose}>
        <JoinCodePanel group={group} />
        {group.joinCode !== null && (
          <InviteQrCard
            code={group.joinCode}
            caption="Anyone with it can join and see everything."
          />
        )}
        <ListGroup>
          <ActionRow
            icon="restart"
            label="Replace the code"
            subtitle="If it reached the wrong people"
            restriction={findOwnerRestriction(context)}
            onPress={() => setIsReplacing(true)}
          />
        </ListGroup>
      </Sheet>
      <RequestDialog
        visible={visible && isReplacing}
        title="Replace the code?"
        message="The old code, link and QR stop working. Everyone who has joined stays in."
        confirmLabel="Replace it"
        sendRequest={replaceJoinCode}
        successMessage="The group has a new code."
        onClose={() => setIsReplacing(false)}
      />
    </>
  );
}
