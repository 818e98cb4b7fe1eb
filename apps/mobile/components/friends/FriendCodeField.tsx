import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { normalizeInviteInput } from '@/lib/invite/inviteLink';
import { useConnectionState } from '@/lib/queries/useSyncStatus';
import type { AddFriendForm } from './useAddFriendForm';

export function FriendCodeField({ form }: { form: AddFriendForm }) {
  const isOffline = useConnectionState() === 'offline';
  return (
    <>
      {isOffline && (
        <Notice icon="cloud-off-outline" message="Offline. Adding a friend needs a connection." />
      )}
      <FormTextField
        control={form.control}
        name="code"
        label="Friend’s code"
        hint="Type their 6 characters, or paste their invite."
        placeholder="------"
        font="pixel"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        transformText={normalizeInviteInput}
        onSubmitEditing={form.isSubmitting ? undefined : form.submit}
      />
    </>
  );
}
