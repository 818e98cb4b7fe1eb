import { CopyShareButtons } from '@/components/sharing/CopyShareButtons';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useCreateRecoveryCode } from '@/lib/queries/accountAccess';
import { describeRequestError } from '@/lib/api/errorMessages';
import { useProfile } from '@/lib/queries/profile';
import { buildRecoveryMessage } from '@/lib/recovery/recoveryMessage';
import { RecoveryCodeDisplay } from './RecoveryCodeDisplay';

const CREATE_WORDING = {
  title: 'Recovery code',
  message:
    'Your account lives on this phone. A recovery code brings your friends, laps and balances to a new one.',
  confirmLabel: 'Create code',
};
const REPLACE_WORDING = {
  title: 'Replace your code?',
  message: 'Your current recovery code stops working at once. Save the new one in its place.',
  confirmLabel: 'Replace code',
};

/** Asks for confirmation, creates a recovery code, and shows it once. */
export function RecoveryCodeFlow({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const hasRecoveryCode = useProfile().data?.hasRecoveryCode ?? false;
  const { data: code, error, isPending, mutate, reset } = useCreateRecoveryCode();

  function closeFlow() {
    onClose();
    reset();
  }

  return (
    <>
      <ConfirmDialog
        {...(hasRecoveryCode ? REPLACE_WORDING : CREATE_WORDING)}
        visible={visible && !code}
        danger={hasRecoveryCode}
        loading={isPending}
        error={error ? describeRequestError(error) : undefined}
        onConfirm={() => mutate()}
        onCancel={closeFlow}
      />
      <Sheet
        visible={visible && Boolean(code)}
        title="Save this code"
        onClose={closeFlow}
        footer={<Button label="I’ve saved it" onPress={closeFlow} />}
      >
        <BodyText tone="muted">
          It’s shown only once. Keep it off this phone, such as in a password manager.
        </BodyText>
        {code ? (
          <>
            <RecoveryCodeDisplay code={code} />
            <CopyShareButtons
              subject="recovery code"
              textToCopy={code}
              textToShare={buildRecoveryMessage(code)}
            />
          </>
        ) : null}
        <Notice kind="warning" message="Anyone with this code can open your account." />
      </Sheet>
    </>
  );
}
