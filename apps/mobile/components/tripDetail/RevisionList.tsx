import { RevisionSection } from '@/components/entries/RevisionSection';
import type { Trip } from '@/lib/api/generated';
import { useLedger } from '@/lib/queries/ledger';
import { useTripRevisions } from '@/lib/queries/tripRevisions';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import type { TripFormat } from '@/lib/trips/costLines';
import { getParticipantName } from '@/lib/trips/describeTrip';
import { diffTrips } from '@/lib/trips/diffTrips';
import { buildRevisionTimeline, type TimelineEntry } from '@/lib/trips/revisionTimeline';
import { useTripLabeler } from '@/lib/users/useTripLabeler';

/** What each edit changed and when, newest first. Renders nothing for an unchanged trip. */
export function RevisionList({ trip, format }: { trip: Projected<Trip>; format: TripFormat }) {
  const { pages, ...query } = useTripRevisions(trip);
  const { ledger } = useLedger();
  const labelTrip = useTripLabeler();
  if (trip.status === 'removed') return null;
  const creatorName = getParticipantName(trip, trip.creatorId, format.viewerId);

  function describeEntry(entry: TimelineEntry) {
    if (entry.kind === 'added') return { title: `${creatorName} added you to this lap` };
    if (entry.kind === 'deleted') return { title: `Deleted by ${creatorName}` };
    const changes = diffTrips(
      labelTrip(entry.before),
      labelTrip(entry.after),
      format,
      ledger?.groups ?? [],
    );
    const note = changes.length === 0 ? 'no figures changed' : undefined;
    return { title: `Edited by ${creatorName}`, note, changes };
  }

  const cards =
    pages &&
    buildRevisionTimeline(pages).map((entry) => ({
      createdAt: entry.createdAt,
      ...describeEntry(entry),
    }));
  return <RevisionSection entry={trip} cards={cards} {...query} />;
}
