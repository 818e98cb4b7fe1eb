import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { findGroup } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { GroupSheet } from './GroupSheet';

/** The trip's group, which a press changes. Renders nothing for a user without a group. */
export function GroupChip({ form }: { form: TripForm }) {
  const { values, context } = form;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const group = findGroup(values, context);
  const groups = context.groups.filter(
    ({ id, isArchived }) =>
      !isArchived || id === values.groupId || id === context.editedTrip?.groupId,
  );
  if (groups.length === 0) return null;

  return (
    <>
      <Chip
        role="button"
        icon="account-group"
        label={group?.name ?? 'Choose a group'}
        accessibilityLabel={group && `Group: ${group.name}`}
        selected={group !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <GroupSheet
        form={form}
        groups={groups}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
