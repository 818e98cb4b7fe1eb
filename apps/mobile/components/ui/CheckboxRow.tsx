import { Checkbox } from 'expo-checkbox';
import { View } from 'react-native';

import { darkenColor } from '@/lib/theme/color';
import { createStyles } from '@/lib/theme/createStyles';
import { useTheme } from '@/lib/theme/useTheme';

import { CheckableRow, type CheckableRowProps } from './CheckableRow';

const BOX_SIZE = 22;

export function CheckboxRow({ leading, ...rowProps }: Omit<CheckableRowProps, 'role'>) {
  const styles = useStyles();
  const { colors, isElectric } = useTheme();
  // The check mark is always white, which needs a darker fill than the electric primary colour.
  const checkedColor = isElectric ? darkenColor(colors.primary, 0.4) : colors.primary;
  return (
    <CheckableRow
      {...rowProps}
      role="checkbox"
      leading={
        <>
          <View aria-hidden style={[styles.box, !rowProps.value && styles.unchecked]}>
            {rowProps.value && <Checkbox value color={checkedColor} style={styles.box} />}
          </View>
          {leading}
        </>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { width: BOX_SIZE, height: BOX_SIZE, pointerEvents: 'none' },
  unchecked: { borderRadius: 2, borderWidth: 2, borderColor: colors.inputBorder },
}));
