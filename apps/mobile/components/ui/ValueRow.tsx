import { ListRow, type ListRowProps } from './ListRow';

interface ValueRowProps extends Pick<ListRowProps, 'subtitle' | 'icon' | 'onPress' | 'disabled'> {
  label: string;
  value?: string;
  danger?: boolean;
}

/** A label with its current value, and a chevron when it is pressable. */
export function ValueRow({ label, value, danger = false, ...rowProps }: ValueRowProps) {
  const tone = danger ? 'danger' : undefined;
  return (
    <ListRow
      {...rowProps}
      title={label}
      titleTone={tone}
      iconTone={tone}
      trailing={value}
      chevron={rowProps.onPress !== undefined}
    />
  );
}
