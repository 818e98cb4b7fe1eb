import { View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import type { Trip } from '@/lib/api/generated';
import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';

const MARKER_SIZE = 12;
const MARKER_OFFSET = 5;

export function StopTimeline({ trip }: { trip: Trip }) {
  const styles = useStyles();
  const origin = trip.originLabel || 'Start';
  const destination = trip.destLabel || 'Finish';

  return (
    <View accessible aria-label={`From ${origin} to ${destination}`}>
      <View style={styles.stop}>
        <View style={styles.track}>
          <View style={[styles.marker, styles.originMarker]} />
          <View style={styles.connector} />
        </View>
        <BodyText bold style={[styles.label, styles.originLabel]}>
          {origin}
        </BodyText>
      </View>
      <View style={styles.stop}>
        <View style={[styles.marker, styles.destinationMarker]} />
        <BodyText bold style={styles.label}>
          {destination}
        </BodyText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stop: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center', gap: MARKER_OFFSET },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, marginTop: MARKER_OFFSET },
  originMarker: { borderWidth: 3, borderColor: colors.secondary },
  destinationMarker: { backgroundColor: colors.primary },
  connector: { flex: 1, width: 2, backgroundColor: colors.inputBorder },
  label: { flex: 1 },
  originLabel: { paddingBottom: spacing.md },
}));
