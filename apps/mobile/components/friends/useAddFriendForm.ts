import { zodResolver } from '@hookform/resolvers/zod';
import { parseInviteCode } from '@pitsplit/shared';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAddFriend } from '@/lib/queries/invites';
import type { UserSummary } from '@/lib/api/generated';
import { createParsedField } from '@/lib/forms/createParsedField';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { describeInviteError } from '@/lib/invite/describeInviteError';

const addFriendSchema = z.object({ code: createParsedField(parseInviteCode) });

export function useAddFriendForm(onAdded: (user: UserSummary) => void) {
  const addFriend = useAddFriend();
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(addFriendSchema),
    defaultValues: { code: '' },
  });

  const submit = handleSubmit(async ({ code }) => {
    try {
      const user = await addFriend.mutateAsync(code);
      playSuccessHaptic();
      onAdded(user);
    } catch (error) {
      playErrorHaptic();
      setError('code', { message: describeInviteError(error, code) }, { shouldFocus: true });
    }
  }, playErrorHaptic);

  return {
    control,
    submit: () => void submit(),
    clear: () => reset({ code: '' }),
    isSubmitting: formState.isSubmitting,
  };
}
