import { Notice } from '@/components/ui/Notice';
import { useHasSkippedRows } from '@/lib/queries/useSyncStatus';

/** Says that rows are left out because only a newer release can read them. */
export function UpdateNotice() {
  if (!useHasSkippedRows()) return null;
  return (
    <Notice
      kind="warning"
      title="Update PitSplit"
      message="Some laps, balances or cars need a newer version, and aren’t shown or counted here."
    />
  );
}
