import { View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import type { Trip } from '@/lib/api/generated';
import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';
import type { TripFormat } from '@/lib/trips/costLines';
import { listRoutePoints } from '@/lib/trips/routePoints';
import { STOP_MARKER_SIZE, StopMarker } from './StopMarker';

const END_MARKER_SIZE = 12;

export function StopTimeline({ trip, format }: { trip: Trip; format: TripFormat }) {
  const styles = useStyles();
  const points = listRoutePoints(trip, format);
  const lastIndex = points.length - 1;
  const spokenPoints = points.map(({ label, detail }) => (detail ? `${label} (${detail})` : label));

  function renderMarker(index: number) {
    if (index === 0) return <View style={[styles.endMarker, styles.originMarker]} />;
    if (index === lastIndex) return <View style={[styles.endMarker, styles.destinationMarker]} />;
    return <StopMarker stopNumber={index} />;
  }

  return (
    <View accessible aria-label={`From ${spokenPoints.join(' to ')}`}>
      {points.map(({ label, detail }, index) => (
        <View key={index} style={styles.point}>
          <View style={styles.track}>
            {renderMarker(index)}
            {index < lastIndex && <View style={styles.connector} />}
          </View>
          <View style={[styles.text, index < lastIndex && styles.spacedText]}>
            <BodyText bold>{label}</BodyText>
            {detail !== '' && (
              <BodyText size={13} tone="muted">
                {detail}
              </BodyText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  point: { flexDirection: 'row', gap: spacing.sm },
  track: { width: STOP_MARKER_SIZE, alignItems: 'center' },
  endMarker: { width: END_MARKER_SIZE, height: END_MARKER_SIZE, marginTop: 5 },
  originMarker: { borderWidth: 3, borderColor: colors.secondary },
  destinationMarker: { backgroundColor: colors.primary },
  connector: { flex: 1, width: 2, marginTop: spacing.xs, backgroundColor: colors.inputBorder },
  text: { flex: 1 },
  spacedText: { paddingBottom: spacing.lg },
}));
