import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { BodyText } from './BodyText';

/** An amount in a list: bold, with tabular digits, on one line that shrinks to fit. */
export function AmountText({ style, ...textProps }: ComponentProps<typeof BodyText>) {
  return (
    <BodyText
      bold
      align="right"
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
