import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesDialogProps {
  visible: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardChangesDialog({ visible, onDiscard, onKeep }: DiscardChangesDialogProps) {
  return (
    <ConfirmDialog
      danger
      visible={visible}
      title="Discard changes?"
      message="What you typed hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
