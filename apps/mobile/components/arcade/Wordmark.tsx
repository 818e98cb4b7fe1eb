import { StyleSheet, View } from 'react-native';

import { PixelFigure } from '@/components/ui/PixelFigure';
import type { PixelSize } from '@/lib/theme/tokens';

interface WordmarkProps {
  size?: PixelSize;
  align?: 'left' | 'center';
  allowFontScaling?: boolean;
}

export function Wordmark({ size = 16, align = 'left', allowFontScaling }: WordmarkProps) {
  return (
    <View
      accessible
      role="heading"
      aria-label="PitSplit"
      style={[styles.row, align === 'center' && styles.centered]}
    >
      <PixelFigure
        size={size}
        tone="secondary"
        align="right"
        glow
        allowFontScaling={allowFontScaling}
      >
        Pit
      </PixelFigure>
      <PixelFigure size={size} tone="primary" glow allowFontScaling={allowFontScaling}>
        Split
      </PixelFigure>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  centered: { justifyContent: 'center' },
});
