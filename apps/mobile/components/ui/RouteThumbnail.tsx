import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Polyline, Rect } from 'react-native-svg';

import type { Trip } from '@/lib/api/generated';
import type { Coordinates } from '@/lib/platform/adapters';
import { createStyles } from '@/lib/theme/createStyles';
import { RADIUS } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { decodeRoute, fitPoints, projectCoordinates } from '@/lib/trips/routeGeometry';

import { IconTile, TILE_SIZE } from './IconTile';

const SIZE = TILE_SIZE - 2;
const PADDING = 7;
const MARKER_SIZE = 5;
const MAX_POINT_COUNT = 24;
const GRID_PATH = [1, 2, 3]
  .map((index) => `M${(index * SIZE) / 4} 0V${SIZE}M0 ${(index * SIZE) / 4}H${SIZE}`)
  .join('');

function listThumbnailPoints(route: Coordinates[]) {
  const points = projectCoordinates(route);
  const step = Math.ceil(points.length / MAX_POINT_COUNT);
  const sample = points.filter((_, index) => index % step === 0 || index === points.length - 1);
  return fitPoints(sample, { width: SIZE, height: SIZE }, PADDING);
}

interface RouteThumbnailProps {
  /** A trip or a saved route. Without a polyline, the thumbnail shows an icon for a distance. */
  trip: Pick<Trip, 'polyline'>;
  isMuted?: boolean;
}

/** A decorative outline of a route, for the `leading` slot of a `ListRow`. */
export const RouteThumbnail = memo(function RouteThumbnail({ trip, isMuted }: RouteThumbnailProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const route = decodeRoute(trip.polyline);
  if (!route) return <IconTile icon="map-marker-distance" tone={isMuted ? 'muted' : 'secondary'} />;
  const points = listThumbnailPoints(route);
  const destination = points.at(-1);

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZE} height={SIZE}>
        <Path d={GRID_PATH} stroke={colors.primary} strokeOpacity={0.18} />
        <Polyline
          points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
          fill="none"
          stroke={isMuted ? colors.inputBorder : colors.secondary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {destination && (
          <Rect
            x={destination.x - MARKER_SIZE / 2}
            y={destination.y - MARKER_SIZE / 2}
            width={MARKER_SIZE}
            height={MARKER_SIZE}
            fill={isMuted ? colors.inputBorder : colors.primary}
          />
        )}
      </Svg>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
