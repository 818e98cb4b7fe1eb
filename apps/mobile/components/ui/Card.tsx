import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createGlowShadow } from '@/lib/theme/color';
import { createStyles } from '@/lib/theme/createStyles';
import { getToneColor, type Tone } from '@/lib/theme/themes';
import { RADIUS, spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  glow?: boolean;
  /** The border colour. Defaults to `primary` for a glowing card. */
  tone?: Tone;
  /** Removes the padding and gap, and clips the content to the corners. */
  flush?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  glow = false,
  tone = glow ? 'primary' : undefined,
  flush = false,
  onPress,
  accessibilityLabel,
  style,
  testID,
}: CardProps) {
  const styles = useStyles();
  const theme = useTheme();
  const borderColor = tone ? getToneColor(theme, tone) : theme.colors.border;
  const viewProps = {
    'aria-label': accessibilityLabel,
    testID,
    style: [
      styles.card,
      !flush && styles.padded,
      { borderColor },
      glow && { boxShadow: createGlowShadow(borderColor) },
      style,
    ],
    children: flush ? <View style={styles.clip}>{children}</View> : children,
  };
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} />
  ) : (
    <View {...viewProps} accessible={accessibilityLabel !== undefined} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: RADIUS, borderWidth: 1, backgroundColor: colors.surface },
  padded: { padding: spacing.lg, gap: spacing.sm },
  clip: { flexGrow: 1, borderRadius: RADIUS - 1, overflow: 'hidden' },
}));
