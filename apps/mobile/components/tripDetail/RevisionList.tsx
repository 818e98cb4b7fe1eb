import { NextPageStatus } from '@/components/trips/NextPageStatus';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SkeletonCard } from '@/components/ui/Skeleton';
import { describeRequestError } from '@/lib/api/errorMessages';
import type { Trip } from '@/lib/api/generated';
import { formatDayAndTime, toLocalTime } from '@/lib/dates';
import { useLedger } from '@/lib/queries/ledger';
import { useTripRevisions } from '@/lib/queries/tripRevisions';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import type { TripFormat } from '@/lib/trips/costLines';
import { getParticipantName } from '@/lib/trips/describeTrip';
import { diffTrips } from '@/lib/trips/diffTrips';
import { buildRevisionTimeline, type TimelineEntry } from '@/lib/trips/revisionTimeline';
import { useTripLabeler } from '@/lib/users/useTripLabeler';
import { RevisionCard } from './RevisionCard';

/** What each edit changed and when, newest first. Renders nothing for an unchanged trip. */
export function RevisionList({ trip, format }: { trip: Projected<Trip>; format: TripFormat }) {
  const { pages, error, isLoading, pagination } = useTripRevisions(trip);
  const { ledger } = useLedger();
  const labelTrip = useTripLabeler();
  const timeline = pages && buildRevisionTimeline(pages);
  const isPending = trip.syncState === 'pending';
  if (trip.changedAt === null || trip.status === 'removed') return null;
  if (timeline?.length === 0 && !isPending) return null;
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

  return (
    <Section title="What changed">
      {isPending && (
        <Notice icon="sync" message="Your latest change is listed here once it has synced." />
      )}
      {isLoading && !isPending && <SkeletonCard height={96} />}
      {!timeline && error && !isPending && (
        <Notice
          title={`Last changed: ${formatDayAndTime(toLocalTime(trip.changedAt))}`}
          message={`The details couldn’t be loaded. ${describeRequestError(error)}`}
        />
      )}
      {timeline?.map((entry, index) => (
        <RevisionCard key={index} createdAt={entry.createdAt} {...describeEntry(entry)} />
      ))}
      <NextPageStatus pagination={pagination} />
    </Section>
  );
}
