import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Icon } from '@/components/ui/Icon';
import { PixelText } from '@/components/ui/PixelText';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/lib/theme/tokens';
import { SectionedList, type ListSection, type SectionedListProps } from './SectionedList';

/** What the screen around a month list supplies. */
export type MonthListFrameProps = Pick<
  SectionedListProps<unknown>,
  'pagination' | 'header' | 'status'
>;

function renderMonthHeading({ key: month, title, detail }: ListSection<unknown>) {
  return (
    <Touchable
      testID="month-heading"
      accessibilityHint="Opens this month in Your months"
      onPress={() => router.push({ pathname: '/months', params: { month } })}
      style={styles.heading}
    >
      <View style={styles.text}>
        <PixelText role="heading" size={10} tone="muted">
          {title}
        </PixelText>
        {detail ? (
          <BodyText size={13} bold tone="muted" style={styles.detail}>
            {detail}
          </BodyText>
        ) : null}
      </View>
      <Icon name="chevron-right" size={20} tone="secondary" />
    </Touchable>
  );
}

/** A `SectionedList` whose section keys are months, as YYYY-MM. A heading opens its month's figures. */
export function MonthList<Item>(props: Omit<SectionedListProps<Item>, 'renderHeading' | 'testID'>) {
  return <SectionedList {...props} renderHeading={renderMonthHeading} testID="month-list" />;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  detail: { maxWidth: '100%' },
});
