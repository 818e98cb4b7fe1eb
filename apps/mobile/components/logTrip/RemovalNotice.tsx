import { Notice } from '@/components/ui/Notice';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { clearRemoval, type Removal } from '@/lib/tripForm/values';
import { joinNames } from '@/lib/trips/describeTrip';

const MESSAGES: Record<Removal, string> = {
  distance: 'That distance was for other places. Enter the new one.',
  vehicle: 'The ride for this lap is no longer in your garage. Pick another.',
  participant: 'Someone on this lap is no longer your friend or guest, so they were taken off.',
  amounts: 'Amounts aren’t converted between currencies. Check each one in the new currency.',
};

/** Names the removed participants if the phone still has all their names. */
function describeRemoval({ values, context }: TripForm, removal: Removal): string {
  const names = values.removedUserIds.flatMap(
    (id) =>
      context.userLabels.get(id) ??
      context.knownUsers.find(({ userId }) => userId === id)?.displayName ??
      [],
  );
  const hasAllNames = names.length > 0 && names.length === values.removedUserIds.length;
  if (removal !== 'participant' || !hasAllNames) return MESSAGES[removal];
  const reason =
    names.length === 1
      ? 'is no longer your friend or guest'
      : 'are no longer your friends or guests';
  return `${joinNames(names)} ${reason}, so they were taken off this lap.`;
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
