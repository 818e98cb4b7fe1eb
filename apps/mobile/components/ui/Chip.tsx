import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { applyAlpha } from '@/lib/theme/color';
import { createStyles } from '@/lib/theme/createStyles';
import { RADIUS, spacing } from '@/lib/theme/tokens';

import { BodyText } from './BodyText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that performs an action. */
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon,
  disabled,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const iconName = icon ?? (selected ? 'check-bold' : undefined);

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {iconName && <Icon name={iconName} size={16} tone={selected ? 'primary' : 'muted'} />}
        <BodyText
          size={13}
          bold
          tone={selected ? 'text' : 'muted'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </BodyText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: applyAlpha(colors.primary, 0.16) },
  label: { flexShrink: 1 },
}));
