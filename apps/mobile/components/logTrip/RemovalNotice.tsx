import { Notice } from '@/components/ui/Notice';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { clearRemoval, type Removal } from '@/lib/tripForm/values';

const MESSAGES: Record<Removal, string> = {
  vehicle: 'The ride for this lap is no longer in your garage. Pick another.',
  participant: 'Someone on this lap is no longer your friend or guest, so they were taken off.',
  amounts: 'Amounts aren’t converted between currencies. Check each one in the new currency.',
};

/** Explains something that the app removed from the form. */
export function RemovalNotice({ form, removal }: { form: TripForm; removal: Removal }) {
  if (!form.values.removals.includes(removal)) return null;
  return (
    <Notice
      kind="warning"
      message={MESSAGES[removal]}
      onDismiss={() => form.updateValues((values) => clearRemoval(values, removal))}
    />
  );
}
