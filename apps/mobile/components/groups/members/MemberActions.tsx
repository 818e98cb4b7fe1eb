import { router } from 'expo-router';
import { useState } from 'react';
import { GuestSheet } from '@/components/friends/GuestSheet';
import { ShareClaimSheet } from '@/components/friends/ShareClaimSheet';
import { RequestDialog } from '@/components/profile/RequestDialog';
import { useTextSharing } from '@/components/sharing/useTextSharing';
import { ListGroup } from '@/components/ui/ListGroup';
import { navigateBack } from '@/components/ui/navigateBack';
import type { GroupMember } from '@/lib/api/generated';
import { buildGroupReminderText } from '@/lib/groups/groupSummary';
import { findRemovalRestriction, findRequestRestriction } from '@/lib/groups/restrictions';
import { useRestrictionContext } from '@/lib/groups/useRestrictionContext';
import { useGroupRequests } from '@/lib/queries/groupRequests';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { ActionRow } from '../ActionRow';

interface MemberActionsProps {
  group: ProjectedGroup;
  member: GroupMember;
}

/** What the viewer can do about another member. Renders nothing for the viewer's own page. */
export function MemberActions({ group, member }: MemberActionsProps) {
  const context = useRestrictionContext(group);
  const { format } = context;
  const { removeMember } = useGroupRequests(group.id);
  const { shareText } = useTextSharing();
  const [overlay, setOverlay] = useState<'rename' | 'claim' | 'remove' | null>(null);
  const closeOverlay = () => setOverlay(null);

  const { user, kind, netCents, isFormer } = member;
  if (user.id === format.viewerId || isFormer) return null;
  const name = format.getUserLabel(user);
  const isGuest = kind === 'guest';

  return (
    <>
      <ListGroup>
        {netCents < 0 && kind !== 'deleted' && (
          <ActionRow
            icon="bell-ring-outline"
            label="Share a reminder"
            onPress={() => shareText(buildGroupReminderText(group, member, format))}
          />
        )}
        {kind === 'account' && (
          <ActionRow
            icon="account-outline"
            label="Open their page"
            subtitle="Other laps, friendship, blocking"
            onPress={() => router.push(`/users/${user.id}`)}
          />
        )}
        {isGuest && (
          <ActionRow
            icon="account-switch-outline"
            label="Invite to take over"
            subtitle="Their laps and balance move to their account"
            restriction={findRequestRestriction(context)}
            onPress={() => setOverlay('claim')}
          />
        )}
        {isGuest && (
          <ActionRow
            icon="pencil-outline"
            label="Rename guest"
            onPress={() => setOverlay('rename')}
          />
        )}
        <ActionRow
          danger
          icon="account-remove-outline"
          label="Remove from group"
          restriction={findRemovalRestriction(member, context)}
          onPress={() => setOverlay('remove')}
        />
      </ListGroup>
      {isGuest && (
        <>
          <GuestSheet
            visible={overlay === 'rename'}
            guest={user}
            groupId={group.id}
            onClose={closeOverlay}
          />
          <ShareClaimSheet visible={overlay === 'claim'} guest={user} onClose={closeOverlay} />
        </>
      )}
      <RequestDialog
        visible={overlay === 'remove'}
        title={`Remove ${name}?`}
        message={`Their laps and costs stay in the timeline, and their shares can’t be changed afterwards.${kind === 'account' ? ' To keep them out, also replace the group’s code.' : ''}`}
        confirmLabel="Remove"
        sendRequest={() => removeMember(user.id, navigateBack)}
        successMessage={`${name} is out of the group.`}
        onClose={closeOverlay}
      />
    </>
  );
}
