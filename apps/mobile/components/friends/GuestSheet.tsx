import { isSameName, LIMITS } from '@pitsplit/shared';
import { DisplayNameSheet } from '@/components/nameEntry/DisplayNameSheet';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import type { UserSummary } from '@/lib/api/generated';
import { useLedger } from '@/lib/queries/ledger';
import { useAccount } from '@/lib/session/AccountContext';
import { createGuest, renameGuest } from '@/lib/sync/resources/guests';

interface GuestSheetProps {
  visible: boolean;
  /** Also called after `onSaved`. */
  onClose: () => void;
  /** The guest to rename. Without it, the sheet adds one. */
  guest?: UserSummary;
  onSaved?: (guest: UserSummary) => void;
}

export function GuestSheet({ visible, onClose, guest, onSaved }: GuestSheetProps) {
  const account = useAccount();
  const guestEntries = useLedger().ledger?.entries.filter((entry) => entry.isOwnGuest) ?? [];
  const isLimitReached = !guest && guestEntries.length >= LIMITS.guests;

  // Two guests with one name could not be distinguished, and would split one person's balance.
  function validateName(displayName: string) {
    const duplicate = guestEntries.find(
      ({ user }) => user.id !== guest?.id && isSameName(user.displayName, displayName),
    );
    return (
      duplicate &&
      `${duplicate.user.displayName} is already your guest. For someone else, add an initial.`
    );
  }

  async function saveGuest(displayName: string) {
    if (guest) await renameGuest(account, guest.id, displayName);
    const savedGuest = guest
      ? { id: guest.id, displayName }
      : await createGuest(account, displayName);
    onSaved?.(savedGuest);
  }

  return (
    <>
      <DisplayNameSheet
        visible={visible && !isLimitReached}
        title={guest ? 'Rename guest' : 'Add a guest'}
        message={
          guest
            ? undefined
            : 'A guest rides along without the app. You keep their tab and mark it paid.'
        }
        fieldLabel="Guest’s name"
        submitLabel={guest ? 'Save name' : 'Add guest'}
        initialName={guest?.displayName}
        validateName={validateName}
        saveName={saveGuest}
        describeError={() => STORAGE_ERROR_MESSAGE}
        onClose={onClose}
      />
      <Sheet visible={visible && isLimitReached} title="Guest list full" onClose={onClose}>
        <Notice
          kind="warning"
          message={`You have ${LIMITS.guests} guests, the most allowed. Remove one who has settled up, then add another.`}
        />
      </Sheet>
    </>
  );
}
