const SHARED_COLORS = {
  highlight: '#ffd84a',
  danger: '#ff6b6b',
  success: '#3dff8f',
  backdrop: '#000000b8',
  scanLine: '#0000001c',
  qrDark: '#000000',
  qrLight: '#ffffff',
  transparent: 'transparent',
};

export const defaultTheme = {
  isElectric: false,
  colors: {
    ...SHARED_COLORS,
    background: '#0a0618',
    surface: '#150e2e',
    surfaceRaised: '#221848',
    border: '#33275e',
    inputBorder: '#7568ad',
    primary: '#ff3fa4',
    onPrimary: '#0a0618',
    secondary: '#2de2f6',
    text: '#f6f2ff',
    textMuted: '#b0a7d6',
  },
  scene: {
    skyTop: '#0a0618',
    skyMiddle: '#2b0a57',
    skyBottom: '#8f1a72',
    sunTop: '#ffd84a',
    sunBottom: '#ff4f9a',
    mountain: '#1a0836',
    rock: '#3b2577',
    ridge: '#a98bff',
  },
};

export type Theme = typeof defaultTheme;

export const electricTheme: Theme = {
  isElectric: true,
  colors: {
    ...SHARED_COLORS,
    background: '#03110c',
    surface: '#082117',
    surfaceRaised: '#0f3323',
    border: '#1a4a34',
    inputBorder: '#458565',
    primary: '#3dff8f',
    onPrimary: '#03110c',
    secondary: '#c6ff4a',
    text: '#effff5',
    textMuted: '#9cc9b0',
  },
  scene: {
    skyTop: '#03110c',
    skyMiddle: '#05301f',
    skyBottom: '#0f7a4a',
    sunTop: '#e4ff7a',
    sunBottom: '#3dff8f',
    mountain: '#042015',
    rock: '#1b5c41',
    ridge: '#8bffc4',
  },
};

/** The colour roles that text and icons can take. */
export type Tone =
  'text' | 'muted' | 'primary' | 'secondary' | 'highlight' | 'danger' | 'success' | 'onPrimary';

export function getToneColor(theme: Theme, tone: Tone): string {
  return theme.colors[tone === 'muted' ? 'textMuted' : tone];
}
