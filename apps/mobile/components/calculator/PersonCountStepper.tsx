import { LIMITS } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { Stepper } from '@/components/forms/Stepper';
import { PixelText } from '@/components/ui/PixelText';
import { spacing } from '@/lib/theme/tokens';

interface PersonCountStepperProps {
  value: number;
  onChange: (value: number) => void;
}

function formatPersonCount(count: number): string {
  return count === 1 ? '1 person' : `${count} people`;
}

export function PersonCountStepper({ value, onChange }: PersonCountStepperProps) {
  return (
    <View style={styles.row}>
      <PixelText size={10} tone="muted" style={styles.label}>
        People
      </PixelText>
      <Stepper
        value={value}
        min={1}
        max={LIMITS.maxParticipants}
        decrementLabel="One person fewer"
        incrementLabel="One person more"
        describeValue={formatPersonCount}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
