export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = 8;
export const MIN_TARGET_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

export const fonts = {
  pixel: 'PressStart2P_400Regular',
  body: 'PlusJakartaSans_500Medium',
  bodyBold: 'PlusJakartaSans_700Bold',
} as const;

export type PixelSize = 10 | 12 | 14 | 16 | 20 | 24 | 32 | 40;
export type BodySize = 13 | 15 | 17;

export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SCALE = 2;
