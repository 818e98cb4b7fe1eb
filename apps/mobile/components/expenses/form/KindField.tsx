import { EXPENSE_KINDS, type ExpenseKind } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { EXPENSE_KIND_LABELS } from '@/lib/expenses/describeExpense';
import { spacing } from '@/lib/theme/tokens';
import { EXPENSE_KIND_ICONS } from '../kindIcons';

interface KindFieldProps {
  value: ExpenseKind;
  offersFuel: boolean;
  onChange: (kind: ExpenseKind) => void;
}

export function KindField({ value, offersFuel, onChange }: KindFieldProps) {
  return (
    <View role="radiogroup" aria-label="Kind of cost" style={styles.group}>
      {EXPENSE_KINDS.filter((kind) => offersFuel || kind !== 'fuel').map((kind) => (
        <Chip
          key={kind}
          role="radio"
          label={EXPENSE_KIND_LABELS[kind]}
          icon={EXPENSE_KIND_ICONS[kind]}
          selected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
