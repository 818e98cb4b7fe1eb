import { CopyShareButtons } from '@/components/sharing/CopyShareButtons';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { getErrorCode } from '@/lib/api/apiError';
import { describeRequestError } from '@/lib/api/errorMessages';
import { useConfirmRecoveryCode } from '@/lib/queries/accountAccess';
import { buildRecoveryMessage } from '@/lib/recovery/recoveryMessage';
import { RecoveryCodeDisplay } from './RecoveryCodeDisplay';

interface SaveRecoveryCodeSheetProps {
  /** The pending code. The sheet is open while it is defined. */
  code: string | undefined;
  onClose: () => void;
}

function describeConfirmationError(error: unknown): string {
  return getErrorCode(error) === 'unknown_recovery_code'
    ? 'A newer code has replaced this one. Close this and create another.'
    : `${describeRequestError(error)} Keep this code.`;
}

/** Shows a pending recovery code, and confirms it on the server once the user has saved it. */
export function SaveRecoveryCodeSheet({ code, onClose }: SaveRecoveryCodeSheetProps) {
  const { mutate: confirmCode, reset, error, isPending } = useConfirmRecoveryCode();

  function handleConfirmed() {
    onClose();
    showToast({ message: 'Your recovery code is set.' });
  }

  return (
    <Sheet
      visible={code !== undefined}
      title="Save this code"
      dismissible={false}
      onClose={onClose}
      onDismissed={reset}
      footer={
        <>
          {error && <Notice kind="error" message={describeConfirmationError(error)} />}
          <Button
            label="I’ve saved it"
            loading={isPending}
            onPress={() => code && confirmCode(code, { onSuccess: handleConfirmed })}
          />
        </>
      }
    >
      <BodyText tone="muted">
        It’s shown only once. Keep it off this phone, such as in a password manager.
      </BodyText>
      {code && (
        <>
          <RecoveryCodeDisplay code={code} />
          <CopyShareButtons
            subject="recovery code"
            textToCopy={code}
            textToShare={buildRecoveryMessage(code)}
          />
        </>
      )}
      <Notice kind="warning" message="Anyone with this code can open your account." />
    </Sheet>
  );
}
