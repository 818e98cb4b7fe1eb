import { isSameName, LIMITS } from '@pitsplit/shared';
import { DisplayNameSheet } from '@/components/nameEntry/DisplayNameSheet';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import type { UserSummary } from '@/lib/api/generated';
import { listActiveMembers } from '@/lib/groups/members';
import { useGroup } from '@/lib/queries/groups';
import { useLedger } from '@/lib/queries/ledger';
import { useAccount } from '@/lib/session/AccountContext';
import { createGuest, renameGuest } from '@/lib/sync/resources/guests';

interface GuestSheetProps {
  visible: boolean;
  /** Also called after `onSaved`. */
  onClose: () => void;
  /** The guest to rename. Without it, the sheet adds one. */
  guest?: UserSummary;
  /** The group that the guest belongs to. Without it, the guest is the user's own. */
  groupId?: string;
  onSaved?: (guest: UserSummary) => void;
}

/** The guests among whom a name must be unique, whether there is room for one more, and the wording. */
function useGuestScope(groupId: string | undefined) {
  const entries = useLedger().ledger?.entries ?? [];
  const { group } = useGroup(groupId ?? null);
  if (!group) {
    const guests = entries.filter(({ isOwnGuest }) => isOwnGuest);
    return {
      guests,
      isFull: guests.length >= LIMITS.guests,
      description: 'A guest joins your laps without the app. You keep their tab and mark it paid.',
      duplicateText: 'is already your guest',
      fullTitle: 'Guest list full',
      fullMessage: `You have ${LIMITS.guests} guests, the most allowed. Remove one who has settled up, then add another.`,
    };
  }
  const members = listActiveMembers(group);
  return {
    guests: members.filter(({ kind }) => kind === 'guest'),
    isFull: members.length >= LIMITS.groupMembers,
    description:
      'A guest rides, drives and pays without the app. Anyone in the group can log for them.',
    duplicateText: 'is already a guest here',
    fullTitle: 'Group full',
    fullMessage: `This group has ${LIMITS.groupMembers} people, the most allowed.`,
  };
}

export function GuestSheet({ visible, onClose, guest, groupId, onSaved }: GuestSheetProps) {
  const account = useAccount();
  const scope = useGuestScope(groupId);
  const isLimitReached = !guest && scope.isFull;

  // Two guests with one name could not be distinguished, and would split one person's balance.
  function validateName(displayName: string) {
    const duplicate = scope.guests.find(
      ({ user }) => user.id !== guest?.id && isSameName(user.displayName, displayName),
    );
    return (
      duplicate &&
      `${duplicate.user.displayName} ${scope.duplicateText}. For someone else, add an initial.`
    );
  }

  async function saveGuest(displayName: string) {
    if (guest) await renameGuest(account, guest.id, displayName, groupId);
    const savedGuest = guest
      ? { id: guest.id, displayName }
      : await createGuest(account, displayName, { groupId });
    onSaved?.(savedGuest);
  }

  return (
    <>
      <DisplayNameSheet
        visible={visible && !isLimitReached}
        title={guest ? 'Rename guest' : 'Add a guest'}
        message={guest ? undefined : scope.description}
        fieldLabel="Guest’s name"
        submitLabel={guest ? 'Save name' : 'Add guest'}
        initialName={guest?.displayName}
        validateName={validateName}
        saveName={saveGuest}
        describeError={() => STORAGE_ERROR_MESSAGE}
        onClose={onClose}
      />
      <Sheet visible={visible && isLimitReached} title={scope.fullTitle} onClose={onClose}>
        <Notice kind="warning" message={scope.fullMessage} />
      </Sheet>
    </>
  );
}
