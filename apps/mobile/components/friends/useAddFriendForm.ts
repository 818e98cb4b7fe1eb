import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, parseInviteCode } from '@pitsplit/shared';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorCode } from '@/lib/api/apiError';
import { describeRequestError } from '@/lib/api/errorMessages';
import { useAddFriend } from '@/lib/queries/friendInvites';
import type { UserSummary } from '@/lib/api/generated';
import { createParsedField } from '@/lib/forms/createParsedField';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { normalizeInviteInput } from '@/lib/invite/inviteLink';

const addFriendSchema = z.object({ code: createParsedField(parseInviteCode) });

function describeRefusal(error: unknown): string {
  return getErrorCode(error) === 'limit_reached'
    ? `One of you already has ${LIMITS.friends} friends, the most allowed.`
    : describeRequestError(error);
}

export function useAddFriendForm(onAdded: (user: UserSummary) => void, initialCode = '') {
  const addFriend = useAddFriend();
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(addFriendSchema),
    defaultValues: { code: normalizeInviteInput(initialCode) },
  });

  const submit = handleSubmit(async ({ code }) => {
    try {
      const user = await addFriend.mutateAsync(code);
      playSuccessHaptic();
      onAdded(user);
    } catch (error) {
      playErrorHaptic();
      setError('code', { message: describeRefusal(error) }, { shouldFocus: true });
    }
  }, playErrorHaptic);

  return {
    control,
    submit: () => void submit(),
    clear: () => reset({ code: '' }),
    isSubmitting: formState.isSubmitting,
  };
}

export type AddFriendForm = ReturnType<typeof useAddFriendForm>;
