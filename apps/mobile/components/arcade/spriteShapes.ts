import { createGridPath } from './gridPath';
import spriteGrids from './sprites.json';

const TRANSPARENT_CHARACTER = '.';

export type SpriteName = keyof typeof spriteGrids;

interface SpriteShape {
  columnCount: number;
  rowCount: number;
  /** One path per palette character, in grid units. */
  layers: { character: string; path: string }[];
}

const shapeCache = new Map<SpriteName, SpriteShape>();

function createSpriteShape(rows: readonly string[]): SpriteShape {
  const characters = new Set(rows.join(''));
  characters.delete(TRANSPARENT_CHARACTER);
  return {
    columnCount: Math.max(...rows.map((row) => row.length)),
    rowCount: rows.length,
    layers: [...characters].map((character) => ({
      character,
      path: createGridPath(rows, character),
    })),
  };
}

export function getSpriteShape(name: SpriteName): SpriteShape {
  const shape = shapeCache.get(name) ?? createSpriteShape(spriteGrids[name]);
  shapeCache.set(name, shape);
  return shape;
}
