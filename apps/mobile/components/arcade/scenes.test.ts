import { createScenePalette } from '@/lib/theme/sceneColors';
import { defaultTheme } from '@/lib/theme/themes';

import scenes from './scenes.json';
import spriteGrids from './sprites.json';

describe.each(Object.entries(scenes))('the scene %s', (_name, { layers, sprites }) => {
  it('uses only colours of the palette', () => {
    const colorNames = [...layers, ...sprites].map(({ color }) => color);
    expect(Object.keys(createScenePalette(defaultTheme))).toEqual(
      expect.arrayContaining(colorNames),
    );
  });

  it('uses only existing sprites', () => {
    expect(Object.keys(spriteGrids)).toEqual(
      expect.arrayContaining(sprites.map(({ name }) => name)),
    );
  });
});
