import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polyline, Rect } from 'react-native-svg';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useTheme } from '@/lib/theme/useTheme';
import { fitPoints, type Point, type Size } from '@/lib/trips/routeGeometry';
import { STOP_MARKER_SIZE, StopMarker } from './StopMarker';

const GRID_CELL_SIZE = 20;
const ROUTE_PADDING = 28;
const MARKER_SIZE = 12;
const GLOW_LAYERS = [
  { strokeWidth: 16, strokeOpacity: 0.1 },
  { strokeWidth: 9, strokeOpacity: 0.22 },
  { strokeWidth: 3, strokeOpacity: 1 },
];

function buildGridPath({ width, height }: Size): string {
  const listOffsets = (length: number) =>
    Array.from(
      { length: Math.floor(length / GRID_CELL_SIZE) },
      (_, index) => (index + 0.5) * GRID_CELL_SIZE,
    );
  return [
    ...listOffsets(width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

function Marker({ point, fill, stroke }: { point?: Point; fill: string; stroke: string }) {
  if (!point) return null;
  return (
    <Rect
      x={point.x - MARKER_SIZE / 2}
      y={point.y - MARKER_SIZE / 2}
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      fill={fill}
      stroke={stroke}
      strokeWidth={3}
    />
  );
}

interface NeonRouteProps {
  points: readonly Point[];
  /** In the units of `points`. */
  stops: readonly Point[];
}

/** Draws `points` as a glowing line, with numbered `stops`, on a grid that fills the parent. */
export function NeonRoute({ points, stops }: NeonRouteProps) {
  const { colors, scene } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const fittedPoints = size ? fitPoints([...points, ...stops], size, ROUTE_PADDING) : [];
  const route = fittedPoints.slice(0, points.length);
  const routePoints = route.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');

  return (
    <View
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, { backgroundColor: scene.mountain }]}
    >
      {size && (
        <Svg width={size.width} height={size.height}>
          <Path d={buildGridPath(size)} stroke={colors.primary} strokeOpacity={0.22} />
          {GLOW_LAYERS.map((layer) => (
            <Polyline
              key={layer.strokeWidth}
              {...layer}
              points={routePoints}
              fill="none"
              stroke={colors.secondary}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
          <Marker point={route[0]} fill={colors.background} stroke={colors.secondary} />
          <Marker point={route.at(-1)} fill={colors.primary} stroke={colors.primary} />
        </Svg>
      )}
      {fittedPoints.slice(points.length).map(({ x, y }, index) => (
        <StopMarker
          key={index}
          stopNumber={index + 1}
          style={{
            position: 'absolute',
            left: x - STOP_MARKER_SIZE / 2,
            top: y - STOP_MARKER_SIZE / 2,
          }}
        />
      ))}
    </View>
  );
}
