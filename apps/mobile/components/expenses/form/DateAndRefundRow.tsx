import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryDatePicker } from '@/components/forms/EntryDatePicker';
import { BodyText } from '@/components/ui/BodyText';
import { Icon } from '@/components/ui/Icon';
import { ToggleIndicator } from '@/components/ui/ToggleIndicator';
import { Touchable } from '@/components/ui/Touchable';
import { formatDayAndTime, parseTripAt } from '@/lib/dates';
import { isCarpoolFillUp } from '@/lib/expenses/formValues';
import type { ExpenseForm } from '@/lib/expenses/useExpenseForm';
import { playSelectionHaptic } from '@/lib/haptics';
import { spacing } from '@/lib/theme/tokens';

/** Renders nothing for a fill-up that becomes a payment, which has neither field. */
export function DateAndRefundRow({ form }: { form: ExpenseForm }) {
  const { spentAt, isRefund } = form.values;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = spentAt ? formatDayAndTime(parseTripAt(spentAt)) : 'Right now';

  if (isCarpoolFillUp(form.values, form.group)) return null;

  function toggleRefund() {
    playSelectionHaptic();
    form.setValues({ isRefund: !isRefund });
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`When: ${dateText}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.control}
      >
        <Icon name="calendar-clock" size={20} />
        <BodyText size={13} bold style={styles.label}>
          {dateText}
        </BodyText>
      </Touchable>
      <Touchable
        role="switch"
        aria-label="Refund"
        aria-checked={isRefund}
        onPress={toggleRefund}
        style={styles.control}
      >
        <BodyText size={13} bold tone={isRefund ? 'text' : 'muted'}>
          Refund
        </BodyText>
        <ToggleIndicator value={isRefund} />
      </Touchable>
      {isPickerOpen && (
        <EntryDatePicker
          value={spentAt}
          onChange={(value) => form.setValues({ spentAt: value })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  control: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
