import { LIMITS } from '@pitsplit/shared';
import { useState } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { formatDayAndTime, parseLocalTime, parseTripAt, toLocalTime, toTripAt } from '@/lib/dates';
import type { DateTimePickerProps } from '@/lib/platform/adapters';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import type { TripForm } from '@/lib/tripForm/useTripForm';

const MS_PER_HOUR = 3_600_000;

type PickerDates = Pick<DateTimePickerProps, 'value' | 'minimumDate' | 'maximumDate'>;

export function TripDateRow({ form }: { form: TripForm }) {
  const { DateTimePicker } = usePlatform();
  const [pickerDates, setPickerDates] = useState<PickerDates | null>(null);
  const { tripAt } = form.values;
  const dateText = tripAt ? formatDayAndTime(parseTripAt(tripAt)) : 'Right now';

  function openPicker() {
    setPickerDates({
      value: tripAt ? parseLocalTime(tripAt) : new Date(),
      minimumDate: parseLocalTime(`${LIMITS.earliestTripYear}-01-01T00:00:00`),
      maximumDate: new Date(Date.now() + LIMITS.maxTripFutureHours * MS_PER_HOUR),
    });
  }

  // Confirming the same minute keeps the stored offset and seconds.
  function confirmDate(date: Date) {
    if (!toLocalTime(date).isSame(toLocalTime(pickerDates?.value), 'minute'))
      form.setValues({ tripAt: toTripAt(date) });
    setPickerDates(null);
  }

  return (
    <>
      <ListRow
        icon="calendar-clock"
        title={dateText}
        accessibilityLabel={`When: ${dateText}`}
        onPress={openPicker}
      />
      {pickerDates && (
        <DateTimePicker
          {...pickerDates}
          onConfirm={confirmDate}
          onCancel={() => setPickerDates(null)}
        />
      )}
    </>
  );
}
