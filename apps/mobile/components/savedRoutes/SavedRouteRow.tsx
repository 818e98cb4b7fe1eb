import { formatDistance } from '@pitsplit/shared';
import { useState } from 'react';
import { FailedWriteNotice } from '@/components/sync/FailedWriteNotice';
import { QueuedDeleteButton } from '@/components/sync/QueuedDeleteButton';
import { SyncTag } from '@/components/sync/SyncTag';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { usePreferences } from '@/lib/queries/profile';
import { useAccount } from '@/lib/session/AccountContext';
import { deleteRoute, type StoredRoute } from '@/lib/sync/resources/routes';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { getTripTitle } from '@/lib/trips/describeTrip';
import { RenameRouteSheet } from './RenameRouteSheet';

export function SavedRouteRow({ route }: { route: Projected<StoredRoute> }) {
  const account = useAccount();
  const { distanceUnit } = usePreferences();
  const [isRenaming, setIsRenaming] = useState(false);

  const distance = `${formatDistance(route.distanceKm, distanceUnit)} one way`;
  const path = route.originLabel || route.destLabel ? getTripTitle(route) : null;

  return (
    <>
      <Card flush>
        <ListRow
          icon="map-marker-path"
          iconTone="highlight"
          title={route.name}
          tag={<SyncTag state={route.syncState} />}
          subtitle={path && path !== route.name ? `${distance}\n${path}` : distance}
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
      </Card>
      <FailedWriteNotice entityId={route.id} />
      {isRenaming && <RenameRouteSheet route={route} onDismissed={() => setIsRenaming(false)} />}
    </>
  );
}
