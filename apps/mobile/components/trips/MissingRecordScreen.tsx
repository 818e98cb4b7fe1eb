import { LoadError } from '@/components/sync/LoadError';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCard, SkeletonRows } from '@/components/ui/Skeleton';
import { getErrorCode } from '@/lib/api/apiError';
import { describeErrorCode } from '@/lib/api/errorMessages';

interface MissingRecordScreenProps {
  title: string;
  notFoundTitle: string;
  error: unknown;
}

/** The loading, not-found and error states of a screen that shows one record. */
export function MissingRecordScreen({ title, notFoundTitle, error }: MissingRecordScreenProps) {
  function renderContent() {
    if (!error) {
      return (
        <>
          <SkeletonCard height={240} />
          <SkeletonRows />
        </>
      );
    }
    const code = getErrorCode(error);
    // The id comes from the address, so a link with a malformed one fails validation.
    if (code !== 'not_found' && code !== 'validation_failed') return <LoadError error={error} />;
    return (
      <EmptyState
        title={notFoundTitle}
        message={describeErrorCode('not_found')}
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }

  return <Screen title={title}>{renderContent()}</Screen>;
}
