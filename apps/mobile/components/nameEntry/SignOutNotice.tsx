import { router } from 'expo-router';
import { Notice } from '@/components/ui/Notice';
import { useSession } from '@/lib/session/SessionProvider';
import { formatChangeCount } from '@/lib/sync/summarizeSync';

/** Explains why Name Entry is shown after the server refused this phone's token. */
export function SignOutNotice() {
  const { signOutNotice } = useSession();
  if (!signOutNotice) return null;

  const { isDeleted, unsentWriteCount } = signOutNotice;
  const unsentChanges = `${formatChangeCount(unsentWriteCount)} not sent yet`;
  if (isDeleted) {
    const erasedChanges = unsentWriteCount > 0 ? `, along with ${unsentChanges}` : '';
    return (
      <Notice
        kind="warning"
        title="Your account was deleted"
        message={`It’s erased from this phone too${erasedChanges}. Enter a name to start again.`}
      />
    );
  }

  const cause = 'Your account was signed out or deleted from another phone.';
  const resolution =
    unsentWriteCount > 0
      ? `This phone keeps ${unsentChanges}, to send once you restore the account with its recovery code.`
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
