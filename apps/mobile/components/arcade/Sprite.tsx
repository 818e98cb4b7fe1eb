import { memo } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { createSpritePalette, getGhostColor } from '@/lib/theme/spriteColors';
import { useTheme } from '@/lib/theme/useTheme';

import { getSpriteShape, type SpriteName } from './spriteShapes';

export interface SpriteProps {
  name: SpriteName;
  /** The width in points. The height follows the sprite's aspect ratio. */
  size: number;
  /** The body colour. Defaults to the theme's primary colour. */
  color?: string;
  /** Replaces the sprite's white cells. */
  stripeColor?: string;
  ghost?: boolean;
}

/** A decorative pixel image. Each cell covers whole device pixels, which keeps the edges sharp. */
export const Sprite = memo(function Sprite({
  name,
  size,
  color,
  stripeColor,
  ghost = false,
}: SpriteProps) {
  const theme = useTheme();
  const { columnCount, rowCount, layers } = getSpriteShape(name);
  const palette = createSpritePalette(color ?? theme.colors.primary, stripeColor);

  const pixelRatio = PixelRatio.get();
  const cellSize = Math.max(1, Math.floor((size / columnCount) * pixelRatio)) / pixelRatio;
  const height = Math.ceil((size / columnCount) * rowCount);
  const offsetX = PixelRatio.roundToNearestPixel((size - cellSize * columnCount) / 2);
  const offsetY = PixelRatio.roundToNearestPixel((height - cellSize * rowCount) / 2);

  return (
    <View aria-hidden style={{ width: size, height }}>
      <Svg width={size} height={height}>
        <G transform={`translate(${offsetX} ${offsetY}) scale(${cellSize})`}>
          {layers.map(({ character, path }) => (
            <Path
              key={character}
              d={path}
              fill={ghost ? getGhostColor(theme, character) : palette[character]}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
});
