import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { UserSummary } from '@/lib/api/generated';
import { useProfile } from '@/lib/queries/profile';
import { FriendCodeField } from './FriendCodeField';
import { FriendJoinedScreen } from './FriendJoinedScreen';
import { InviteCodePanel } from './InviteCodePanel';
import { InviteQrCard } from './InviteQrCard';
import { useAddFriendForm } from './useAddFriendForm';

/** The `code` parameter only fills the field in. A link never adds a friend without a tap. */
export function AddFriendScreen() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const [addedFriend, setAddedFriend] = useState<UserSummary | null>(null);
  const ownCode = useProfile().data?.inviteCode;
  const form = useAddFriendForm(setAddedFriend, code);

  function startOver() {
    form.clear();
    setAddedFriend(null);
  }

  if (addedFriend) return <FriendJoinedScreen friend={addedFriend} onAddAnother={startOver} />;
  return (
    <Screen
      title="Add a friend"
      footer={<Button label="Add friend" loading={form.isSubmitting} onPress={form.submit} />}
    >
      <FriendCodeField form={form} />
      <InviteCodePanel />
      {ownCode && <InviteQrCard code={ownCode} />}
    </Screen>
  );
}
