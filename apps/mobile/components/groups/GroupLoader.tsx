import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '@/components/trips/MissingRecordScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useGroup } from '@/lib/queries/groups';
import { useSyncError } from '@/lib/queries/useSyncStatus';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';

interface GroupLoaderProps {
  /** Defaults to the route's `id`. */
  groupId?: string;
  /** The screen's title while there is no group. */
  title?: string;
  children: (group: ProjectedGroup) => ReactNode;
}

/** Renders `children` for a group, or else a loading, error or absent state. */
export function GroupLoader({ groupId, title = 'Group', children }: GroupLoaderProps) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { group, isLoading, error: ledgerError } = useGroup(groupId ?? id ?? null);
  // After a failed sync, the cached ledger can lack a group that the user has just joined.
  const syncError = useSyncError();
  const error = ledgerError ?? syncError;
  if (group) return children(group);
  if (isLoading || error) {
    return <MissingRecordScreen title={title} notFoundTitle="Group not found" error={error} />;
  }
  return (
    <Screen title={title}>
      <EmptyState
        scene="mountains"
        title="Not in this group"
        message="You’ve left it or been removed, or you never joined. Ask a member for its code to get in."
        action={{ label: 'Back to Ledger', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
