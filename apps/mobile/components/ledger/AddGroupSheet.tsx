import { router } from 'expo-router';
import { ActionRow } from '@/components/groups/ActionRow';
import { BodyText } from '@/components/ui/BodyText';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';

interface AddGroupSheetProps {
  visible: boolean;
  /** Why the user cannot be in another group, or null. */
  restriction: string | null;
  onClose: () => void;
}

export function AddGroupSheet({ visible, restriction, onClose }: AddGroupSheetProps) {
  function openScreen(path: '/groups/new' | '/add-friend') {
    onClose();
    router.push(path);
  }

  return (
    <Sheet visible={visible} title="Groups" onClose={onClose}>
      <BodyText tone="muted">
        A group keeps a whole road trip or carpool in one place, and settles it in a few payments.
      </BodyText>
      <ListGroup>
        <ActionRow
          icon="account-multiple-plus-outline"
          label="New group"
          subtitle="Tick friends and guests, or share one code"
          restriction={restriction}
          onPress={() => openScreen('/groups/new')}
        />
        <ActionRow
          icon="key-variant"
          label="Join with a code"
          subtitle="Any member can send it to you"
          restriction={restriction}
          onPress={() => openScreen('/add-friend')}
        />
      </ListGroup>
    </Sheet>
  );
}
