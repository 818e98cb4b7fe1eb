import { useState } from 'react';
import { RequestDialog } from '@/components/profile/RequestDialog';
import type { UserSummary } from '@/lib/api/generated';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useBlockUser } from '@/lib/queries/blocks';
import { ReversalOption } from './ReversalOption';

interface BlockDialogProps {
  visible: boolean;
  user: UserSummary;
  format: LedgerFormat;
  onClose: () => void;
}

export function BlockDialog({ visible, user, format, onClose }: BlockDialogProps) {
  const blockUser = useBlockUser();
  const [reverseEntries, setReverseEntries] = useState(false);
  const userLabel = format.getUserLabel(user);

  function closeDialog() {
    setReverseEntries(false);
    onClose();
  }

  return (
    <RequestDialog
      visible={visible}
      title={`Block ${userLabel}?`}
      message="They can’t add you, put you on a lap or cost, or void your payments, and they aren’t told about it."
      confirmLabel="Block"
      successMessage={`${userLabel} is blocked.`}
      sendRequest={() => blockUser.mutateAsync({ userId: user.id, reverseEntries })}
      onClose={closeDialog}
    >
      <ReversalOption
        user={{ ...user, displayName: userLabel }}
        formatAmount={format.formatAmount}
        isSelected={reverseEntries}
        onChange={setReverseEntries}
      />
    </RequestDialog>
  );
}
