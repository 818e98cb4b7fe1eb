import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { DayRole } from '@/lib/catchUp/dayRoles';
import { createStyles } from '@/lib/theme/createStyles';
import { RADIUS } from '@/lib/theme/tokens';

const ROLE_LABELS: Record<DayRole, string> = { driver: 'drove', rider: 'rode', absent: 'off' };

interface RoleButtonProps {
  /** The day and the user, for screen readers. */
  label: string;
  role: DayRole;
  width: number;
  disabled: boolean;
  onPress: () => void;
}

export function RoleButton({ label, role, width, disabled, onPress }: RoleButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${ROLE_LABELS[role]}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, { width }]}
    >
      <View style={[styles.button, styles[role]]}>
        {role === 'driver' && <Icon name="steering" size={24} tone="onPrimary" />}
        {role === 'rider' && <Icon name="seat-passenger" size={22} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { justifyContent: 'center', paddingHorizontal: 3 },
  button: {
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  driver: { borderColor: colors.primary, backgroundColor: colors.primary },
  rider: { borderColor: colors.secondary },
  absent: { borderColor: colors.inputBorder, borderStyle: 'dashed' },
}));
