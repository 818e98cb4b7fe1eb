import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { measureLongestWordEm } from '@/lib/theme/bodyFont';
import type { Tone } from '@/lib/theme/themes';
import { spacing } from '@/lib/theme/tokens';

import { BodyText } from './BodyText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useFontScale } from './useFontScale';
import { useIsLargeText } from './useIsLargeText';

const TITLE_SIZE = 15;

export interface ListRowProps {
  title: string;
  titleTone?: Tone;
  /** The most lines before the title is truncated. Defaults to 2. */
  titleLineCount?: number;
  subtitle?: string;
  /** The most lines before the subtitle is truncated. Unlimited by default. */
  subtitleLineCount?: number;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  tag?: ReactNode;
  /** Non-interactive content at the end of the row. A string is rendered as muted text. */
  trailing?: ReactNode;
  /** A control at the end of the row, outside the row's own press target. */
  control?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  disabled?: boolean;
  /** Overrides the row's text for screen readers. */
  accessibilityLabel?: string;
  testID?: string;
}

function ListRowContent({
  title,
  titleTone,
  titleLineCount = 2,
  subtitle,
  subtitleLineCount,
  icon,
  iconTone,
  leading,
  tag,
  trailing,
  chevron,
}: ListRowProps) {
  const isStacked = useIsLargeText();
  const wordWidth = measureLongestWordEm(title) * TITLE_SIZE * useFontScale();
  // What shares the title's line wraps before a word of the title would break.
  const wrappingStyle = [styles.wrapping, { flexBasis: wordWidth }];
  const iconElement = icon && <Icon name={icon} size={24} tone={iconTone} />;
  const chevronElement = chevron && <Icon name="chevron-right" size={20} tone="muted" />;
  const titleElement = (
    <View style={[styles.titleLine, isStacked && wrappingStyle]}>
      <BodyText
        bold
        size={TITLE_SIZE}
        tone={titleTone}
        numberOfLines={isStacked ? undefined : titleLineCount}
        style={styles.title}
      >
        {title}
      </BodyText>
      {tag}
    </View>
  );
  const subtitleElement = subtitle ? (
    <BodyText size={13} tone="muted" numberOfLines={subtitleLineCount}>
      {subtitle}
    </BodyText>
  ) : null;
  const trailingElement = trailing ? (
    <View style={isStacked ? styles.stackedTrailing : styles.trailing}>
      {typeof trailing === 'string' ? (
        <BodyText size={13} tone="muted" align="right">
          {trailing}
        </BodyText>
      ) : (
        trailing
      )}
    </View>
  ) : null;

  // The subtitle gets the row's full width, so that an amount in it fits on one line.
  if (isStacked) {
    return (
      <View style={styles.stack}>
        <View style={styles.stackedHeader}>
          <View style={styles.stackedLead}>
            {leading}
            {iconElement}
            {titleElement}
          </View>
          {chevronElement}
        </View>
        {subtitleElement}
        {trailingElement}
      </View>
    );
  }
  return (
    <>
      {leading}
      {iconElement}
      <View style={styles.columns}>
        <View style={wrappingStyle}>
          {titleElement}
          {subtitleElement}
        </View>
        {trailingElement}
      </View>
      {chevronElement}
    </>
  );
}

export function ListRow(props: ListRowProps) {
  const { onPress, control, role, checked, disabled, accessibilityLabel, testID } = props;
  const isStacked = useIsLargeText();
  const rowStyle = [styles.row, !isStacked && styles.fill];
  const content = <ListRowContent {...props} />;
  return (
    <View style={!isStacked && styles.container} testID={testID}>
      {onPress ? (
        <Touchable
          role={role}
          aria-label={accessibilityLabel}
          accessibilityHint={accessibilityLabel ? props.subtitle : undefined}
          aria-checked={checked}
          disabled={disabled}
          onPress={() => onPress()}
          style={rowStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={rowStyle}>
          {content}
        </View>
      )}
      {control ? (
        <View style={[styles.control, isStacked && styles.stackedControl]}>{control}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  stack: { flex: 1, gap: spacing.xs },
  stackedHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedLead: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  wrapping: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
  trailing: { maxWidth: '48%', alignItems: 'flex-end' },
  stackedTrailing: { alignItems: 'flex-end' },
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  stackedControl: { justifyContent: 'flex-end', paddingBottom: spacing.sm },
});
