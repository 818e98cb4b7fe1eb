import { router } from 'expo-router';
import { useState } from 'react';
import { RecoveryCodeFlow } from '@/components/recovery/RecoveryCodeFlow';
import { RestoreAccountSheet } from '@/components/recovery/RestoreAccountSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import { useDeleteOtherSessions } from '@/lib/queries/accountAccess';
import { useBlockedUsers } from '@/lib/queries/blocks';
import { useProfile } from '@/lib/queries/profile';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { RequestDialog } from './RequestDialog';

type DialogName = 'recovery' | 'restore' | 'signOut' | 'delete';

export function AccountSection() {
  const { data: profile } = useProfile();
  const { data: blockedUsers } = useBlockedUsers();
  const deleteOtherSessions = useDeleteOtherSessions();
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <Section title="Account">
      <ListGroup>
        <ValueRow
          icon="account-cancel-outline"
          label="Blocked players"
          value={blockedUsers && (blockedUsers.length > 0 ? String(blockedUsers.length) : 'None')}
          onPress={() => router.push('/blocked-users')}
        />
        <ValueRow
          icon="key-variant"
          label="Recovery code"
          subtitle="For a new or lost phone"
          value={profile && (profile.hasRecoveryCode ? 'Created' : 'Not set')}
          disabled={!profile}
          onPress={() => setOpenDialog('recovery')}
        />
        <ValueRow
          icon="history"
          label="Restore another account"
          onPress={() => setOpenDialog('restore')}
        />
        <ValueRow
          icon="cellphone-off"
          label="Sign other phones out"
          onPress={() => setOpenDialog('signOut')}
        />
        <ValueRow
          icon="trash-can-outline"
          label="Delete account"
          danger
          onPress={() => setOpenDialog('delete')}
        />
      </ListGroup>
      <RecoveryCodeFlow visible={openDialog === 'recovery'} onClose={closeDialog} />
      <RestoreAccountSheet visible={openDialog === 'restore'} onClose={closeDialog} />
      <RequestDialog
        visible={openDialog === 'signOut'}
        title="Sign others out?"
        message="Only this phone stays signed in. Your recovery code still lets a phone back in, so replace it if someone else may have it."
        confirmLabel="Sign them out"
        successMessage="Other phones are signed out."
        sendRequest={deleteOtherSessions.mutateAsync}
        onClose={closeDialog}
      />
      <DeleteAccountDialog visible={openDialog === 'delete'} onClose={closeDialog} />
    </Section>
  );
}
