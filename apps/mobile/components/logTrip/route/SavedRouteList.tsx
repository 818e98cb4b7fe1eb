import { formatDistance } from '@pitsplit/shared';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import {
  applyRoutePath,
  applySavedRoute,
  wouldReplaceEntries,
} from '@/lib/tripForm/savedRouteValues';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { getTripTitle } from '@/lib/trips/describeTrip';

export function SavedRouteList({ form, onSelected }: { form: TripForm; onSelected: () => void }) {
  const { context, values } = form;
  // The route is separate state, so that the dialog keeps its text while it closes.
  const [requestedRoute, setRequestedRoute] = useState<StoredRoute | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (context.routes.length === 0) {
    return context.editedTrip ? null : (
      <EmptyState
        compact
        scene="city"
        title="No saved routes"
        message="Tick “Save route” on Review, and the next lap takes one tap."
      />
    );
  }

  function applyRoute(route: StoredRoute, { withUsualTrip }: { withUsualTrip: boolean }) {
    form.updateValues((current) =>
      withUsualTrip ? applySavedRoute(current, route, context) : applyRoutePath(current, route),
    );
    setIsDialogOpen(false);
    onSelected();
  }

  function selectRoute(route: StoredRoute) {
    // An edit takes the path only: the trip keeps its own vehicle, price and participants.
    if (context.editedTrip) return applyRoute(route, { withUsualTrip: false });
    if (!wouldReplaceEntries(values, route, context))
      return applyRoute(route, { withUsualTrip: true });
    setRequestedRoute(route);
    setIsDialogOpen(true);
  }

  return (
    <Section title="Saved routes">
      <ListGroup>
        {context.routes.map((route) => (
          <ListRow
            key={route.id}
            role="radio"
            checked={route.id === values.routeId}
            icon={route.id === values.routeId ? 'checkbox-marked' : 'map-marker-path'}
            iconTone={route.id === values.routeId ? 'primary' : 'highlight'}
            title={route.name}
            subtitle={route.originLabel || route.destLabel ? getTripTitle(route) : undefined}
            trailing={formatDistance(route.distanceKm, context.distanceUnit)}
            onPress={() => selectRoute(route)}
          />
        ))}
      </ListGroup>
      {requestedRoute && (
        <ConfirmDialog
          visible={isDialogOpen}
          title="Use the usual?"
          message={`“${requestedRoute.name}” has its usual car, crew and costs. They would replace the ones you entered.`}
          confirmLabel="Use the usual"
          onConfirm={() => applyRoute(requestedRoute, { withUsualTrip: true })}
          onCancel={() => setIsDialogOpen(false)}
        >
          <Button
            variant="outline"
            label="Keep mine"
            onPress={() => applyRoute(requestedRoute, { withUsualTrip: false })}
          />
        </ConfirmDialog>
      )}
    </Section>
  );
}
