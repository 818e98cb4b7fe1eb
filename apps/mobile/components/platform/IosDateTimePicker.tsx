import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '@/lib/platform/adapters';
import { useTheme } from '@/lib/theme/useTheme';
import { DateTimeSheet } from './DateTimeSheet';

export function IosDateTimePicker(props: DateTimePickerProps) {
  const { colors } = useTheme();

  return (
    <DateTimeSheet
      {...props}
      renderInput={(selectedDate, selectDate) => (
        <DateTimePicker
          testID="date-time-spinner"
          mode={props.isDateOnly ? 'date' : 'datetime'}
          display="spinner"
          themeVariant="dark"
          textColor={colors.text}
          style={styles.spinner}
          value={selectedDate}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          onValueChange={(_event, date) => selectDate(date)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
