import { useState } from 'react';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import { useProfile } from '@/lib/queries/profile';
import { useReminderDismissal } from '@/lib/recovery/useReminderDismissal';
import { RecoveryCodeFlow } from './RecoveryCodeFlow';

/** Suggests a recovery code to a user who has a balance and no code, until it is dismissed. */
export function RecoveryReminder({ hasBalance }: { hasBalance: boolean }) {
  const { data: profile } = useProfile();
  const { isDismissed, dismissReminder } = useReminderDismissal();
  const [isFlowVisible, setIsFlowVisible] = useState(false);
  const isReminderVisible =
    hasBalance && profile?.hasRecoveryCode === false && isDismissed === false;

  function handleDismiss() {
    dismissReminder().catch(() => showToast({ kind: 'error', message: STORAGE_ERROR_MESSAGE }));
  }

  return (
    <>
      {isReminderVisible && (
        <Notice
          icon="content-save-outline"
          title="Save your game"
          message="A recovery code keeps your balances safe if you lose this phone."
          actions={[{ label: 'Get a recovery code', onPress: () => setIsFlowVisible(true) }]}
          onDismiss={handleDismiss}
        />
      )}
      <RecoveryCodeFlow visible={isFlowVisible} onClose={() => setIsFlowVisible(false)} />
    </>
  );
}
