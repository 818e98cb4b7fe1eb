import { useState, type ComponentProps } from 'react';

import { DiscardChangesDialog } from './DiscardChangesDialog';
import { Sheet } from './Sheet';

type FormSheetProps = ComponentProps<typeof Sheet> & { isDirty: boolean };

/** A `Sheet` that asks before it closes while `isDirty`. */
export function FormSheet({ isDirty, onClose, ...sheetProps }: FormSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  function discardChanges() {
    setIsConfirming(false);
    onClose();
  }

  return (
    <>
      <Sheet {...sheetProps} onClose={isDirty ? () => setIsConfirming(true) : onClose} />
      <DiscardChangesDialog
        visible={isConfirming}
        onDiscard={discardChanges}
        onKeep={() => setIsConfirming(false)}
      />
    </>
  );
}
