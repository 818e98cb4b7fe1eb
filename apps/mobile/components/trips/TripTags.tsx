import { SyncTag } from '@/components/sync/SyncTag';
import { Tag } from '@/components/ui/Tag';
import type { Trip } from '@/lib/api/generated';
import type { Projected } from '@/lib/sync/projection/overlayWrites';

const STATUS_LABELS: Record<Trip['status'], string> = {
  active: 'EDITED',
  deleted: 'DELETED',
  removed: 'REMOVED',
};

export function TripTags({ trip }: { trip: Projected<Trip> }) {
  const isChanged = trip.status !== 'active' || trip.changedAt !== null;
  return (
    <>
      {isChanged && <Tag label={STATUS_LABELS[trip.status]} tone="muted" />}
      <SyncTag state={trip.syncState} />
    </>
  );
}
