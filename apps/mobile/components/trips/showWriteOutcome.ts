import { router } from 'expo-router';
import { showToast } from '@/components/ui/toast';
import { waitForWriteOutcome, type WriteOutcome } from '@/lib/ledger/writeOutcome';
import type { Account } from '@/lib/session/account';

const REVIEW_ACTION = { label: 'Review', onPress: () => router.push('/sync') };

/** Shows a toast for the write just queued for `entityId`. `FailedWriteToast` reports a refusal. */
export async function showWriteOutcome(
  { queue }: Account,
  entityId: string,
  messages: Record<Exclude<WriteOutcome, 'failed'>, string>,
): Promise<void> {
  const outcome = await waitForWriteOutcome(queue, entityId);
  if (outcome === 'failed') return;
  showToast({
    kind: outcome === 'applied' ? 'success' : 'info',
    message: messages[outcome],
    actions: outcome === 'blocked' ? [REVIEW_ACTION] : undefined,
  });
}
