import { Tag } from '@/components/ui/Tag';
import type { SyncState } from '@/lib/sync/projection/overlayWrites';

/** The label of a row whose write has not reached the server. Renders nothing once it has. */
export function SyncTag({ state }: { state: SyncState }) {
  switch (state) {
    case 'pending':
      return <Tag label="PENDING" />;
    case 'blocked':
      return <Tag label="ON HOLD" tone="muted" />;
    case 'failed':
      return <Tag label="FAILED" tone="danger" />;
    case 'synced':
      return null;
  }
}
