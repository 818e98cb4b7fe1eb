import { listCountedParticipants } from '@pitsplit/shared';
import type { Dayjs } from 'dayjs';
import { ScrollView, StyleSheet, View } from 'react-native';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { useDeferredItems } from '@/components/ui/useDeferredItems';
import { useFontScale } from '@/components/ui/useFontScale';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import type { DayPlan, DaySelection } from '@/lib/catchUp/planDays';
import {
  assignDriver,
  createDayRoles,
  cycleRole,
  getDayRole,
  type DayRoles,
} from '@/lib/catchUp/dayRoles';
import { listColumnUsers, type CatchUpSource } from '@/lib/catchUp/sources';
import { useLoggedTrips } from '@/lib/catchUp/useLoggedTrips';
import { listPastDays, toDateKey } from '@/lib/catchUp/weeks';
import { formatWeekdayDate, toLocalTime } from '@/lib/dates';
import { playSelectionHaptic } from '@/lib/haptics';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { measureLongestWordEm } from '@/lib/theme/bodyFont';
import { MIN_TARGET_SIZE, spacing } from '@/lib/theme/tokens';
import { getCandidateName, type TripFormContext } from '@/lib/tripForm/context';
import { DayCheckbox } from './DayCheckbox';
import { RoleButton } from './RoleButton';

const ROW_HEIGHT = 52;
const NAME_SIZE = 13;
const MAX_COLUMN_WIDTH = 64;
const INITIAL_COLUMN_COUNT = 7;

interface WeekGridProps {
  source: CatchUpSource;
  context: TripFormContext;
  weekStart: Dayjs;
  selection: DaySelection;
  plans: DayPlan[];
  /** `null` unticks the day. */
  onChangeDay: (dateKey: string, roles: DayRoles | null) => void;
}

/** The columns fill `width`. When they do not fit, half of one shows that they scroll. */
function getColumnWidth(width: number, userCount: number): number {
  if (userCount * MIN_TARGET_SIZE <= width) return Math.min(width / userCount, MAX_COLUMN_WIDTH);
  return Math.max(width / (Math.floor(width / MIN_TARGET_SIZE - 0.5) + 0.5), MIN_TARGET_SIZE);
}

/** The first word of `name`, joined to the "#12" that tells equal names apart. */
function shortenName(name: string): string {
  return name.replace(/ [^# ]+/g, '').replace(' ', '\u00a0');
}

/** A row for each day and a column for each user. The days stay in view while the columns scroll. */
export function WeekGrid(props: WeekGridProps) {
  const { source, context, weekStart, selection, plans, onChangeDay } = props;
  const formatAmount = useMoneyFormatter();
  const { findLoggedTrip, isComplete } = useLoggedTrips(source, weekStart);
  const [columnAreaSize, handleColumnAreaLayout] = useLayoutSize();
  const fontScale = Math.max(useFontScale(), 1);
  const height = ROW_HEIGHT * fontScale;

  const allUsers = listColumnUsers(source, context);
  const users = useDeferredItems(allUsers, INITIAL_COLUMN_COUNT);
  const columnWidth = getColumnWidth(columnAreaSize?.width ?? 0, allUsers.length);
  const columns = users.map((user) => {
    const name = getCandidateName(user, context);
    const heading = shortenName(name);
    const headingWidth = measureLongestWordEm(heading) * NAME_SIZE * fontScale + spacing.xs;
    return { ...user, name, heading, width: Math.max(columnWidth, headingWidth) };
  });
  const rows = listPastDays(weekStart, toLocalTime()).map((day) => {
    const dateKey = toDateKey(day);
    const loggedTrip = findLoggedTrip(dateKey);
    const loggedRoles = loggedTrip && createDayRoles(listCountedParticipants(loggedTrip));
    return {
      day,
      dayLabel: formatWeekdayDate(day),
      dateKey,
      roles: selection[dateKey],
      loggedRoles,
    };
  });

  function changeDay(dateKey: string, roles: DayRoles | null) {
    playSelectionHaptic();
    onChangeDay(dateKey, roles);
  }

  /** On a day that is not ticked, one press ticks it with that driver. */
  function getNextRoles(roles: DayRoles | undefined, userId: string): DayRoles {
    const canBeAbsent = source.groupId !== null || userId !== context.userId;
    return roles ? cycleRole(roles, userId, canBeAbsent) : assignDriver(source.usualRoles, userId);
  }

  return (
    <Card glow style={styles.card}>
      <View style={styles.columns}>
        <View style={[styles.days, { paddingTop: height }]}>
          {rows.map(({ day, dateKey, roles, loggedRoles }) => (
            <DayCheckbox
              key={dateKey}
              day={day}
              plan={plans.find((plan) => plan.dateKey === dateKey)}
              isLogged={loggedRoles !== undefined}
              height={height}
              formatAmount={formatAmount}
              onPress={() => changeDay(dateKey, roles ? null : source.usualRoles)}
            />
          ))}
        </View>
        <ScrollView
          horizontal
          onLayout={handleColumnAreaLayout}
          style={styles.columnArea}
          contentContainerStyle={styles.columnContent}
        >
          <View>
            <View aria-hidden style={[styles.columns, { height }]}>
              {columns.map((user) => (
                <View key={user.userId} style={[styles.user, { width: user.width }]}>
                  <UserAvatar userId={user.userId} kind={user.kind} size={24} />
                  <BodyText
                    size={NAME_SIZE}
                    tone="muted"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={styles.name}
                  >
                    {user.heading}
                  </BodyText>
                </View>
              ))}
            </View>
            {rows.map(({ dayLabel, dateKey, roles, loggedRoles }) => (
              <View key={dateKey} style={[styles.columns, { height }]}>
                {columns.map((user) => (
                  <RoleButton
                    key={user.userId}
                    label={`${dayLabel}, ${user.name}`}
                    role={getDayRole(roles ?? loggedRoles, user.userId)}
                    width={user.width}
                    disabled={!roles && loggedRoles !== undefined}
                    onPress={() => changeDay(dateKey, getNextRoles(roles, user.userId))}
                  />
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
      <BodyText size={13} tone="muted" align="center">
        {plans.length === 0 ? 'Tap who drove each day' : 'Tap a seat: rode, drove or off'}
        {!isComplete && '\nSome logged days may not be marked yet'}
      </BodyText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md, gap: spacing.xs },
  columns: { flexDirection: 'row' },
  days: { minWidth: 96, maxWidth: '50%', paddingLeft: spacing.xs },
  columnArea: { flex: 1 },
  columnContent: { flexGrow: 1, justifyContent: 'flex-end' },
  user: { alignItems: 'center', gap: 2, paddingHorizontal: 1 },
  name: { maxWidth: '100%' },
});
