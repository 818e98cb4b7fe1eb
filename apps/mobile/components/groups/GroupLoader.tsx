import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '@/components/trips/MissingRecordScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useGroup } from '@/lib/queries/groups';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';

/** Renders `children` for the group of the route's `id`, or else a loading, error or absent state. */
export function GroupLoader({ children }: { children: (group: ProjectedGroup) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { group, isLoading, error } = useGroup(id);
  if (group) return children(group);
  if (isLoading || error) {
    return <MissingRecordScreen title="Group" notFoundTitle="Group not found" error={error} />;
  }
  return (
    <Screen title="Group">
      <EmptyState
        scene="mountains"
        title="Not in this group"
        message="You’ve left it or been removed, or you never joined. Ask a member for its code to get in."
        action={{ label: 'Back to Ledger', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
