import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/lib/theme/tokens';
import { useCurrentLocation } from '@/lib/tripForm/geoQueries';
import { setEndpoints } from '@/lib/tripForm/routeChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import type { Endpoint } from '@/lib/tripForm/values';

export function CurrentLocationButton({ form }: { form: TripForm }) {
  const { mutate, reset, data, isPending, isError } = useCurrentLocation();

  function setOrigin(origin: Endpoint | null) {
    if (origin) form.updateValues((values) => setEndpoints(values, { origin }));
  }

  const cause = isError ? 'Your location couldn’t be found.' : 'Location access is off.';
  return (
    <>
      <Button
        variant="text"
        icon="crosshairs-gps"
        label="Use my location"
        loading={isPending}
        onPress={() => mutate(undefined, { onSuccess: setOrigin })}
        style={styles.button}
      />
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
  button: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});
