import { useState } from 'react';
import { EntryDatePicker } from '@/components/forms/EntryDatePicker';
import { ListRow } from '@/components/ui/ListRow';
import { formatDayAndTime, parseTripAt } from '@/lib/dates';
import type { TripForm } from '@/lib/tripForm/useTripForm';

export function TripDateRow({ form }: { form: TripForm }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { tripAt } = form.values;
  const dateText = tripAt ? formatDayAndTime(parseTripAt(tripAt)) : 'Right now';

  return (
    <>
      <ListRow
        icon="calendar-clock"
        title={dateText}
        accessibilityLabel={`When: ${dateText}`}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <EntryDatePicker
          value={tripAt}
          onChange={(value) => form.setValues({ tripAt: value })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
