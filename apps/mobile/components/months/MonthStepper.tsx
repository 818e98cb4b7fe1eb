import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { addMonths, formatMonth, type MonthRange } from '@/lib/months/calendarMonths';

interface MonthStepperProps {
  month: string;
  range: MonthRange;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, range, onChange }: MonthStepperProps) {
  return (
    <PeriodStepper
      unit="month"
      title={formatMonth(month)}
      hasPrevious={month > range.firstMonth}
      hasNext={month < range.lastMonth}
      onStep={(step) => onChange(addMonths(month, step))}
    />
  );
}
