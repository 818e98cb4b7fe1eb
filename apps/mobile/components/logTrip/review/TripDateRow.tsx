import { LIMITS } from '@pitsplit/shared';
import dayjs from 'dayjs';
import { useState } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { formatDayAndTime, parseTripAt, toTripAt } from '@/lib/dates';
import type { DateTimePickerProps } from '@/lib/platform/adapters';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import type { TripForm } from '@/lib/tripForm/useTripForm';

type PickerDates = Pick<DateTimePickerProps, 'value' | 'minimumDate' | 'maximumDate'>;

export function TripDateRow({ form }: { form: TripForm }) {
  const { DateTimePicker } = usePlatform();
  const [pickerDates, setPickerDates] = useState<PickerDates | null>(null);
  const { tripAt } = form.values;
  const dateText = tripAt ? formatDayAndTime(parseTripAt(tripAt)) : 'Right now';

  function openPicker() {
    setPickerDates({
      value: (tripAt ? parseTripAt(tripAt) : dayjs()).toDate(),
      minimumDate: new Date(LIMITS.earliestTripYear, 0, 1),
      maximumDate: dayjs().add(LIMITS.maxTripFutureHours, 'hour').toDate(),
    });
  }

  // Confirming the same minute keeps the stored offset and seconds.
  function confirmDate(date: Date) {
    if (!dayjs(date).isSame(pickerDates?.value, 'minute'))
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
