import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/lib/platform/adapters';
import { clampDate } from '@/lib/platform/clampDate';

interface DateTimeSheetProps extends DateTimePickerProps {
  renderInput: (selectedDate: Date, selectDate: (date: Date) => void) => ReactNode;
}

/** Holds the selection of an inline date input until the user confirms it. */
export function DateTimeSheet({
  value,
  minimumDate,
  maximumDate,
  isDateOnly,
  onConfirm,
  onCancel,
  renderInput,
}: DateTimeSheetProps) {
  const [selectedDate, setSelectedDate] = useState(value);
  const confirmDate = () => onConfirm(clampDate(selectedDate, minimumDate, maximumDate));

  return (
    <Sheet
      visible
      title={isDateOnly ? 'PICK A DAY' : 'PICK A TIME'}
      onClose={onCancel}
      footer={<Button label="DONE" onPress={confirmDate} />}
    >
      {renderInput(selectedDate, setSelectedDate)}
    </Sheet>
  );
}
