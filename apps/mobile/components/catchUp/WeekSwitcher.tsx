import type { Dayjs } from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { DAYS_PER_WEEK } from '@/lib/catchUp/weeks';
import { formatDateRange, toLocalTime } from '@/lib/dates';
import { spacing } from '@/lib/theme/tokens';

interface WeekSwitcherProps {
  weekStart: Dayjs;
  onChange: (weekStart: Dayjs) => void;
}

export function WeekSwitcher({ weekStart, onChange }: WeekSwitcherProps) {
  const nextWeekStart = weekStart.add(DAYS_PER_WEEK, 'day');
  return (
    <View style={styles.row}>
      <IconButton
        plain
        icon="chevron-left"
        label="Previous week"
        onPress={() => onChange(weekStart.subtract(DAYS_PER_WEEK, 'day'))}
      />
      <PixelNumber role="heading" aria-live="polite" size={12} align="center" style={styles.title}>
        {formatDateRange(weekStart, nextWeekStart.subtract(1, 'day'))}
      </PixelNumber>
      <IconButton
        plain
        icon="chevron-right"
        label="Next week"
        disabled={nextWeekStart.isAfter(toLocalTime(), 'day')}
        onPress={() => onChange(nextWeekStart)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  title: { flex: 1 },
});
