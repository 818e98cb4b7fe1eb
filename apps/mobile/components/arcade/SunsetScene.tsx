import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';

import type { SceneFrame } from './sceneGeometry';
import { SceneGround } from './SceneGround';
import { ScenePalms } from './ScenePalms';
import { SceneSky } from './SceneSky';

interface SceneOptions {
  /** Multiplies the sun's default radius. */
  sunScale?: number;
  hasPalms?: boolean;
  isRolling?: boolean;
  isSunRising?: boolean;
}

interface SunsetSceneProps extends SceneOptions {
  /** Without it, the scene fills its parent. */
  height?: number;
  /** The horizon's distance from the top, as a fraction of the height. */
  horizon?: number;
  /** Centred on the road. Several nodes form a row. */
  vehicle?: ReactNode;
  /** Laid out over the whole scene. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const SceneBackdrop = memo(function SceneBackdrop({
  sunScale = 1,
  hasPalms = false,
  isRolling = false,
  isSunRising = false,
  ...frame
}: SceneOptions & SceneFrame) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <SceneSky frame={frame} sunScale={sunScale} isSunRising={isSunRising} />
      <SceneGround frame={frame} isRolling={isRolling} />
      {hasPalms && <ScenePalms frame={frame} />}
    </View>
  );
});

export function SunsetScene({
  height,
  horizon = 0.62,
  vehicle,
  children,
  style,
  ...options
}: SunsetSceneProps) {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();

  return (
    <View
      onLayout={handleLayout}
      style={[styles.scene, height === undefined ? styles.fill : { height }, style]}
    >
      {size && (
        <SceneBackdrop {...options} {...size} horizonY={Math.round(size.height * horizon)} />
      )}
      <View style={[styles.road, { top: `${horizon * 100}%`, bottom: `${(1 - horizon) * 16}%` }]}>
        {vehicle}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scene: { alignSelf: 'stretch', overflow: 'hidden', backgroundColor: colors.background },
  fill: { flex: 1 },
  backdrop: { pointerEvents: 'none' },
  road: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    pointerEvents: 'none',
  },
}));
