import { createStyles } from '@/lib/theme/createStyles';
import type { Tone } from '@/lib/theme/themes';
import { MIN_TARGET_SIZE, RADIUS } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Omits the border and background. */
  plain?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, plain, disabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, !plain && styles.bordered]}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bordered: {
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
