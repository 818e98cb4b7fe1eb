import { formatDistance } from '@pitsplit/shared';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { SavedRoute } from '@/lib/api/generated';
import { applySavedRoute } from '@/lib/tripForm/initialValues';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { getTripTitle } from '@/lib/trips/describeTrip';

export function SavedRouteList({ form, onSelected }: { form: TripForm; onSelected: () => void }) {
  const { context, values } = form;
  if (context.routes.length === 0) {
    return context.previousTrip ? null : (
      <EmptyState
        compact
        title="No saved routes"
        message="Tick “Save route” on Review, and the next lap takes one tap."
      />
    );
  }

  function selectRoute(route: SavedRoute) {
    // An edit takes the path only: the trip keeps its own vehicle, price and participants.
    const source =
      (context.previousTrip ?? values.keptSnapshot) ? { ...route, lastTrip: null } : route;
    form.updateValues((current) => applySavedRoute(current, source, context));
    onSelected();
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
    </Section>
  );
}
