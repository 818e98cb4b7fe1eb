import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { displayNameSchema } from '@/lib/forms/displayNameSchema';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';

export interface DisplayNameFormOptions {
  initialName?: string;
  saveName: (displayName: string) => Promise<unknown>;
  /** Words a rejection of `saveName` as the field's error. */
  describeError: (error: unknown) => string;
}

export function useDisplayNameForm({
  initialName = '',
  saveName,
  describeError,
}: DisplayNameFormOptions) {
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(displayNameSchema),
    values: { displayName: initialName },
  });

  const submit = handleSubmit(async ({ displayName }) => {
    try {
      await saveName(displayName);
      playSuccessHaptic();
    } catch (error) {
      playErrorHaptic();
      setError('displayName', { message: describeError(error) });
    }
  }, playErrorHaptic);

  const { isDirty, isSubmitting } = formState;
  return {
    control,
    isDirty,
    isSubmitting,
    submit: () => {
      if (!isSubmitting) void submit();
    },
    restoreInitialName: () => reset({ displayName: initialName }),
  };
}
