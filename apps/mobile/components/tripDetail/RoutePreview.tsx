import { useMemo } from 'react';
import { View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { decodeRoute, projectCoordinates, SCHEMATIC_TRACK } from '@/lib/trips/routeGeometry';
import { NeonRoute } from './NeonRoute';

/** The platform's map, or the drawn route where there is none, or a schematic without a route. */
export function RoutePreview({ polyline }: { polyline: string | null }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { RouteMap } = usePlatform();
  const coordinates = useMemo(() => decodeRoute(polyline), [polyline]);

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={coordinates ? 'Map of the route' : 'Sketch of a track'}
        style={coordinates ? styles.map : styles.schematic}
      >
        {coordinates && RouteMap ? (
          <RouteMap
            coordinates={coordinates}
            strokeColor={colors.secondary}
            backgroundColor={colors.background}
          />
        ) : (
          <NeonRoute points={coordinates ? projectCoordinates(coordinates) : SCHEMATIC_TRACK} />
        )}
      </View>
      <BodyText size={13} tone="muted" align="right" style={styles.caption}>
        {coordinates ? '© OpenStreetMap contributors' : 'Distance typed in, so no map'}
      </BodyText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { height: 180, pointerEvents: 'none' },
  schematic: { height: 120 },
  caption: { paddingHorizontal: spacing.sm, backgroundColor: colors.background },
}));
