import { View } from 'react-native';

import { createStyles } from '@/lib/theme/createStyles';

const SIZE = 22;

/** The decorative circle of a row whose role is `radio`. */
export function RadioMark({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return <View aria-hidden style={[styles.circle, isSelected && styles.selected]} />;
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  selected: { borderWidth: 7, borderColor: colors.primary },
}));
