import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../adapters';
import { clampDate } from '../clampDate';

/** Opens the date dialog, then the time dialog. The declarative picker resets on every render. */
export function AndroidDateTimePicker({
  value,
  minimumDate,
  maximumDate,
  isDateOnly = false,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const cancelSelection = useEffectEvent(onCancel);
  // The time dialog has no minimum or maximum.
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(clampDate(date, minimumDate, maximumDate)),
  );
  const getDateOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    let openMode: 'date' | 'time' | null = null;

    function openDialog(
      mode: 'date' | 'time',
      options: { value: Date; minimumDate?: Date; maximumDate?: Date },
      onSelect: (date: Date) => void,
    ) {
      function closeDialog(onClosed: () => void) {
        if (openMode !== mode) return;
        openMode = null;
        onClosed();
      }
      openMode = mode;
      DateTimePickerAndroid.open({
        ...options,
        mode,
        onValueChange: (_event, date) => closeDialog(() => onSelect(date)),
        onDismiss: () => closeDialog(cancelSelection),
        onError: (error) => {
          console.warn(`The ${mode} dialog failed to open`, error);
          closeDialog(cancelSelection);
        },
      });
    }

    openDialog('date', getDateOptions(), (date) =>
      isDateOnly ? confirmDate(date) : openDialog('time', { value: date }, confirmDate),
    );

    return () => {
      if (openMode !== null) void DateTimePickerAndroid.dismiss(openMode);
      openMode = null;
    };
  }, [isDateOnly]);

  return null;
}
