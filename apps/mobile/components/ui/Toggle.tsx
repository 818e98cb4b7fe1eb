import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { spacing } from '@/lib/theme/tokens';

import { BodyText } from './BodyText';
import { ToggleIndicator } from './ToggleIndicator';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A labelled switch without padding, for use inside a card. */
export function Toggle({ label, value, onValueChange, disabled }: ToggleProps) {
  function handlePress() {
    playSelectionHaptic();
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={handlePress}
      style={styles.row}
    >
      <BodyText bold style={styles.label}>
        {label}
      </BodyText>
      <ToggleIndicator value={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
