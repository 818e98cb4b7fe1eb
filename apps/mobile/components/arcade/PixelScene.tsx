import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { createScenePalette } from '@/lib/theme/sceneColors';
import { createSpritePalette, getGhostColor } from '@/lib/theme/spriteColors';
import { useTheme } from '@/lib/theme/useTheme';

import scenes from './scenes.json';
import { getSpriteShape, type SpriteName } from './spriteShapes';

const COLUMN_COUNT = 179;
const ROW_COUNT = 56;

export type SceneName = keyof typeof scenes;

interface PixelSceneProps {
  name: SceneName;
  /** In points. The scene is cropped at the top or at both sides. Defaults to the whole scene. */
  height?: number;
  /** Replaces the colours of the sprites, by index. A sprite without one is drawn as a ghost. */
  spriteColors?: readonly (string | null)[];
  style?: StyleProp<ViewStyle>;
}

/** A decorative picture that fills its parent's width. */
export const PixelScene = memo(function PixelScene({
  name,
  height,
  spriteColors,
  style,
}: PixelSceneProps) {
  const theme = useTheme();
  const palette = createScenePalette(theme);
  const { layers, sprites } = scenes[name];

  return (
    <View aria-hidden style={[styles.scene, height ? { height } : styles.uncropped, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${COLUMN_COUNT} ${ROW_COUNT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        {layers.map(({ color, path }) => (
          <Path key={color} d={path} fill={palette[color]} />
        ))}
        {sprites.map((sprite, index) => {
          const color = spriteColors ? spriteColors[index] : palette[sprite.color];
          const spritePalette = color ? createSpritePalette(color) : undefined;
          return (
            <G key={sprite.x} transform={`translate(${sprite.x} ${sprite.y})`}>
              {getSpriteShape(sprite.name as SpriteName).layers.map(({ character, path }) => (
                <Path
                  key={character}
                  d={path}
                  fill={spritePalette?.[character] ?? getGhostColor(theme, character)}
                />
              ))}
            </G>
          );
        })}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { alignSelf: 'stretch', overflow: 'hidden' },
  uncropped: { aspectRatio: COLUMN_COUNT / ROW_COUNT },
});
