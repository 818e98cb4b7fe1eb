import { useState } from 'react';
import { MonthStepper } from '@/components/months/MonthStepper';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { formatDate, parseLocalTime, toLocalTime } from '@/lib/dates';
import {
  EARLIEST_DAY,
  getDayMonth,
  getMonthDays,
  parseDay,
  setRangeBound,
  type DayRange,
} from '@/lib/history/dayRange';
import { DAY_KEY_FORMAT } from '@/lib/ledger/entries';
import { getCurrentMonth } from '@/lib/months/calendarMonths';
import { usePlatform } from '@/lib/platform/PlatformProvider';

const BOUNDS = [
  { bound: 'firstDay', label: 'From' },
  { bound: 'lastDay', label: 'To' },
] as const;

interface DayRangeSheetProps {
  initialRange: DayRange | undefined;
  onChange: (dayRange: DayRange | undefined) => void;
  onDismissed: () => void;
}

/** Chooses a whole month, or any first and last day. Opens when mounted. */
export function DayRangeSheet({ initialRange, onChange, onDismissed }: DayRangeSheetProps) {
  const { DateTimePicker } = usePlatform();
  const currentMonth = getCurrentMonth();
  const [isOpen, setIsOpen] = useState(true);
  const [range, setRange] = useState(initialRange ?? getMonthDays(currentMonth));
  const [editedBound, setEditedBound] = useState<keyof DayRange | null>(null);

  function applyRange(dayRange: DayRange | undefined) {
    onChange(dayRange);
    setIsOpen(false);
  }

  function confirmDay(bound: keyof DayRange, date: Date) {
    setRange(setRangeBound(range, bound, toLocalTime(date).format(DAY_KEY_FORMAT)));
    setEditedBound(null);
  }

  return (
    <>
      <Sheet
        visible={isOpen}
        title="Dates"
        onClose={() => setIsOpen(false)}
        onDismissed={onDismissed}
        footer={
          <>
            <Button label="Show these dates" onPress={() => applyRange(range)} />
            {initialRange && (
              <Button variant="text" label="Any date" onPress={() => applyRange(undefined)} />
            )}
          </>
        }
      >
        <MonthStepper
          month={getDayMonth(range.firstDay)}
          range={{ firstMonth: getDayMonth(EARLIEST_DAY), lastMonth: currentMonth }}
          onChange={(month) => setRange(getMonthDays(month))}
        />
        <ListGroup>
          {BOUNDS.map(({ bound, label }) => (
            <ListRow
              key={bound}
              chevron
              icon="calendar-outline"
              title={label}
              trailing={formatDate(parseDay(range[bound]))}
              onPress={() => setEditedBound(bound)}
            />
          ))}
        </ListGroup>
      </Sheet>
      {editedBound && (
        <DateTimePicker
          isDateOnly
          value={parseLocalTime(`${range[editedBound]}T12:00:00`)}
          minimumDate={parseLocalTime(`${EARLIEST_DAY}T00:00:00`)}
          maximumDate={parseLocalTime(`${getMonthDays(currentMonth).lastDay}T23:59:59`)}
          onConfirm={(date) => confirmDay(editedBound, date)}
          onCancel={() => setEditedBound(null)}
        />
      )}
    </>
  );
}
