import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/lib/theme/tokens';
import { swapEndpoints } from '@/lib/tripForm/routeChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { ENDPOINT_TEXT, type EndpointName } from './endpointText';
import { RoutePointRow } from './RoutePointRow';
import { StopRow } from './StopRow';

interface EndpointCardProps {
  form: TripForm;
  onSearch: (name: EndpointName) => void;
}

/** The start, the stops and the destination. With stops, the rows need the card's whole width. */
export function EndpointCard({ form, onSearch }: EndpointCardProps) {
  const { origin, stops, destination } = form.values;
  const hasStops = stops.length > 0;
  const getRowProps = (name: EndpointName) => ({
    ...ENDPOINT_TEXT[name],
    kind: name,
    label: form.values[name].label,
    onPress: () => onSearch(name),
  });
  const swapButton = (
    <IconButton
      plain={hasStops}
      icon="swap-vertical"
      label="Swap start and destination"
      disabled={!origin.label && !destination.label}
      onPress={() => form.updateValues(swapEndpoints)}
    />
  );

  return (
    <Card style={[styles.card, hasStops && styles.cardWithStops]}>
      <View style={styles.points}>
        <RoutePointRow {...getRowProps('origin')}>{hasStops && swapButton}</RoutePointRow>
        {stops.map((stop, stopIndex) => (
          <Fragment key={stopIndex}>
            <Divider />
            <StopRow form={form} stop={stop} stopIndex={stopIndex} />
          </Fragment>
        ))}
        <Divider />
        <RoutePointRow {...getRowProps('destination')} />
      </View>
      {!hasStops && swapButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  cardWithStops: { paddingRight: spacing.xs },
  points: { flex: 1 },
});
