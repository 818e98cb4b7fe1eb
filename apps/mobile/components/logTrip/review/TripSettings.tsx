import { LIMITS } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { Trip } from '@/lib/api/generated';
import { spacing } from '@/lib/theme/tokens';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { shortenLocationLabel } from '@/lib/trips/describeTrip';
import { TripDateRow } from './TripDateRow';

/** The trip's time, and whether its route is saved. */
export function TripSettings({ form, trip }: { form: TripForm; trip: Trip }) {
  const { values, context } = form;
  const cardStyle = useIsLargeText() ? styles.fullWidthCard : styles.card;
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
      <View style={styles.row}>
        <Card flush style={cardStyle}>
          <TripDateRow form={form} />
        </Card>
        <Card flush style={cardStyle}>
          {savedRoute ? (
            <ListRow
              icon="map-marker-path"
              iconTone="highlight"
              title={savedRoute.name}
              accessibilityLabel={`Saved route: ${savedRoute.name}`}
            />
          ) : (
            <CheckboxRow
              label="Save route"
              subtitle={isListFull ? `Limit of ${LIMITS.savedRoutes} reached` : undefined}
              value={values.shouldSaveRoute}
              disabled={isListFull}
              onValueChange={setShouldSaveRoute}
            />
          )}
        </Card>
      </View>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, flexBasis: 160 },
  fullWidthCard: { flexBasis: '100%' },
});
