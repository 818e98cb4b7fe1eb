import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { describeRequestError, STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import { formatCount } from '@/lib/formatCount';
import { listActiveMembers } from '@/lib/groups/members';
import { createGroupGuest, type MemberCandidate } from '@/lib/groups/memberSelection';
import { findRequestRestriction } from '@/lib/groups/restrictions';
import { useRestrictionContext } from '@/lib/groups/useRestrictionContext';
import { playSuccessHaptic } from '@/lib/haptics';
import { useGroupRequests } from '@/lib/queries/groupRequests';
import { useAccount } from '@/lib/session/AccountContext';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { MemberPicker } from './MemberPicker';

interface AddMembersSheetProps {
  group: ProjectedGroup;
  onDismissed: () => void;
}

/** Opens when mounted. After a failure, those who were not added stay selected. */
export function AddMembersSheet({ group, onDismissed }: AddMembersSheetProps) {
  const account = useAccount();
  const restriction = findRequestRestriction(useRestrictionContext(group));
  const { addMember } = useGroupRequests(group.id);
  const [isOpen, setIsOpen] = useState(true);
  const [selection, setSelection] = useState<MemberCandidate[]>([]);

  /** Resolves with a message for each candidate who could not be added. */
  async function addSelection(): Promise<string[]> {
    const failures: { candidate: MemberCandidate; message: string }[] = [];
    for (const candidate of selection) {
      const isFriend = candidate.type === 'friend';
      try {
        await (isFriend ? addMember(candidate.id) : createGroupGuest(account, group.id, candidate));
      } catch (error) {
        const cause = isFriend ? describeRequestError(error) : STORAGE_ERROR_MESSAGE;
        failures.push({ candidate, message: `${candidate.displayName} wasn’t added. ${cause}` });
      }
    }
    setSelection(failures.map(({ candidate }) => candidate));
    return failures.map(({ message }) => message);
  }

  const {
    mutate,
    isPending,
    data: failureMessages = [],
  } = useMutation({
    mutationFn: addSelection,
    onSuccess: (messages) => {
      if (messages.length > 0) return;
      playSuccessHaptic();
      setIsOpen(false);
    },
  });

  return (
    <FormSheet
      visible={isOpen}
      isDirty={selection.length > 0}
      title="Add people"
      onClose={() => setIsOpen(false)}
      onDismissed={onDismissed}
      footer={
        <>
          {failureMessages[0] !== undefined && <Notice kind="error" message={failureMessages[0]} />}
          <Button
            label={
              selection.length > 0
                ? `Add ${formatCount(selection.length, 'person', 'people')}`
                : 'Tick who joins'
            }
            disabled={selection.length === 0}
            loading={isPending}
            onPress={() => mutate()}
          />
        </>
      }
    >
      {restriction && (
        <Notice
          icon="cloud-off-outline"
          message="Guests can be added now. Adding a friend needs a connection."
        />
      )}
      <MemberPicker members={listActiveMembers(group)} value={selection} onChange={setSelection} />
    </FormSheet>
  );
}
