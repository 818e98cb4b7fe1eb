import { BodyText } from '@/components/ui/BodyText';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { describeRequestError } from '@/lib/api/errorMessages';
import type { UserSummary } from '@/lib/api/generated';
import { describeReversal, describeReversalEffect } from '@/lib/blocks/describeReversal';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { useBlockReversal } from '@/lib/queries/blocks';

interface ReversalOptionProps {
  user: UserSummary;
  formatAmount: MoneyFormatter;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

/** The choice to undo what `user` put on the viewer, with its effect. */
export function ReversalOption({ user, formatAmount, isSelected, onChange }: ReversalOptionProps) {
  const { data: reversal, error, refetch } = useBlockReversal(user.id);
  if (!reversal) {
    if (!error) return <SkeletonRows rowCount={1} />;
    return (
      <Notice
        kind="warning"
        message={`Couldn’t check what they logged on you. ${describeRequestError(error)}`}
        actions={[{ label: 'Try again', onPress: () => void refetch() }]}
      />
    );
  }

  const label = describeReversal(reversal);
  return (
    <>
      {label && (
        <ListGroup>
          <CheckboxRow
            label={label}
            subtitle={describeReversalEffect(reversal, user, formatAmount)}
            value={isSelected}
            onValueChange={onChange}
          />
        </ListGroup>
      )}
      <BodyText size={13} tone="muted" align="center">
        {label && isSelected
          ? 'What anyone else logged stays.'
          : 'Any balance stays in your Ledger.'}
      </BodyText>
    </>
  );
}
