import { RequestDialog } from '@/components/profile/RequestDialog';
import { useUnblockUser } from '@/lib/queries/blocks';

interface UnblockDialogProps {
  visible: boolean;
  userId: string;
  userLabel: string;
  onClose: () => void;
}

export function UnblockDialog({ visible, userId, userLabel, onClose }: UnblockDialogProps) {
  const unblockUser = useUnblockUser();
  return (
    <RequestDialog
      visible={visible}
      danger={false}
      title={`Unblock ${userLabel}?`}
      message={`${userLabel} can then add you as a friend again, and put you on laps and costs in a group you share.`}
      confirmLabel="Unblock"
      successMessage={`${userLabel} is unblocked.`}
      sendRequest={() => unblockUser.mutateAsync(userId)}
      onClose={onClose}
    />
  );
}
