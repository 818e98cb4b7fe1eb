import type { ComponentProps } from 'react';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { normalizeInviteInput } from '@/lib/invite/inviteLink';
import { useConnectionState } from '@/lib/queries/useSyncStatus';

type InviteCodeFieldProps = Omit<ComponentProps<typeof FormTextField<{ code: string }>>, 'name'>;

export function InviteCodeField(fieldProps: InviteCodeFieldProps) {
  const isOffline = useConnectionState() === 'offline';
  return (
    <>
      {isOffline && (
        <Notice icon="cloud-off-outline" message="Offline. Using a code needs a connection." />
      )}
      <FormTextField
        name="code"
        placeholder="------"
        font="pixel"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        transformText={normalizeInviteInput}
        {...fieldProps}
      />
    </>
  );
}
