import { LIMITS } from '@pitsplit/shared';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Trip } from '@/lib/api/generated';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { shortenLocationLabel } from '@/lib/trips/describeTrip';
import { TripDateRow } from './TripDateRow';

/** The trip's time, and whether its route is saved. */
export function TripSettings({ form, trip }: { form: TripForm; trip: Trip }) {
  const { values, context } = form;
  const savedRoute = context.routes.find(({ id }) => id === values.routeId);
  const isListFull = context.routes.length >= LIMITS.savedRoutes && !values.shouldSaveRoute;

  function setShouldSaveRoute(shouldSaveRoute: boolean) {
    const defaultName = Array.from(shortenLocationLabel(trip.destLabel))
      .slice(0, LIMITS.routeNameLength)
      .join('');
    form.setValues({ shouldSaveRoute, routeName: values.routeName || defaultName });
    if (shouldSaveRoute) form.focusField('routeName');
  }

  return (
    <>
      <ListGroup>
        <TripDateRow form={form} />
        {savedRoute ? (
          <ValueRow icon="map-marker-path" label="Saved route" value={savedRoute.name} />
        ) : (
          <CheckboxRow
            label="Save route"
            subtitle={
              isListFull
                ? `You have ${LIMITS.savedRoutes} saved routes, the most allowed.`
                : 'Repeat it with one tap next time'
            }
            value={values.shouldSaveRoute}
            disabled={isListFull}
            onValueChange={setShouldSaveRoute}
          />
        )}
      </ListGroup>
      {values.shouldSaveRoute && (
        <FormTextField
          control={form.control}
          name="routeName"
          label="Route name"
          placeholder="Office run"
          returnKeyType="done"
          error={form.getError('routeName')}
        />
      )}
    </>
  );
}
