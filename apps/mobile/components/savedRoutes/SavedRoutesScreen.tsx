import { router } from 'expo-router';
import { PixelScene } from '@/components/arcade/PixelScene';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { LoadError } from '@/components/sync/LoadError';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useHasRoomForScene } from '@/components/ui/useHasRoomForScene';
import { useRoutes } from '@/lib/queries/routes';
import { useAccount } from '@/lib/session/AccountContext';
import { SavedRouteRow } from './SavedRouteRow';

function SavedRoutesContent() {
  const { routes, error } = useRoutes();
  const hasScene = useHasRoomForScene();
  if (!routes && error) return <LoadError error={error} />;
  if (!routes) return <SkeletonRows />;

  return (
    <>
      <ConnectionNotice />
      {routes.length > 0 ? (
        <>
          {hasScene && (
            <Card glow flush>
              <PixelScene name="city" />
            </Card>
          )}
          <Section title="Last used first" detail={String(routes.length)}>
            {routes.map((route) => (
              <SavedRouteRow key={route.id} route={route} />
            ))}
          </Section>
        </>
      ) : (
        <EmptyState
          scene="city"
          title="No saved routes"
          message="Tick “Save route” when you log a lap, and repeat it in one tap next time."
          action={{ label: 'Log a lap', onPress: () => router.dismissTo('/log') }}
        />
      )}
    </>
  );
}

export function SavedRoutesScreen() {
  const { engine } = useAccount();
  return (
    <Screen title="Saved routes" onRefresh={engine.requestSync}>
      <SavedRoutesContent />
    </Screen>
  );
}
