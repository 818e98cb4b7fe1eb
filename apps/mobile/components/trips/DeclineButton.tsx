import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import { useAccount } from '@/lib/session/AccountContext';
import { showWriteOutcome } from './showWriteOutcome';

interface DeclineButtonProps {
  noun: 'lap' | 'cost';
  /** The id of the trip or the expense. */
  entityId: string;
  isDeclined: boolean;
  creatorName: string;
  /** How the balances would move if the user confirmed. */
  effect: ReactNode;
  /** Queues the decline, or its undo. */
  onChange: (isDeclined: boolean) => Promise<void>;
}

function getDeclineWording({ noun, creatorName }: DeclineButtonProps) {
  return {
    label: 'I wasn’t on this',
    icon: 'account-remove-outline',
    title: `Not on this ${noun}?`,
    message: `Your share, and anything you paid, pass to ${creatorName}, who logged it and will be told. You can take this back.`,
    confirmLabel: `Decline ${noun}`,
    outcome: `Declined. This ${noun} no longer counts for you`,
  } as const;
}

function getUndoWording({ noun, creatorName }: DeclineButtonProps) {
  return {
    label: 'I was on this after all',
    icon: 'undo-variant',
    title: `Count this ${noun} again?`,
    message: `Your share, and anything you paid, are yours again. ${creatorName} will be told.`,
    confirmLabel: 'Count me in',
    outcome: `This ${noun} counts for you again`,
  } as const;
}

/** Lets a participant decline a trip or an expense, or take that back, after seeing the effect. */
export function DeclineButton(props: DeclineButtonProps) {
  const { entityId, isDeclined, effect, onChange } = props;
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  // The dialog keeps its wording while it closes, although `isDeclined` has changed by then.
  const [isDeclining, setIsDeclining] = useState(!isDeclined);
  const getWording = (isForDecline: boolean) =>
    isForDecline ? getDeclineWording(props) : getUndoWording(props);
  const { title, message, confirmLabel, outcome } = getWording(isDeclining);
  const { label, icon } = getWording(!isDeclined);

  const change = useMutation({
    mutationFn: () => onChange(isDeclining),
    onSuccess: () => {
      setIsConfirming(false);
      void showWriteOutcome(account, entityId, {
        applied: `${outcome}.`,
        pending: `${outcome} on this phone. The others see that once it has synced.`,
        blocked: 'On hold until an earlier change is fixed.',
      });
    },
  });

  function openDialog() {
    change.reset();
    setIsDeclining(!isDeclined);
    setIsConfirming(true);
  }

  return (
    <>
      <Button variant="text" icon={icon} label={label} onPress={openDialog} />
      <ConfirmDialog
        visible={isConfirming}
        title={title}
        message={message}
        confirmLabel={confirmLabel}
        loading={change.isPending}
        error={change.isError ? STORAGE_ERROR_MESSAGE : undefined}
        onConfirm={() => change.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        {isDeclining !== isDeclined && effect}
      </ConfirmDialog>
    </>
  );
}
