import type { ParseResult } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/lib/theme/tokens';

interface InputChoicesProps {
  result: ParseResult<unknown>;
  /** Receives the field's new text. */
  onChoose: (text: string) => void;
}

/** The readings of an unclear input, one tap each. Renders nothing for any other result. */
export function InputChoices({ result, onChoose }: InputChoicesProps) {
  if (result.ok || !result.choices?.length) return null;
  return (
    <View aria-live="polite" style={styles.row}>
      <BodyText size={13} bold tone="highlight">
        Did you mean
      </BodyText>
      {result.choices.map(({ label, text }) => (
        <Chip key={label} label={label} onPress={() => onChoose(text)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
