import { formatDistance } from '@pitsplit/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { FailedWriteNotice } from '@/components/sync/FailedWriteNotice';
import { QueuedDeleteButton } from '@/components/sync/QueuedDeleteButton';
import { SyncTag } from '@/components/sync/SyncTag';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useGroup } from '@/lib/queries/groups';
import { usePreferences } from '@/lib/queries/profile';
import { useAccount } from '@/lib/session/AccountContext';
import { deleteRoute, type StoredRoute } from '@/lib/sync/resources/routes';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { getTripTitle, joinNames, shortenLocationLabel } from '@/lib/trips/describeTrip';
import { RenameRouteSheet } from './RenameRouteSheet';

export function SavedRouteRow({ route }: { route: Projected<StoredRoute> }) {
  const account = useAccount();
  const { distanceUnit } = usePreferences();
  const { group } = useGroup(route.usualTrip?.groupId ?? null);
  const [isRenaming, setIsRenaming] = useState(false);

  const distance = `${formatDistance(route.distanceKm, distanceUnit)} one way`;
  const path = route.originLabel || route.destLabel ? getTripTitle(route) : null;
  const stopNames = route.stops.map(({ label }) => shortenLocationLabel(label));
  const details = [
    distance,
    path !== route.name && path,
    stopNames.length > 0 && `Via ${joinNames(stopNames)}`,
    group && `In ${group.name}`,
  ];

  return (
    <>
      <Card flush>
        <ListRow
          icon="map-marker-path"
          iconTone="highlight"
          title={route.name}
          tag={<SyncTag state={route.syncState} />}
          subtitle={details.filter(Boolean).join('\n')}
          control={
            <>
              <IconButton
                plain
                icon="pencil-outline"
                label={`Rename ${route.name}`}
                onPress={() => setIsRenaming(true)}
              />
              <QueuedDeleteButton
                plain
                name={route.name}
                title="Delete this route?"
                message={`${route.name} and its one-tap lap go away. Laps logged on it stay as they are.`}
                onDelete={() => deleteRoute(account, route)}
              />
            </>
          }
        />
        {route.usualTrip && (
          <>
            <Divider inset />
            <ListRow
              icon="calendar-multiple-check"
              title="Catch up on missed days"
              accessibilityLabel={`Catch up on ${route.name}`}
              chevron
              onPress={() => router.push({ pathname: '/catch-up', params: { routeId: route.id } })}
            />
          </>
        )}
      </Card>
      <FailedWriteNotice entityId={route.id} />
      {isRenaming && <RenameRouteSheet route={route} onDismissed={() => setIsRenaming(false)} />}
    </>
  );
}
