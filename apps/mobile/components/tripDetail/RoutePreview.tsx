import { useMemo } from 'react';
import { View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import type { Stop } from '@/lib/api/generated';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { decodeRoute, projectCoordinates } from '@/lib/trips/routeGeometry';
import { NeonRoute } from './NeonRoute';

interface RoutePreviewProps {
  polyline: string | null;
  stops?: readonly Stop[];
}

/** The platform's map, or the drawn route where there is none. Nothing without a route. */
export function RoutePreview({ polyline, stops = [] }: RoutePreviewProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { RouteMap } = usePlatform();
  const coordinates = useMemo(() => decodeRoute(polyline), [polyline]);
  const stopCoordinates = stops.flatMap(({ lat, lng }) =>
    lat === null || lng === null ? [] : { lat, lng },
  );

  if (!coordinates) return null;

  const renderRoute = () => {
    if (RouteMap) {
      return (
        <RouteMap
          coordinates={coordinates}
          stops={stopCoordinates}
          strokeColor={colors.secondary}
          backgroundColor={colors.background}
        />
      );
    }
    const points = projectCoordinates([...coordinates, ...stopCoordinates]);
    return (
      <NeonRoute
        points={points.slice(0, coordinates.length)}
        stops={points.slice(coordinates.length)}
      />
    );
  };

  return (
    <View>
      <View accessible role="img" aria-label="Map of the route" style={styles.map}>
        {renderRoute()}
      </View>
      <BodyText size={13} tone="muted" align="right" style={styles.caption}>
        © OpenStreetMap contributors
      </BodyText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { height: 180, pointerEvents: 'none' },
  caption: { paddingHorizontal: spacing.sm, backgroundColor: colors.background },
}));
