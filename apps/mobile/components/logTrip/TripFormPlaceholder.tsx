import { LoadError } from '@/components/sync/LoadError';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCard, SkeletonRows } from '@/components/ui/Skeleton';

/** The form's loading state, or its error state when `error` is set. */
export function TripFormPlaceholder({ title, error }: { title: string; error: Error | null }) {
  return (
    <Screen title={title}>
      {error ? (
        <LoadError error={error} />
      ) : (
        <>
          <SkeletonCard height={108} />
          <SkeletonCard height={150} />
          <SkeletonRows />
        </>
      )}
    </Screen>
  );
}
