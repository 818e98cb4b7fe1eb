import { formatPlainAmount, hasDeclined } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { Stepper } from '@/components/forms/Stepper';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { BodyText } from '@/components/ui/BodyText';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { TextField } from '@/components/ui/TextField';
import type { KnownUser } from '@/lib/api/generated';
import { formatMetres } from '@/lib/expenses/describeExpense';
import { getShareCount, toggleId } from '@/lib/expenses/formValues';
import type { ExpenseForm } from '@/lib/expenses/useExpenseForm';
import { formatCount } from '@/lib/formatCount';
import { getSubjectName } from '@/lib/groups/members';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { spacing } from '@/lib/theme/tokens';

const MAX_SHARE_COUNT = 99;
const AVATAR_SIZE = 28;

interface SplitRowProps {
  form: ExpenseForm;
  user: KnownUser;
  format: LedgerFormat;
}

/** The user's name and avatar, and their share once the form can compute it. */
function describeRow({ form, user, format }: SplitRowProps) {
  const share = form.shareAmounts.find(({ userId }) => userId === user.id);
  const convertedCents = share?.convertedShareCents ?? null;
  return {
    name: getSubjectName(user, format) + (hasDeclined(form, user.id) ? ' (declined)' : ''),
    avatar: <UserAvatar userId={user.id} kind={user.kind} size={AVATAR_SIZE} />,
    amount: share && format.formatAmount(share.shareCents, form.values.currency),
    convertedAmount:
      convertedCents === null
        ? undefined
        : format.formatAmount(convertedCents, form.group.currency),
  };
}

const joinParts = (parts: (string | undefined)[], separator: string) =>
  parts.filter(Boolean).join(separator);

function EqualRow(props: SplitRowProps) {
  const { form, user } = props;
  const { includedUserIds } = form.values;
  const { name, avatar, amount, convertedAmount } = describeRow(props);
  return (
    <CheckboxRow
      label={name}
      accessibilityLabel={joinParts([name, amount], ', ')}
      leading={avatar}
      trailing={amount && <RowAmount value={amount} caption={convertedAmount} />}
      value={includedUserIds.includes(user.id)}
      onValueChange={(isIncluded) =>
        form.setValues({ includedUserIds: toggleId(includedUserIds, user.id, isIncluded) })
      }
    />
  );
}

function DistanceRow(props: SplitRowProps) {
  const { form, user, format } = props;
  const { excludedRiderIds } = form.values;
  const { name, avatar, amount, convertedAmount } = describeRow(props);
  const metres = form.tripSelection.metresByUserId[user.id] ?? 0;
  const distance = metres > 0 ? formatMetres(metres, format.distanceUnit) : 'not on these laps';
  return (
    <CheckboxRow
      label={name}
      accessibilityLabel={joinParts([name, distance, amount], ', ')}
      leading={avatar}
      disabled={metres === 0}
      trailing={
        <View style={styles.figures}>
          <BodyText size={13} tone="muted" align="right">
            {distance}
          </BodyText>
          {amount && <RowAmount value={amount} caption={convertedAmount} />}
        </View>
      }
      value={metres > 0 && !excludedRiderIds.includes(user.id)}
      onValueChange={(isIncluded) =>
        form.setValues({ excludedRiderIds: toggleId(excludedRiderIds, user.id, !isIncluded) })
      }
    />
  );
}

function SharesRow(props: SplitRowProps) {
  const { form, user } = props;
  const { name, avatar, amount, convertedAmount } = describeRow(props);
  const shareCount = getShareCount(form.values, user.id);
  return (
    <ListRow
      leading={avatar}
      title={name}
      titleTone={shareCount === 0 ? 'muted' : 'text'}
      subtitle={joinParts([amount, convertedAmount], ' · ')}
      control={
        <Stepper
          value={shareCount}
          min={0}
          max={MAX_SHARE_COUNT}
          decrementLabel={`One share fewer for ${name}`}
          incrementLabel={`One share more for ${name}`}
          describeValue={(count) => formatCount(count, 'share')}
          onChange={(count) =>
            form.setValues({ shareCounts: { ...form.values.shareCounts, [user.id]: count } })
          }
        />
      }
    />
  );
}

function ExactRow(props: SplitRowProps) {
  const { form, user } = props;
  const { exactTexts, currency } = form.values;
  const { name, avatar, convertedAmount } = describeRow(props);
  const error = form.parsed.split.exactErrors[user.id];
  return (
    <View>
      <ListRow
        leading={avatar}
        title={name}
        titleTone={error ? 'danger' : 'text'}
        subtitle={convertedAmount}
        control={
          <TextField
            hideLabel
            label={`Amount for ${name}`}
            keyboardType="decimal-pad"
            placeholder={formatPlainAmount(0, currency)}
            value={exactTexts[user.id] ?? ''}
            onChangeText={(text) =>
              form.setValues({ exactTexts: { ...exactTexts, [user.id]: text } })
            }
            style={styles.exactField}
          />
        }
      />
      {error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const ROWS = { equal: EqualRow, distance: DistanceRow, shares: SharesRow, exact: ExactRow };

/** One user's input and share, for the selected way to split. */
export function SplitRow(props: SplitRowProps) {
  const Row = ROWS[props.form.splitMode];
  return <Row {...props} />;
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.md,
    maxWidth: '100%',
  },
  exactField: { width: 120, paddingVertical: spacing.xs },
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
