import { formatDistance } from '@pitsplit/shared';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExpenseRow } from '@/components/expenses/ExpenseRow';
import { SettlementRow } from '@/components/friendLedger/SettlementRow';
import { ListGroupItem } from '@/components/ui/ListGroupItem';
import { RowAmount } from '@/components/ui/RowAmount';
import { Section } from '@/components/ui/Section';
import { formatDay } from '@/lib/dates';
import { describeMemberEffect } from '@/lib/groups/describeEntry';
import type { TimelineDay, TimelineRow } from '@/lib/groups/timeline';
import { getBalanceTone } from '@/lib/ledger/balances';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { spacing } from '@/lib/theme/tokens';
import { GroupTripRow } from './GroupTripRow';

interface RowContext {
  group: ProjectedGroup;
  format: LedgerFormat;
}

function DayHeading({ day: { date, totals }, group, format }: RowContext & { day: TimelineDay }) {
  const figures = [
    totals?.distanceKm && formatDistance(totals.distanceKm, format.distanceUnit, 0),
    totals?.costCents && format.formatAmount(totals.costCents, group.currency),
  ];
  return (
    <View testID="timeline-day" style={styles.heading}>
      <Section title={formatDay(date)} detail={figures.filter(Boolean).join(' · ')} />
    </View>
  );
}

interface TimelineRowViewProps extends RowContext {
  row: TimelineRow;
  /** Replaces an entry's amount with its effect on this member's net. */
  memberId?: string;
  onOpenSettlement: (settlementId: string) => void;
}

export const TimelineRowView = memo(function TimelineRowView(props: TimelineRowViewProps) {
  const { row, group, format, memberId, onOpenSettlement } = props;
  if (row.type === 'day') return <DayHeading day={row.day} group={group} format={format} />;

  const { entry } = row;
  const effect = memberId && describeMemberEffect(entry, memberId, group.currency, format);
  const trailing = effect ? (
    <RowAmount
      value={effect.amount}
      caption={effect.caption}
      tone={getBalanceTone(effect.netCents)}
    />
  ) : undefined;
  const rowProps = { group, format, trailing };

  return (
    <ListGroupItem isFirst={row.isFirst} isLast={row.isLast}>
      {entry.type === 'trip' && <GroupTripRow {...rowProps} trip={entry.trip} />}
      {entry.type === 'expense' && <ExpenseRow {...rowProps} expense={entry.expense} />}
      {entry.type === 'settlement' && (
        <SettlementRow
          settlement={entry.settlement}
          format={format}
          trailing={trailing}
          onPress={() => onOpenSettlement(entry.settlement.id)}
        />
      )}
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
