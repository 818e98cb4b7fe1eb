import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useProfile } from '@/lib/queries/profile';
import { formatChangeCount } from '@/lib/sync/summarizeSync';
import { useUnsentWriteCount } from '@/lib/queries/useUnsentWrites';
import { RecoveryCodeField } from './RecoveryCodeField';
import { useRecoveryForm } from './useRecoveryForm';

/** Replaces a named account with the account of a recovery code, and warns about the consequences. */
export function RestoreAccountSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}) {
  const form = useRecoveryForm();
  const hasRecoveryCode = useProfile().data?.hasRecoveryCode ?? false;
  const unsentWriteCount = useUnsentWriteCount();

  return (
    <Sheet
      visible={visible}
      title="Switch account"
      onClose={onClose}
      onDismissed={form.clear}
      footer={<Button label="Restore account" loading={form.isSubmitting} onPress={form.submit} />}
    >
      <BodyText tone="muted">
        This phone switches to the account of the code. Accounts aren’t merged.
      </BodyText>
      {!hasRecoveryCode && (
        <Notice
          kind="warning"
          message="Your current account has no recovery code, so you can’t come back to it. To keep it, create one first."
        />
      )}
      {unsentWriteCount > 0 && (
        <Notice
          kind="warning"
          message={`${formatChangeCount(unsentWriteCount)} not sent yet will wait until you switch back.`}
        />
      )}
      <RecoveryCodeField form={form} />
    </Sheet>
  );
}
