import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { PixelNumber } from './PixelNumber';

interface PeriodStepperProps {
  title: string;
  unit: 'week' | 'month';
  hasPrevious?: boolean;
  hasNext: boolean;
  onStep: (step: 1 | -1) => void;
}

/** The name of a period, between buttons for the one before and the one after. */
export function PeriodStepper({
  title,
  unit,
  hasPrevious = true,
  hasNext,
  onStep,
}: PeriodStepperProps) {
  return (
    <View style={styles.row}>
      <IconButton
        plain
        icon="chevron-left"
        label={`Previous ${unit}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <PixelNumber role="heading" aria-live="polite" size={12} align="center" style={styles.title}>
        {title}
      </PixelNumber>
      <IconButton
        plain
        icon="chevron-right"
        label={`Next ${unit}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
