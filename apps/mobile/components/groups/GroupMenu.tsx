import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { RequestDialog } from '@/components/profile/RequestDialog';
import { useLedgerExport } from '@/components/sharing/useLedgerExport';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { describeRequestError } from '@/lib/api/errorMessages';
import { describeLeaving, formatMemberCount, hasEntries } from '@/lib/groups/describeGroup';
import {
  findLeaveRestriction,
  findOwnerRestriction,
  findRequestRestriction,
} from '@/lib/groups/restrictions';
import { useRestrictionContext } from '@/lib/groups/useRestrictionContext';
import { useGroupRequests } from '@/lib/queries/groupRequests';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { ActionRow } from './ActionRow';
import { EditGroupSheet } from './form/EditGroupSheet';
import { JoinCodeSheet } from './members/JoinCodeSheet';
import { openMembers } from './navigation';

/** The header button of a group, and the overlays that it opens. */
export function GroupMenu({ group }: { group: ProjectedGroup }) {
  const context = useRestrictionContext(group);
  const { viewerId } = context.format;
  const requests = useGroupRequests(group.id);
  const { exportLedger } = useLedgerExport({ groupId: group.id, name: group.name });
  const [overlay, setOverlay] = useState<'menu' | 'code' | 'edit' | 'leave' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const closeAndRun = (action: () => void) => () => {
    closeOverlay();
    action();
  };

  const { mutate: setArchived } = useMutation({
    mutationFn: requests.setArchived,
    onSuccess: (_, isArchived) =>
      showToast({ message: `${group.name} is ${isArchived ? 'archived' : 'back on Ledger'}.` }),
    onError: (error) => showToast({ kind: 'error', message: describeRequestError(error) }),
  });

  return (
    <>
      <IconButton icon="dots-horizontal" label="Group menu" onPress={() => setOverlay('menu')} />
      <Sheet visible={overlay === 'menu'} title={group.name} onClose={closeOverlay}>
        <ListGroup>
          <ActionRow
            icon="account-group-outline"
            label="Members"
            subtitle={`${formatMemberCount(group)} · add friends and guests`}
            onPress={closeAndRun(() => openMembers(group.id))}
          />
          <ActionRow
            icon="qrcode"
            label="Invite with a code"
            subtitle="One code, link or QR for everyone"
            onPress={() => setOverlay('code')}
          />
          <ActionRow
            icon="pencil-outline"
            label={hasEntries(group) ? 'Rename group' : 'Edit group'}
            restriction={findOwnerRestriction(context)}
            onPress={() => setOverlay('edit')}
          />
          <ActionRow
            icon="file-export-outline"
            label="Export CSV"
            subtitle="Every lap, cost and payment"
            restriction={findRequestRestriction(context)}
            onPress={closeAndRun(exportLedger)}
          />
          <ActionRow
            icon={group.isArchived ? 'archive-arrow-up-outline' : 'archive-outline'}
            label={group.isArchived ? 'Unarchive' : 'Archive'}
            subtitle={
              group.isArchived ? undefined : 'Hides it on your Ledger until your balance moves'
            }
            restriction={(group.isArchived ? findRequestRestriction : findLeaveRestriction)(
              context,
            )}
            onPress={closeAndRun(() => setArchived(!group.isArchived))}
          />
          <ActionRow
            danger
            icon="exit-run"
            label="Leave group"
            restriction={findLeaveRestriction(context)}
            onPress={() => setOverlay('leave')}
          />
        </ListGroup>
      </Sheet>
      <JoinCodeSheet visible={overlay === 'code'} group={group} onClose={closeOverlay} />
      {overlay === 'edit' && <EditGroupSheet group={group} onDismissed={closeOverlay} />}
      <RequestDialog
        holdToConfirm
        visible={overlay === 'leave'}
        title="Leave this group?"
        message={describeLeaving(group, viewerId)}
        confirmLabel="Hold to leave"
        sendRequest={() => requests.removeMember(viewerId, () => router.dismissTo('/'))}
        successMessage={`You left ${group.name}.`}
        onClose={closeOverlay}
      />
    </>
  );
}
