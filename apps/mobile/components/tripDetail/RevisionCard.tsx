import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { formatDayAndTime, toLocalTime } from '@/lib/dates';
import type { FieldChange } from '@/lib/trips/diffTrips';

interface RevisionCardProps {
  title: string;
  createdAt: string;
  /** Follows the time. */
  note?: string;
  changes?: FieldChange[];
}

export function RevisionCard({ title, createdAt, note, changes = [] }: RevisionCardProps) {
  return (
    <Card testID="trip-revision">
      <View accessible>
        <BodyText bold>{title}</BodyText>
        <BodyText size={13} tone="muted">
          {formatDayAndTime(toLocalTime(createdAt))}
          {note && ` · ${note}`}
        </BodyText>
      </View>
      {changes.map((change) => (
        <BodyText
          key={change.label}
          size={13}
          aria-label={`${change.label} changed from ${change.before} to ${change.after}`}
        >
          {`${change.label}: `}
          <BodyText size={13} tone="muted" style={styles.struck}>
            {change.before}
          </BodyText>
          {' → '}
          <BodyText size={13} bold tone="highlight">
            {change.after}
          </BodyText>
        </BodyText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
