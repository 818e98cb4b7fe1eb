import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles } from '@/lib/theme/createStyles';
import { RADIUS, spacing } from '@/lib/theme/tokens';

import { PixelNumber } from './PixelNumber';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The name of the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views; `radio` sets a value. */
  role?: 'radio' | 'tab';
  preserveCase?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  preserveCase,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  // A filled tab would compete with the screen's filled button.
  const selectedStyle = role === 'tab' ? styles.selectedTab : styles.selected;
  const selectedTone = role === 'tab' ? 'text' : 'onPrimary';

  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const state =
          role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.label}
            {...state}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <PixelNumber
                size={10}
                maxFontSizeMultiplier={1.5}
                align="center"
                tone={isSelected ? selectedTone : 'muted'}
                preserveCase={preserveCase}
              >
                {option.label}
              </PixelNumber>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Segments grow from their label's width, so labels of different lengths keep one font size.
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: RADIUS - 3 },
  selected: { backgroundColor: colors.primary },
  selectedTab: { backgroundColor: colors.surfaceRaised, boxShadow: `0 2px 0 ${colors.primary}` },
}));
