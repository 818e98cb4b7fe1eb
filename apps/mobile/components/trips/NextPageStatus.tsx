import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { Pagination } from '@/lib/queries/pagination';

/** The button, loading state or error below a paginated list. Renders nothing after the last page. */
export function NextPageStatus({ pagination }: { pagination: Pagination }) {
  const { hasNextPage, isFetchingNextPage, isNextPageError, loadNextPage } = pagination;
  if (!hasNextPage) return null;
  if (isFetchingNextPage) return <SkeletonRows rowCount={2} />;
  if (!isNextPageError) return <Button variant="text" label="Load older" onPress={loadNextPage} />;
  return (
    <Notice
      kind="warning"
      message="Older entries couldn’t be loaded. Check your signal."
      actions={[{ label: 'Try again', onPress: loadNextPage }]}
    />
  );
}
