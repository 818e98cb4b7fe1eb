import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { spacing } from '@/lib/theme/tokens';

interface RadioChipsProps<Value extends string> {
  /** The name of the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A wrapping row of chips, of which one is selected. */
export function RadioChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
