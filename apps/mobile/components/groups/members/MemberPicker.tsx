import { LIMITS } from '@pitsplit/shared';
import { useState } from 'react';
import { DisplayNameSheet } from '@/components/nameEntry/DisplayNameSheet';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import type { GroupMember } from '@/lib/api/generated';
import {
  isGuestNameTaken,
  listMemberCandidates,
  type MemberCandidate,
} from '@/lib/groups/memberSelection';
import { useLedger } from '@/lib/queries/ledger';
import { useAccount } from '@/lib/session/AccountContext';
import { useUserLabeler } from '@/lib/users/useUserLabeler';
import { ActionRow } from '../ActionRow';

interface MemberPickerProps {
  /** The active members. Empty for a new group, in which the user will be the only one. */
  members: readonly GroupMember[];
  value: readonly MemberCandidate[];
  onChange: (selection: MemberCandidate[]) => void;
}

/** Selects friends and guests to add to a group, and names new guests. */
export function MemberPicker({ members, value: selection, onChange }: MemberPickerProps) {
  const { createUuid } = useAccount();
  const { ledger } = useLedger();
  const getUserLabel = useUserLabeler();
  const [newGuests, setNewGuests] = useState<MemberCandidate[]>([]);
  const [isNamingGuest, setIsNamingGuest] = useState(false);
  const candidates = [
    ...listMemberCandidates(ledger?.entries ?? [], members),
    ...newGuests.filter(({ displayName }) => !isGuestNameTaken(displayName, members, [])),
  ];
  const isFull = Math.max(members.length, 1) + selection.length >= LIMITS.groupMembers;

  function renderCandidate(candidate: MemberCandidate) {
    const { id, displayName, type } = candidate;
    const isGuest = type !== 'friend';
    const isSelected = selection.some((item) => item.id === id);
    const isNameTaken = isGuest && !isSelected && isGuestNameTaken(displayName, members, selection);
    const guestSubtitle = isNameTaken ? 'The group has a guest with this name' : 'Guest';
    return (
      <CheckboxRow
        key={id}
        label={type === 'newGuest' ? displayName : getUserLabel(candidate)}
        subtitle={isGuest ? guestSubtitle : undefined}
        leading={<UserAvatar userId={id} kind={isGuest ? 'guest' : 'account'} size={24} />}
        value={isSelected}
        disabled={isNameTaken || (isFull && !isSelected)}
        onValueChange={(isChecked) =>
          onChange(
            isChecked ? [...selection, candidate] : selection.filter((item) => item.id !== id),
          )
        }
      />
    );
  }

  function validateGuestName(displayName: string) {
    if (!isGuestNameTaken(displayName, members, candidates)) return undefined;
    return `There’s already a guest called ${displayName}. For someone else, add an initial.`;
  }

  async function addGuest(displayName: string) {
    const guest: MemberCandidate = { id: createUuid(), displayName, type: 'newGuest' };
    setNewGuests([...newGuests, guest]);
    onChange([...selection, guest]);
  }

  return (
    <>
      <ListGroup>
        {candidates.map(renderCandidate)}
        <ActionRow
          icon="account-plus-outline"
          label="Add a guest"
          subtitle="Someone without the app"
          restriction={isFull ? `A group holds up to ${LIMITS.groupMembers} people.` : null}
          onPress={() => setIsNamingGuest(true)}
        />
      </ListGroup>
      <DisplayNameSheet
        visible={isNamingGuest}
        title="Add a guest"
        message="A guest rides, drives and pays like anyone else, and can take over their place later."
        fieldLabel="Guest’s name"
        submitLabel="Add guest"
        validateName={validateGuestName}
        saveName={addGuest}
        describeError={() => STORAGE_ERROR_MESSAGE}
        onClose={() => setIsNamingGuest(false)}
      />
    </>
  );
}
