import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/lib/theme/tokens';
import { useCurrentLocation } from '@/lib/tripForm/geoQueries';
import { isSameEndpoint, setRoutePoints } from '@/lib/tripForm/routeChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import type { Endpoint } from '@/lib/tripForm/values';

interface CurrentLocationButtonProps {
  form: TripForm;
  /** Shares the button's line. */
  children: ReactNode;
}

export function CurrentLocationButton({ form, children }: CurrentLocationButtonProps) {
  const { mutate, reset, data, isPending, isError } = useCurrentLocation();

  /** The result is discarded if the user chooses a start or a saved route before it arrives. */
  function requestOrigin() {
    const { origin: requestedFrom, routeId } = form.values;
    const setOrigin = (origin: Endpoint | null) =>
      form.updateValues((values) => {
        const isUnchanged =
          isSameEndpoint(values.origin, requestedFrom) && values.routeId === routeId;
        return origin && isUnchanged ? setRoutePoints(values, { origin }) : values;
      });
    mutate(undefined, { onSuccess: setOrigin });
  }

  const cause = isError ? 'Your location couldn’t be found.' : 'Location access is off.';
  return (
    <>
      <View style={styles.row}>
        <Button
          variant="text"
          icon="crosshairs-gps"
          label="Use my location"
          loading={isPending}
          onPress={requestOrigin}
        />
        {children}
      </View>
      {(isError || data === null) && (
        <Notice
          kind="warning"
          message={`${cause} Search for your start instead.`}
          onDismiss={reset}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginVertical: -spacing.md,
  },
});
