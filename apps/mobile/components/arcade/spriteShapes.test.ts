import { createSpritePalette } from '@/lib/theme/spriteColors';
import { defaultTheme } from '@/lib/theme/themes';

import spriteGrids from './sprites.json';
import { getSpriteShape } from './spriteShapes';

test.each(Object.keys(spriteGrids))('every layer of %s has a colour', (name) => {
  const paletteCharacters = Object.keys(createSpritePalette(defaultTheme.colors.primary));
  const layerCharacters = getSpriteShape(name).layers.map((layer) => layer.character);
  expect(paletteCharacters).toEqual(expect.arrayContaining(layerCharacters));
});
