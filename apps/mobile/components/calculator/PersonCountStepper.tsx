import { LIMITS } from '@pitsplit/shared';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { PixelText } from '@/components/ui/PixelText';
import { playSelectionHaptic } from '@/lib/haptics';
import { spacing } from '@/lib/theme/tokens';

interface PersonCountStepperProps {
  value: number;
  onChange: (value: number) => void;
}

function formatPersonCount(count: number): string {
  return count === 1 ? '1 person' : `${count} people`;
}

export function PersonCountStepper({ value, onChange }: PersonCountStepperProps) {
  function addToValue(delta: number) {
    playSelectionHaptic();
    onChange(value + delta);
    AccessibilityInfo.announceForAccessibility(formatPersonCount(value + delta));
  }

  return (
    <View style={styles.row}>
      <PixelText size={10} tone="muted" style={styles.label}>
        People
      </PixelText>
      <IconButton
        icon="minus"
        label="One person fewer"
        disabled={value <= 1}
        onPress={() => addToValue(-1)}
      />
      <PixelText
        size={20}
        align="center"
        aria-label={formatPersonCount(value)}
        style={styles.value}
      >
        {value}
      </PixelText>
      <IconButton
        icon="plus"
        label="One person more"
        disabled={value >= LIMITS.maxParticipants}
        onPress={() => addToValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  value: { minWidth: 48 },
});
