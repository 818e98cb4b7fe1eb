import { Notice } from '@/components/ui/Notice';
import type { Trip } from '@/lib/api/generated';
import { useLedger } from '@/lib/queries/ledger';
import { diffTrips } from '@/lib/trips/diffTrips';
import { useTripFormat } from '@/lib/trips/useTripFormat';

interface ConcurrentEditNoticeProps {
  /** The version from which the form started. */
  baseTrip: Trip;
  currentTrip: Trip;
  onRestart: () => void;
}

/** Says what another phone has changed since the form opened. Renders nothing otherwise. */
export function ConcurrentEditNotice({
  baseTrip,
  currentTrip,
  onRestart,
}: ConcurrentEditNoticeProps) {
  const format = useTripFormat(currentTrip.currency);
  // Saving keeps a decline, so that is no newer version.
  const { declinedUserIds } = currentTrip;
  const changes = diffTrips(
    { ...baseTrip, declinedUserIds },
    currentTrip,
    format,
    useLedger().ledger?.groups,
  );
  if (changes.length === 0) return null;
  const labels = changes.map(({ label }) => label.toLowerCase()).join(', ');
  return (
    <Notice
      kind="warning"
      title="Changed on another phone"
      message={`This lap has a newer version (${labels}). Saving here replaces it.`}
      actions={[{ label: 'Edit the newer one', onPress: onRestart }]}
    />
  );
}
