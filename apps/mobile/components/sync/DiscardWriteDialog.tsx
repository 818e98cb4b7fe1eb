import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { usePendingWrites } from '@/lib/queries/usePendingWrites';
import { getEntityId, isCreateWrite, type PendingWrite } from '@/lib/sync/pendingWrite';
import { listStoppedWrites } from '@/lib/sync/queueActions';
import { formatChangeCount } from '@/lib/sync/summarizeSync';
import { WriteRow } from './WriteRow';
import { useWriteFormat } from './useWriteFormat';

interface DiscardWriteDialogProps {
  write: PendingWrite;
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms the discarding of a failed write, and lists the held writes that go with it. */
export function DiscardWriteDialog({ write, ...dialogProps }: DiscardWriteDialogProps) {
  const format = useWriteFormat();
  const heldWrites = listStoppedWrites(usePendingWrites(), getEntityId(write)).filter(
    ({ id }) => id !== write.id,
  );
  const hasHeldWrites = heldWrites.length > 0;
  const outcome = isCreateWrite(write)
    ? 'It exists only on this phone, so it will be gone for good.'
    : 'Your change is dropped, and the saved version stays as it is.';

  return (
    <ConfirmDialog
      {...dialogProps}
      danger
      title="Discard this?"
      message={
        hasHeldWrites
          ? `${outcome} This also discards ${formatChangeCount(heldWrites.length)} waiting behind it:`
          : outcome
      }
      confirmLabel={hasHeldWrites ? 'Discard all' : 'Discard'}
      cancelLabel="Keep it"
    >
      {hasHeldWrites && (
        <ListGroup>
          {heldWrites.map((heldWrite) => (
            <WriteRow key={heldWrite.id} write={heldWrite} format={format} />
          ))}
        </ListGroup>
      )}
    </ConfirmDialog>
  );
}
