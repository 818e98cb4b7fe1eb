import { hasDeclined } from '@pitsplit/shared';
import { SyncTag } from '@/components/sync/SyncTag';
import { Tag } from '@/components/ui/Tag';
import type { Trip } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import type { Projected } from '@/lib/sync/projection/overlayWrites';

const STATUS_LABELS: Record<Trip['status'], string> = {
  active: 'EDITED',
  deleted: 'DELETED',
  removed: 'REMOVED',
};

/** A trip, or an expense, which has the same states. */
type TaggedEntry = Pick<Projected<Trip>, 'status' | 'changedAt' | 'declinedUserIds' | 'syncState'>;

export function TripTags({ trip }: { trip: TaggedEntry }) {
  const isDeclined = hasDeclined(trip, useAccount().userId) && trip.status === 'active';
  const isChanged = trip.status !== 'active' || trip.changedAt !== null;
  const label = isDeclined ? 'DECLINED' : STATUS_LABELS[trip.status];
  return (
    <>
      {(isDeclined || isChanged) && <Tag label={label} tone="muted" />}
      <SyncTag state={trip.syncState} />
    </>
  );
}
