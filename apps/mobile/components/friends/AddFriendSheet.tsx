import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import type { UserSummary } from '@/lib/api/generated';
import { InviteCodeField } from './InviteCodeField';
import { InviteCodePanel } from './InviteCodePanel';
import { useAddFriendForm } from './useAddFriendForm';

interface AddFriendSheetProps {
  visible: boolean;
  /** Also called after `onAdded`. */
  onClose: () => void;
  onAdded: (user: UserSummary) => void;
}

/** Adds a friend without leaving the screen underneath. */
export function AddFriendSheet({ visible, onClose, onAdded }: AddFriendSheetProps) {
  const form = useAddFriendForm((user) => {
    showToast({ message: `PLAYER 2 HAS JOINED: ${user.displayName}` });
    onAdded(user);
    onClose();
  });

  return (
    <Sheet
      visible={visible}
      title="Add a friend"
      onClose={onClose}
      onDismissed={form.clear}
      footer={<Button label="Add friend" loading={form.isSubmitting} onPress={form.submit} />}
    >
      <InviteCodeField
        control={form.control}
        label="Friend’s code"
        hint="Type their 6 characters, or paste their invite."
        onSubmitEditing={form.isSubmitting ? undefined : form.submit}
      />
      <InviteCodePanel />
    </Sheet>
  );
}
