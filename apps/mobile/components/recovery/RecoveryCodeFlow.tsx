import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { describeRequestError } from '@/lib/api/errorMessages';
import { useCreatePendingRecoveryCode } from '@/lib/queries/accountAccess';
import { useProfile } from '@/lib/queries/profile';
import { SaveRecoveryCodeSheet } from './SaveRecoveryCodeSheet';

const CREATE_WORDING = {
  title: 'Recovery code',
  message:
    'Your account lives on this phone. A recovery code brings your friends, laps and balances to a new one.',
  confirmLabel: 'Create code',
};
const REPLACE_WORDING = {
  title: 'Replace your code?',
  message: 'Your current code keeps working until you confirm that you’ve saved the new one.',
  confirmLabel: 'Replace code',
};

/** Asks for confirmation, creates a pending recovery code, and shows it once. */
export function RecoveryCodeFlow({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const hasRecoveryCode = useProfile().data?.hasRecoveryCode ?? false;
  const { data: code, error, isPending, mutate, reset } = useCreatePendingRecoveryCode();

  function closeFlow() {
    onClose();
    reset();
  }

  return (
    <>
      <ConfirmDialog
        {...(hasRecoveryCode ? REPLACE_WORDING : CREATE_WORDING)}
        visible={visible && !code}
        loading={isPending}
        error={error ? describeRequestError(error) : undefined}
        onConfirm={() => mutate()}
        onCancel={closeFlow}
      />
      <SaveRecoveryCodeSheet code={visible ? code : undefined} onClose={closeFlow} />
    </>
  );
}
