import { StyleSheet, View } from 'react-native';

import { getToneColor, type Tone } from '@/lib/theme/themes';
import { spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { PixelText } from './PixelText';

export function Tag({ label, tone = 'highlight' }: { label: string; tone?: Tone }) {
  const theme = useTheme();
  return (
    <View style={[styles.tag, { borderColor: getToneColor(theme, tone) }]}>
      <PixelText size={10} tone={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </PixelText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    borderWidth: 1,
    borderRadius: 2,
    paddingHorizontal: spacing.xs,
    paddingTop: 2,
    paddingBottom: 1,
  },
});
