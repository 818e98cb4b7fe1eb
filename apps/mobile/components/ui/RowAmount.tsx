import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/theme/themes';

import { BodyText } from './BodyText';
import { PixelNumber } from './PixelNumber';

interface RowAmountProps {
  value: string;
  caption?: string;
  tone?: Tone;
}

/** A right-aligned figure with an optional caption, for the `trailing` slot of a `ListRow`. */
export function RowAmount({ value, caption, tone }: RowAmountProps) {
  return (
    <View style={styles.container}>
      <PixelNumber size={caption ? 14 : 12} tone={tone} align="right">
        {value}
      </PixelNumber>
      {caption ? (
        <BodyText size={13} tone="muted" align="right">
          {caption}
        </BodyText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: '100%' } });
