import { View } from 'react-native';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { Touchable } from '@/components/ui/Touchable';
import { createGlowShadow } from '@/lib/theme/color';
import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { STEPS, type Step } from '@/lib/tripForm/values';

export const STEP_LABELS: Record<Step, string> = {
  route: 'Route',
  vehicle: 'Car',
  participants: 'Crew',
  review: 'Review',
};

/** Four labels share one row, so larger text would join them. */
const MAX_LABEL_SCALE = 1.2;

/** Shows the progress, and opens any step whose earlier steps are complete. */
export function StepBar({ form }: { form: TripForm }) {
  const styles = useStyles();
  const currentIndex = STEPS.indexOf(form.step);
  return (
    <View style={styles.bar}>
      {STEPS.map((step, index) => (
        <Touchable
          key={step}
          aria-label={`Step ${index + 1} of ${STEPS.length}: ${STEP_LABELS[step]}`}
          aria-selected={index === currentIndex}
          onPress={() => (index <= form.lastOpenIndex ? form.openStep(step) : form.showErrors())}
          style={styles.step}
        >
          <View style={[styles.segment, index <= currentIndex && styles.reachedSegment]} />
          <PixelNumber
            size={10}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            tone={index === currentIndex ? 'primary' : 'muted'}
          >
            {STEP_LABELS[step]}
          </PixelNumber>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: spacing.xs, marginVertical: -spacing.xs },
  step: { flex: 1, justifyContent: 'center', gap: 6 },
  segment: { height: 5, backgroundColor: colors.border },
  reachedSegment: {
    backgroundColor: colors.primary,
    boxShadow: createGlowShadow(colors.primary, 8),
  },
}));
