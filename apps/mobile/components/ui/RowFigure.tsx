import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/theme/themes';

import { BodyText } from './BodyText';
import { PixelFigure } from './PixelFigure';

interface RowFigureProps {
  value: string;
  caption?: string;
  tone?: Tone;
}

/** A right-aligned figure with an optional caption, for the `trailing` slot of a `ListRow`. */
export function RowFigure({ value, caption, tone }: RowFigureProps) {
  return (
    <View style={styles.container}>
      <PixelFigure size={caption ? 14 : 12} tone={tone} align="right">
        {value}
      </PixelFigure>
      {caption ? (
        <BodyText size={13} tone="muted" align="right">
          {caption}
        </BodyText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: '100%' } });
