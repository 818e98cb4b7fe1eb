import { StyleSheet, View } from 'react-native';

import { PixelNumber } from '@/components/ui/PixelNumber';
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
      <PixelNumber
        size={size}
        tone="secondary"
        align="right"
        glow
        allowFontScaling={allowFontScaling}
      >
        Pit
      </PixelNumber>
      <PixelNumber size={size} tone="primary" glow allowFontScaling={allowFontScaling}>
        Split
      </PixelNumber>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  centered: { justifyContent: 'center' },
});
