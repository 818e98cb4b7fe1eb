import { router } from 'expo-router';
import { Notice } from '@/components/ui/Notice';
import { useSession } from '@/lib/session/SessionProvider';
import { formatChangeCount } from '@/lib/sync/summarizeSync';

/** Explains why the app is back at the start after the server refused this phone's token. */
export function SignOutNotice() {
  const { signOutNotice } = useSession();
  if (!signOutNotice) return null;

  const { unsentWriteCount } = signOutNotice;
  const cause = 'Your account was signed out or deleted from another phone.';
  const resolution =
    unsentWriteCount > 0
      ? `This phone keeps ${formatChangeCount(unsentWriteCount)} not sent yet, to send once you restore the account with its recovery code.`
      : 'Restore it with its recovery code, or start again with a new name.';
  return (
    <Notice
      kind="warning"
      title="This phone was signed out"
      message={`${cause} ${resolution}`}
      actions={[{ label: 'Restore my account', onPress: () => router.push('/recovery') }]}
    />
  );
}
