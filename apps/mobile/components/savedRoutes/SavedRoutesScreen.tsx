import { router } from 'expo-router';
import { SunsetScene } from '@/components/arcade/SunsetScene';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { LoadError } from '@/components/sync/LoadError';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonCard, SkeletonRows } from '@/components/ui/Skeleton';
import { useRoutes } from '@/lib/queries/routes';
import { useAccount } from '@/lib/session/AccountContext';
import { SavedRouteRow } from './SavedRouteRow';

const SCENE_HEIGHT = 130;

function SavedRoutesContent() {
  const { routes, error } = useRoutes();
  if (!routes && error) return <LoadError error={error} />;
  if (!routes) {
    return (
      <>
        <SkeletonCard height={SCENE_HEIGHT} />
        <SkeletonRows />
      </>
    );
  }

  return (
    <>
      <ConnectionNotice />
      {routes.length > 0 ? (
        <>
          <Card glow flush>
            <SunsetScene hasPalms height={SCENE_HEIGHT} vehicle={<VehicleSprite size={72} />} />
          </Card>
          <Section title="Last used first" detail={String(routes.length)}>
            {routes.map((route) => (
              <SavedRouteRow key={route.id} route={route} />
            ))}
          </Section>
        </>
      ) : (
        <EmptyState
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
