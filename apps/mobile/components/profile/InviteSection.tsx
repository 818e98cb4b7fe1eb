import { useState } from 'react';
import { InviteCodePanel } from '@/components/friends/InviteCodePanel';
import { useReplaceInviteCode } from '@/lib/queries/profile';
import { RequestDialog } from './RequestDialog';

export function InviteSection() {
  const replaceInviteCode = useReplaceInviteCode();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <InviteCodePanel
        action={{
          label: 'Replace',
          accessibilityLabel: 'Replace invite code',
          onPress: () => setIsConfirming(true),
        }}
      />
      <RequestDialog
        visible={isConfirming}
        title="Replace invite code?"
        message="Your current code, link and QR code stop working. The friends you have stay."
        confirmLabel="Replace code"
        successMessage="You have a new invite code."
        sendRequest={replaceInviteCode.mutateAsync}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
