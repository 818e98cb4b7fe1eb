import { router } from 'expo-router';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useNeedsName } from '@/lib/profile/useNeedsName';

export function NotFoundScreen() {
  const startHref = useNeedsName() ? '/name-entry' : '/';
  return (
    <Screen title="Wrong turn" showBack={false}>
      <EmptyState
        title="Off the map"
        message="That link doesn’t lead anywhere in PitSplit."
        action={{ label: 'Back to start', onPress: () => router.dismissTo(startHref) }}
      />
    </Screen>
  );
}
