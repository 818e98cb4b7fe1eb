import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { formatDayRange, type DayRange } from '@/lib/history/dayRange';
import { DayRangeSheet } from './DayRangeSheet';

interface DateFilterProps {
  /** Undefined selects every date. */
  dayRange: DayRange | undefined;
  onChange: (dayRange: DayRange | undefined) => void;
}

export function DateFilter({ dayRange, onChange }: DateFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const label = dayRange ? formatDayRange(dayRange) : 'Any date';
  return (
    <>
      <Chip
        role="button"
        icon="calendar-outline"
        label={label}
        accessibilityLabel={`Dates: ${label}`}
        selected={dayRange !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DayRangeSheet
          initialRange={dayRange}
          onChange={onChange}
          onDismissed={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
