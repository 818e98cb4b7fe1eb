import { Notice } from '@/components/ui/Notice';
import { usePendingWrites } from '@/lib/queries/usePendingWrites';
import { isExpenseWrite } from '@/lib/sync/resources/expenses';
import { isTripWrite } from '@/lib/sync/resources/trips';

/** The server computes the months, so they exclude queued writes. Renders nothing without any. */
export function UncountedWritesNotice() {
  const hasPendingEntry = usePendingWrites().some(
    (write) => write.state === 'pending' && (isTripWrite(write) || isExpenseWrite(write)),
  );
  return hasPendingEntry ? (
    <Notice icon="timer-sand" message="Pending laps and costs count here once they sync." />
  ) : null;
}
