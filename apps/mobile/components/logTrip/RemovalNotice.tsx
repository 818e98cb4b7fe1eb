import { Notice } from '@/components/ui/Notice';
import { findGroup, findUserName } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { clearRemoval, type Removal } from '@/lib/tripForm/values';
import { joinNames } from '@/lib/trips/describeTrip';

const MESSAGES: Record<Removal, string> = {
  distance: 'That distance was for other places. Enter the new one.',
  vehicle: 'The car for this lap is no longer in your garage. Pick another.',
  participant: 'Someone can no longer be on this lap, so they were taken off.',
  amounts: 'Amounts aren’t converted between currencies. Check each one in the new currency.',
  span: 'A stop where someone joined or left is gone, so they now ride the whole lap.',
  group: 'You’re no longer in the group of this lap, so it is now outside any group.',
};

/** Names the removed participants if the phone still has all their names. */
function describeRemoval({ values, context }: TripForm, removal: Removal): string {
  const names = values.removedUserIds.flatMap((id) => findUserName(id, context) ?? []);
  const hasAllNames = names.length > 0 && names.length === values.removedUserIds.length;
  if (removal !== 'participant' || !hasAllNames) return MESSAGES[removal];
  const group = findGroup(values, context);
  const relation = names.length === 1 ? 'friend or guest' : 'friends or guests';
  const reason = group ? `not in ${group.name}` : `no longer your ${relation}`;
  const verb = names.length === 1 ? 'is' : 'are';
  return `${joinNames(names)} ${verb} ${reason}, so they were taken off this lap.`;
}

/** Explains something that the app removed from the form. */
export function RemovalNotice({ form, removal }: { form: TripForm; removal: Removal }) {
  if (!form.values.removals.includes(removal)) return null;
  return (
    <Notice
      kind="warning"
      message={describeRemoval(form, removal)}
      onDismiss={() => form.updateValues((values) => clearRemoval(values, removal))}
    />
  );
}
