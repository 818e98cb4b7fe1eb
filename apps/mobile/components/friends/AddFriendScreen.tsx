import { GuestQuestionSheet } from '@/components/invites/GuestQuestionSheet';
import { InviteDetails } from '@/components/invites/InviteDetails';
import { useInviteCodeForm } from '@/components/invites/useInviteCodeForm';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCard } from '@/components/ui/Skeleton';
import { useProfile } from '@/lib/queries/profile';
import { FriendJoinedScreen } from './FriendJoinedScreen';
import { InviteCodeField } from './InviteCodeField';
import { InviteCodePanel } from './InviteCodePanel';
import { InviteQrCard } from './InviteQrCard';

/** Takes a friend's code, a group's code or a claim code, and shows the user's own. */
export function AddFriendScreen() {
  const ownCode = useProfile().data?.inviteCode;
  const form = useInviteCodeForm();
  const { code, invite, acceptance } = form;

  if (acceptance.addedFriend) {
    return <FriendJoinedScreen friend={acceptance.addedFriend} onAddAnother={form.startOver} />;
  }

  function renderContent() {
    if (invite) return <InviteDetails invite={invite} />;
    if (form.isLookingUp) return <SkeletonCard />;
    return (
      <>
        {form.requestLookup && (
          <Button variant="text" label="Whose code is this?" onPress={form.requestLookup} />
        )}
        <InviteCodePanel />
        {ownCode && <InviteQrCard code={ownCode} />}
      </>
    );
  }

  return (
    <Screen
      title="Add or join"
      footer={<Button label={form.submitLabel} loading={form.isSubmitting} onPress={form.submit} />}
    >
      <InviteCodeField
        control={form.control}
        label="Group or friend’s code"
        hint={invite ? undefined : 'Type the code, or paste an invite link.'}
        error={form.lookupError}
        onChangeText={form.handleTextChange}
        onSubmitEditing={form.isSubmitting ? undefined : form.submit}
      />
      {renderContent()}
      {code !== null && invite?.type === 'group' && (
        <GuestQuestionSheet code={code} invite={invite} acceptance={acceptance} />
      )}
    </Screen>
  );
}
