import { formatNumber } from '@pitsplit/shared';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { PixelText } from '@/components/ui/PixelText';
import { playSelectionHaptic } from '@/lib/haptics';
import { spacing } from '@/lib/theme/tokens';

interface StepperProps {
  value: number;
  min: number;
  max: number;
  decrementLabel: string;
  incrementLabel: string;
  /** What a screen reader says for a value, such as "2 shares". */
  describeValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** A whole number between a minus and a plus button. */
export function Stepper(props: StepperProps) {
  const { value, min, max, decrementLabel, incrementLabel, describeValue, onChange } = props;

  function addToValue(delta: number) {
    playSelectionHaptic();
    onChange(value + delta);
    AccessibilityInfo.announceForAccessibility(describeValue(value + delta));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={decrementLabel}
        disabled={value <= min}
        onPress={() => addToValue(-1)}
      />
      <PixelText size={14} align="center" aria-label={describeValue(value)} style={styles.value}>
        {formatNumber(value)}
      </PixelText>
      <IconButton
        icon="plus"
        label={incrementLabel}
        disabled={value >= max}
        onPress={() => addToValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: 28 },
});
