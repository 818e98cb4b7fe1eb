import type { Dayjs } from 'dayjs';
import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { DAYS_PER_WEEK } from '@/lib/catchUp/weeks';
import { formatDateRange, toLocalTime } from '@/lib/dates';

interface WeekSwitcherProps {
  weekStart: Dayjs;
  onChange: (weekStart: Dayjs) => void;
}

export function WeekSwitcher({ weekStart, onChange }: WeekSwitcherProps) {
  const nextWeekStart = weekStart.add(DAYS_PER_WEEK, 'day');
  return (
    <PeriodStepper
      unit="week"
      title={formatDateRange(weekStart, nextWeekStart.subtract(1, 'day'))}
      hasNext={!nextWeekStart.isAfter(toLocalTime(), 'day')}
      onStep={(step) => onChange(weekStart.add(step * DAYS_PER_WEEK, 'day'))}
    />
  );
}
