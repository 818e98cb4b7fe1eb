import type { Dayjs } from 'dayjs';
import { View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { DAY_PROBLEMS, type DayPlan } from '@/lib/catchUp/planDays';
import { formatWeekdayDate } from '@/lib/dates';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { createStyles } from '@/lib/theme/createStyles';
import type { Tone } from '@/lib/theme/themes';
import { spacing } from '@/lib/theme/tokens';

const ICON_SIZE = 22;

interface DayCheckboxProps {
  day: Dayjs;
  /** Undefined while the day is not ticked. */
  plan: DayPlan | undefined;
  isLogged: boolean;
  height: number;
  formatAmount: MoneyFormatter;
  onPress: () => void;
}

function getCaption({ plan, isLogged, formatAmount }: DayCheckboxProps): [string, Tone] {
  if (!plan) return isLogged ? ['Logged', 'success'] : ['No lap', 'muted'];
  if ('problem' in plan) return [DAY_PROBLEMS[plan.problem].caption, 'danger'];
  if (isLogged) return ['Extra lap', 'highlight'];
  return [formatAmount(plan.trip.totalCost, plan.trip.currency), 'muted'];
}

export function DayCheckbox(props: DayCheckboxProps) {
  const { day, plan, isLogged, height, onPress } = props;
  const styles = useStyles();
  const [caption, tone] = getCaption(props);
  return (
    <Touchable
      role="checkbox"
      aria-checked={plan !== undefined}
      aria-label={`${formatWeekdayDate(day)}: ${caption}`}
      onPress={onPress}
      style={[styles.row, { height }]}
    >
      {plan && <Icon name="checkbox-marked" size={ICON_SIZE} tone="primary" />}
      {!plan && isLogged && <Icon name="flag-checkered" size={ICON_SIZE} tone="success" />}
      {!plan && !isLogged && <View style={styles.box} />}
      <View style={styles.text}>
        <BodyText bold numberOfLines={1} adjustsFontSizeToFit>
          {day.format('ddd D')}
        </BodyText>
        <BodyText size={13} tone={tone} numberOfLines={1} adjustsFontSizeToFit>
          {caption}
        </BodyText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  box: {
    width: ICON_SIZE - 6,
    height: ICON_SIZE - 6,
    margin: 3,
    borderRadius: 2,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  text: { flexShrink: 1 },
}));
