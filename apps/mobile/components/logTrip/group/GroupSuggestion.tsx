import { useState } from 'react';
import { Notice } from '@/components/ui/Notice';
import { findSuggestedGroup, selectGroup } from '@/lib/tripForm/groupChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';

/** Offers the group that the participants of a trip outside one belong to. */
export function GroupSuggestion({ form }: { form: TripForm }) {
  const [isDismissed, setIsDismissed] = useState(false);
  const group = findSuggestedGroup(form.values, form.context);
  if (!group || isDismissed) return null;

  const moveTrip = () => form.updateValues((values) => selectGroup(values, group.id, form.context));
  return (
    <Notice
      icon="account-group"
      message={`Everyone on this lap is in ${group.name}.`}
      actions={[{ label: 'Log it there', onPress: moveTrip }]}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
