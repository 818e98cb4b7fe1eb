import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SkeletonCard } from '@/components/ui/Skeleton';
import { describeRequestError } from '@/lib/api/errorMessages';
import type { Trip, TripRevision } from '@/lib/api/generated';
import { useTripRevisions } from '@/lib/queries/tripRevisions';
import { formatDayAndTime } from '@/lib/dates';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import type { TripFormat } from '@/lib/trips/costLines';
import { getParticipantName } from '@/lib/trips/describeTrip';
import { diffTrips } from '@/lib/trips/diffTrips';

function RevisionCard({ revision, format }: { revision: TripRevision; format: TripFormat }) {
  const { kind, createdAt, before, after } = revision;
  const changes = diffTrips(before, after, format);
  const authorName = getParticipantName(after, after.creatorId, format.viewerId);

  return (
    <Card testID="trip-revision">
      <View accessible>
        <BodyText bold>{`${kind === 'edited' ? 'Edited' : 'Deleted'} by ${authorName}`}</BodyText>
        <BodyText size={13} tone="muted">
          {formatDayAndTime(dayjs(createdAt))}
          {kind === 'edited' && changes.length === 0 && ' · no figures changed'}
        </BodyText>
      </View>
      {changes.map((change) => (
        <BodyText
          key={change.label}
          size={13}
          aria-label={`${change.label} changed from ${change.before} to ${change.after}`}
        >
          {`${change.label}: `}
          <BodyText size={13} tone="muted" style={styles.struck}>
            {change.before}
          </BodyText>
          {' → '}
          <BodyText size={13} bold tone="highlight">
            {change.after}
          </BodyText>
        </BodyText>
      ))}
    </Card>
  );
}

/** What each edit changed and when, newest first. Renders nothing for an unchanged trip. */
export function RevisionList({ trip, format }: { trip: Projected<Trip>; format: TripFormat }) {
  const { data: revisions, error, isLoading } = useTripRevisions(trip);
  const isPending = trip.syncState === 'pending';
  if (trip.changedAt === null || trip.status === 'removed') return null;
  if (revisions?.length === 0 && !isPending) return null;

  return (
    <Section title="What changed">
      {isPending && (
        <Notice icon="sync" message="Your latest change is listed here once it has synced." />
      )}
      {isLoading && !isPending && <SkeletonCard height={96} />}
      {!revisions && error && !isPending && (
        <Notice
          title={`Last changed: ${formatDayAndTime(dayjs(trip.changedAt))}`}
          message={`The details couldn’t be loaded. ${describeRequestError(error)}`}
        />
      )}
      {revisions?.map((revision, index) => (
        <RevisionCard key={revisions.length - index} revision={revision} format={format} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
