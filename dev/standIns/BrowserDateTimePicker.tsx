import dayjs from 'dayjs';
import { DateTimeSheet } from '@/components/platform/DateTimeSheet';
import type { DateTimePickerProps } from '@/lib/platform/adapters';
import { fonts, MIN_TARGET_SIZE, RADIUS, spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

const DATE_INPUT = { type: 'date', label: 'Date', pattern: 'YYYY-MM-DD' };
const DATE_TIME_INPUT = {
  type: 'datetime-local',
  label: 'Date and time',
  pattern: 'YYYY-MM-DDTHH:mm',
};

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { colors } = useTheme();
  const { type, label, pattern } = props.isDateOnly ? DATE_INPUT : DATE_TIME_INPUT;
  const formatInputValue = (date: Date) => dayjs(date).format(pattern);

  return (
    <DateTimeSheet
      {...props}
      renderInput={(_selectedDate, selectDate) => (
        <input
          type={type}
          aria-label={label}
          defaultValue={formatInputValue(props.value)}
          min={formatInputValue(props.minimumDate)}
          max={formatInputValue(props.maximumDate)}
          onChange={({ target }) => {
            // The value is empty while a part of the date is missing.
            if (target.value !== '') selectDate(dayjs(target.value).toDate());
          }}
          style={{
            minHeight: MIN_TARGET_SIZE,
            padding: `${spacing.xs}px ${spacing.lg}px`,
            border: `1px solid ${colors.inputBorder}`,
            borderRadius: RADIUS,
            background: colors.background,
            color: colors.text,
            colorScheme: 'dark',
            fontFamily: fonts.body,
            fontSize: 17,
          }}
        />
      )}
    />
  );
}
