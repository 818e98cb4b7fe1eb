import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  compact?: boolean;
}

export function ErrorState({
  title = 'Engine trouble',
  message,
  onRetry,
  isRetrying,
  compact,
}: ErrorStateProps) {
  useAnnouncement(message);
  return (
    <EmptyState
      scene="fuelStation"
      title={title}
      message={message}
      tone="danger"
      compact={compact}
      action={{ label: 'Try again', onPress: onRetry, loading: isRetrying }}
    />
  );
}
