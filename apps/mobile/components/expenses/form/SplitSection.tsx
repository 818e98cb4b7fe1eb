import { memo, useState } from 'react';
import type { Action } from '@/components/ui/action';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useDeferredItems } from '@/components/ui/useDeferredItems';
import type { ExpenseForm } from '@/lib/expenses/useExpenseForm';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { SplitRow } from './SplitRow';
import { TripSelectionSheet } from './TripSelectionSheet';
import { TripSelectionSummary } from './TripSelectionSummary';

const INITIAL_ROW_COUNT = 6;

interface SplitSectionProps {
  form: ExpenseForm;
  format: LedgerFormat;
}

export const SplitSection = memo(function SplitSection({ form, format }: SplitSectionProps) {
  const { users, values, splitMode } = form;
  const visibleUsers = useDeferredItems(users, INITIAL_ROW_COUNT);
  const [isChoosingTrips, setIsChoosingTrips] = useState(false);
  const modeOptions = [
    { value: 'equal', label: 'Equal' },
    { value: 'distance', label: format.distanceUnit === 'km' ? 'Km' : 'Miles' },
    { value: 'shares', label: 'Shares' },
    { value: 'exact', label: 'Exact' },
  ] as const;

  function getHeaderAction(): Action | undefined {
    if (splitMode === 'distance') {
      return { label: 'Choose laps', onPress: () => setIsChoosingTrips(true) };
    }
    if (splitMode !== 'equal') return undefined;
    const isEveryoneIncluded = users.every(({ id }) => values.includedUserIds.includes(id));
    const includedUserIds = isEveryoneIncluded ? [] : users.map(({ id }) => id).sort();
    return {
      label: isEveryoneIncluded ? 'Untick all' : 'Tick all',
      onPress: () => form.setValues({ includedUserIds }),
    };
  }

  return (
    <Section title="Split" action={getHeaderAction()}>
      <SegmentedControl
        label="Split"
        options={modeOptions}
        value={splitMode}
        onChange={(mode) => form.setValues({ splitMode: mode })}
      />
      {splitMode === 'distance' && <TripSelectionSummary form={form} />}
      {form.tripStatus === 'loading' ? (
        <SkeletonRows />
      ) : (
        <ListGroup>
          {visibleUsers.map((user) => (
            <SplitRow key={user.id} form={form} user={user} format={format} />
          ))}
        </ListGroup>
      )}
      {isChoosingTrips && (
        <TripSelectionSheet
          form={form}
          format={format}
          onDismissed={() => setIsChoosingTrips(false)}
        />
      )}
    </Section>
  );
});
