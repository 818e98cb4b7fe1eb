import { playSelectionHaptic } from '@/lib/haptics';

import { ListRow, type ListRowProps } from './ListRow';
import type { ToggleProps } from './Toggle';

export type CheckableRowProps = ToggleProps & Omit<ListRowProps, 'title' | 'onPress' | 'checked'>;

/** The behaviour that switch and checkbox rows share: a press anywhere inverts `value`. */
export function CheckableRow({ label, value, onValueChange, ...rowProps }: CheckableRowProps) {
  function handlePress() {
    playSelectionHaptic();
    onValueChange(!value);
  }

  return (
    <ListRow
      accessibilityLabel={label}
      {...rowProps}
      title={label}
      checked={value}
      onPress={handlePress}
    />
  );
}
