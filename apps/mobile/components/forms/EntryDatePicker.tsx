import { LIMITS } from '@pitsplit/shared';
import { useState } from 'react';
import { parseLocalTime, toLocalTime, toTripAt } from '@/lib/dates';
import { usePlatform } from '@/lib/platform/PlatformProvider';

const MS_PER_HOUR = 3_600_000;

interface EntryDatePickerProps {
  /** A `tripAt` or a `spentAt`. Null stands for now. */
  value: string | null;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** The system's picker, within the dates that the server accepts. Opens when mounted. */
export function EntryDatePicker({ value, onChange, onClose }: EntryDatePickerProps) {
  const { DateTimePicker } = usePlatform();
  const [dates] = useState(() => ({
    value: value ? parseLocalTime(value) : new Date(),
    minimumDate: parseLocalTime(`${LIMITS.earliestTripYear}-01-01T00:00:00`),
    maximumDate: new Date(Date.now() + LIMITS.maxTripFutureHours * MS_PER_HOUR),
  }));

  // Confirming the same minute keeps the stored offset and seconds.
  function confirmDate(date: Date) {
    if (!toLocalTime(date).isSame(toLocalTime(dates.value), 'minute')) onChange(toTripAt(date));
    onClose();
  }

  return <DateTimePicker {...dates} onConfirm={confirmDate} onCancel={onClose} />;
}
