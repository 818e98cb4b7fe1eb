import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { spacing } from '@/lib/theme/tokens';

interface FigureStripProps {
  figures: readonly { value: string; label: string }[];
  allowFontScaling?: boolean;
}

/** A few small figures side by side, each above its label. */
export function FigureStrip({ figures, allowFontScaling = true }: FigureStripProps) {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={styles.figure}>
          <PixelNumber
            size={14}
            tone="secondary"
            align="center"
            allowFontScaling={allowFontScaling}
          >
            {value}
          </PixelNumber>
          <BodyText size={13} tone="muted" align="center" allowFontScaling={allowFontScaling}>
            {label}
          </BodyText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  figure: { flex: 1 },
});
