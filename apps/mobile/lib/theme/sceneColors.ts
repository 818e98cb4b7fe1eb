import { applyAlpha, darkenColor, lightenColor, mixColors } from './color';
import type { Theme } from './themes';

const BEAM_ALPHA = 0.15;

/** Maps the colour names in `components/arcade/scenes.json` to the colours of `theme`. */
export function createScenePalette({ colors, scene }: Theme): Record<string, string> {
  const getSunColor = (ratio: number) => mixColors(scene.sunTop, scene.sunBottom, ratio);
  const getNightColor = (ratio: number) => mixColors(scene.skyTop, scene.rock, ratio);
  return {
    sky1: mixColors(scene.skyTop, scene.skyMiddle, 0.5),
    sky2: scene.skyMiddle,
    sky3: mixColors(scene.skyMiddle, scene.skyBottom, 0.25),
    sky4: mixColors(scene.skyMiddle, scene.skyBottom, 0.6),
    sky5: scene.skyBottom,
    night1: getNightColor(0.12),
    night2: getNightColor(0.3),
    night3: getNightColor(0.55),
    night4: getNightColor(0.85),
    night5: mixColors(scene.rock, scene.skyBottom, 0.35),
    sun1: getSunColor(0.05),
    sun2: getSunColor(0.25),
    sun3: getSunColor(0.45),
    sun4: getSunColor(0.65),
    sun5: getSunColor(0.85),
    sun6: getSunColor(1),
    dimStar: colors.inputBorder,
    mountain: scene.rock,
    mountainShade: darkenColor(scene.rock, 0.18),
    ridge: scene.ridge,
    hill: getNightColor(0.42),
    building: getNightColor(0.28),
    tile: getNightColor(0.7),
    road: getNightColor(0.16),
    background: colors.background,
    raised: colors.surfaceRaised,
    border: colors.border,
    text: colors.text,
    muted: colors.textMuted,
    primary: colors.primary,
    primaryLight: lightenColor(colors.primary, 0.5),
    secondary: colors.secondary,
    highlight: colors.highlight,
    success: colors.success,
    primaryBeam: applyAlpha(colors.primary, BEAM_ALPHA),
    secondaryBeam: applyAlpha(colors.secondary, BEAM_ALPHA),
    highlightBeam: applyAlpha(colors.highlight, BEAM_ALPHA),
    successBeam: applyAlpha(colors.success, BEAM_ALPHA),
  };
}
