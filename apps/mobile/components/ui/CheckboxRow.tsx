import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';

import { darkenColor } from '@/lib/theme/color';
import { useTheme } from '@/lib/theme/useTheme';

import { CheckableRow, type CheckableRowProps } from './CheckableRow';

export function CheckboxRow({ leading, ...rowProps }: Omit<CheckableRowProps, 'role'>) {
  const { colors, isElectric } = useTheme();
  // The check mark is always white, which needs a darker fill than the electric primary colour.
  const checkedColor = isElectric ? darkenColor(colors.primary, 0.4) : colors.primary;
  return (
    <CheckableRow
      {...rowProps}
      role="checkbox"
      leading={
        <>
          <View aria-hidden style={styles.indicator}>
            <Checkbox
              value={rowProps.value}
              color={rowProps.value ? checkedColor : colors.inputBorder}
              style={styles.checkbox}
            />
          </View>
          {leading}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
  checkbox: { width: 22, height: 22 },
});
