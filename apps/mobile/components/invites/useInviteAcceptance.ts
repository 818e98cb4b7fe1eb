import { router } from 'expo-router';
import { useState } from 'react';
import { showToast } from '@/components/ui/toast';
import type { InvitePreview, UserSummary } from '@/lib/api/generated';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { describeInviteError } from '@/lib/invite/describeInviteError';
import { useAddFriend, useClaimGuest, useJoinGroup } from '@/lib/queries/invites';

export function getAcceptLabel(invite: InvitePreview): string {
  if (invite.type === 'friend') return invite.isFriend ? 'See balance' : 'Add friend';
  if (invite.type === 'group') return invite.isMember ? 'Open group' : 'Join group';
  return 'That’s me';
}

/** Adds the friend, joins the group or claims the guest. `onRefused` gets the user's wording. */
export function useInviteAcceptance(onRefused: (message: string) => void) {
  const adding = useAddFriend();
  const joining = useJoinGroup();
  const claiming = useClaimGuest();
  const [isAskingForGuest, setIsAskingForGuest] = useState(false);

  function createErrorHandler(code: string) {
    return (error: unknown) => {
      playErrorHaptic();
      setIsAskingForGuest(false);
      onRefused(describeInviteError(error, code));
    };
  }

  function addFriend(code: string) {
    adding.mutate(code, { onSuccess: playSuccessHaptic, onError: createErrorHandler(code) });
  }

  function finishInvite(groupId: string | null, claimedGuest: UserSummary | null) {
    playSuccessHaptic();
    setIsAskingForGuest(false);
    if (claimedGuest) {
      showToast({ message: `${claimedGuest.displayName}’s laps and balance are now yours.` });
    }
    if (groupId) router.replace(`/groups/${groupId}`);
    else router.dismissTo('/');
  }

  function joinGroup(code: string, guest: UserSummary | null) {
    joining.mutate(
      { code, guestId: guest?.id ?? null },
      { onSuccess: ({ id }) => finishInvite(id, guest), onError: createErrorHandler(code) },
    );
  }

  function claimGuest(code: string) {
    claiming.mutate(code, {
      onSuccess: ({ groupId, guest }) => finishInvite(groupId, guest),
      onError: createErrorHandler(code),
    });
  }

  function acceptInvite(code: string, invite: InvitePreview) {
    if (invite.type === 'claim') claimGuest(code);
    else if (invite.type === 'group' && invite.guests.length > 0) setIsAskingForGuest(true);
    else if (invite.type === 'group') joinGroup(code, null);
    else if (invite.isFriend) router.replace(`/users/${invite.inviter.id}`);
    else addFriend(code);
  }

  return {
    acceptInvite,
    addFriend,
    joinGroup,
    isPending: adding.isPending || joining.isPending || claiming.isPending,
    addedFriend: adding.data,
    clearAddedFriend: adding.reset,
    isAskingForGuest,
    cancelGuestQuestion: () => setIsAskingForGuest(false),
  };
}

export type InviteAcceptance = ReturnType<typeof useInviteAcceptance>;
