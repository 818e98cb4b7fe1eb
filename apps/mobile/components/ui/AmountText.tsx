import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import type { BodySize } from '@/lib/theme/tokens';

import { BodyText } from './BodyText';

const MAX_FULL_SIZE_LENGTH = 11;

/** The smaller size keeps a long amount beside its row's text on a narrow phone. */
export function getAmountSize(characterCount: number): BodySize {
  return characterCount > MAX_FULL_SIZE_LENGTH ? 13 : 15;
}

type AmountTextProps = ComponentProps<typeof BodyText> & { children: string };

/** An amount in a list: bold, with tabular digits, on one line that shrinks to fit. */
export function AmountText({ style, ...textProps }: AmountTextProps) {
  return (
    <BodyText
      size={getAmountSize(textProps.children.length)}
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
