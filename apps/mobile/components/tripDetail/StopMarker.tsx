import { View, type StyleProp, type ViewStyle } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { createStyles } from '@/lib/theme/createStyles';

export const STOP_MARKER_SIZE = 20;

interface StopMarkerProps {
  stopNumber: number;
  style?: StyleProp<ViewStyle>;
}

/** A stop's number, as both the drawn route and the timeline show it. */
export function StopMarker({ stopNumber, style }: StopMarkerProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.marker, style]}>
      <BodyText bold size={13} tone="highlight" allowFontScaling={false}>
        {stopNumber}
      </BodyText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    width: STOP_MARKER_SIZE,
    height: STOP_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.highlight,
    backgroundColor: colors.background,
  },
}));
