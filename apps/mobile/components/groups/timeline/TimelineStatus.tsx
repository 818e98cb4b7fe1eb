import { StyleSheet, View } from 'react-native';
import { LoadError } from '@/components/sync/LoadError';
import { NextPageStatus } from '@/components/trips/NextPageStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { spacing } from '@/lib/theme/tokens';
import type { Timeline } from './useTimeline';

interface TimelineStatusProps {
  timeline: Timeline;
  emptyMessage: string;
}

/** The loading, error, empty or next-page state below a timeline's rows. */
export function TimelineStatus({ timeline, emptyMessage }: TimelineStatusProps) {
  const { rows, isLoaded, isComplete, error, pagination } = timeline;
  return (
    <View style={styles.container}>
      {!isLoaded && (error ? <LoadError compact error={error} /> : <SkeletonRows />)}
      {isComplete && rows.length === 0 && (
        <EmptyState compact scene="fuelStation" title="Nothing here yet" message={emptyMessage} />
      )}
      <NextPageStatus pagination={pagination} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.md } });
