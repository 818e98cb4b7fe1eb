import { darkenColor, lightenColor } from './color';
import type { Theme } from './themes';

const BODY_SHADE_RATIO = 0.45;

const FIXED_COLORS = {
  g: '#14204a',
  G: '#2de2f6',
  k: '#0a0618',
  y: '#ffd84a',
  r: '#ff3b4e',
  w: '#f6f2ff',
  s: '#a9a3cc',
  t: '#3a3460',
  o: '#ff8a3d',
  e: '#3dff8f',
};

/** Maps the characters of a sprite grid to colours; `b`, `l` and `d` are shades of `bodyColor`. */
export function createSpritePalette(
  bodyColor: string,
  stripeColor = FIXED_COLORS.w,
): Record<string, string> {
  return {
    ...FIXED_COLORS,
    w: stripeColor,
    b: bodyColor,
    l: lightenColor(bodyColor, BODY_SHADE_RATIO),
    d: darkenColor(bodyColor, BODY_SHADE_RATIO),
  };
}

/** Returns the two-tone colour of a grid character in a locked or absent sprite. */
export function getGhostColor(theme: Theme, character: string): string {
  const isDarkPixel = 'kgt'.includes(character);
  return isDarkPixel ? theme.colors.surfaceRaised : lightenColor(theme.colors.border, 0.12);
}
