import type { ComponentProps } from 'react';
import { RevisionCard } from '@/components/tripDetail/RevisionCard';
import { NextPageStatus } from '@/components/trips/NextPageStatus';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SkeletonCard } from '@/components/ui/Skeleton';
import { describeRequestError } from '@/lib/api/errorMessages';
import { formatDayAndTime, toLocalTime } from '@/lib/dates';
import type { Pagination } from '@/lib/queries/pagination';
import type { SyncState } from '@/lib/sync/projection/overlayWrites';

interface RevisionSectionProps {
  entry: { changedAt: string | null; syncState: SyncState };
  /** Newest first. Undefined until the first page has loaded. */
  cards: ComponentProps<typeof RevisionCard>[] | undefined;
  error: Error | null;
  isLoading: boolean;
  pagination: Pagination;
}

/** The change history of a trip or an expense. Renders nothing for an unchanged one. */
export function RevisionSection(props: RevisionSectionProps) {
  const { entry, cards, error, isLoading, pagination } = props;
  const isPending = entry.syncState === 'pending';
  if (entry.changedAt === null || (cards?.length === 0 && !isPending)) return null;

  return (
    <Section title="What changed">
      {isPending && (
        <Notice icon="sync" message="Your latest change is listed here once it has synced." />
      )}
      {isLoading && !isPending && <SkeletonCard height={96} />}
      {!cards && error && !isPending && (
        <Notice
          title={`Last changed: ${formatDayAndTime(toLocalTime(entry.changedAt))}`}
          message={`The details couldn’t be loaded. ${describeRequestError(error)}`}
        />
      )}
      {cards?.map((card, index) => (
        <RevisionCard key={index} {...card} />
      ))}
      <NextPageStatus pagination={pagination} />
    </Section>
  );
}
