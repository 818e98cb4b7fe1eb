import type { DateTimePickerProps } from '@/lib/platform/adapters';

export function BrowserDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  return <button onClick={() => onConfirm(value)}>DONE</button>;
}
