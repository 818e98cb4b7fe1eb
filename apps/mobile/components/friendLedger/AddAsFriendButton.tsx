import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { getErrorCode } from '@/lib/api/apiError';
import { describeRequestError } from '@/lib/api/errorMessages';
import { playSuccessHaptic } from '@/lib/haptics';
import { useAddContactAsFriend } from '@/lib/queries/counterparties';

interface AddAsFriendButtonProps {
  userId: string;
  userLabel: string;
}

export function AddAsFriendButton({ userId, userLabel }: AddAsFriendButtonProps) {
  const { mutate, error, isPending } = useAddContactAsFriend();

  function handleAdded() {
    playSuccessHaptic();
    showToast({ message: `You and ${userLabel} are now friends.` });
  }

  return (
    <>
      <Button
        variant="outline"
        icon="account-plus-outline"
        label="Add as a friend"
        loading={isPending}
        onPress={() => mutate(userId, { onSuccess: handleAdded })}
      />
      {error && (
        <Notice
          kind="error"
          message={
            getErrorCode(error) === 'not_found'
              ? `${userLabel} can’t be added from here.`
              : describeRequestError(error)
          }
        />
      )}
    </>
  );
}
