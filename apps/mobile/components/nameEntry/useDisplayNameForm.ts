import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { displayNameSchema } from '@/lib/forms/displayNameSchema';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';

export interface DisplayNameFormOptions {
  initialName?: string;
  /** The field's error for a well-formed name that cannot be used. */
  validateName?: (displayName: string) => string | undefined;
  saveName: (displayName: string) => Promise<unknown>;
  /** Words a rejection of `saveName` as the field's error. */
  describeError: (error: unknown) => string;
}

export function useDisplayNameForm({
  initialName = '',
  validateName,
  saveName,
  describeError,
}: DisplayNameFormOptions) {
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(displayNameSchema),
    values: { displayName: initialName },
  });

  function showError(message: string) {
    playErrorHaptic();
    setError('displayName', { message });
  }

  const submit = handleSubmit(async ({ displayName }) => {
    const problem = validateName?.(displayName);
    if (problem) return showError(problem);
    try {
      await saveName(displayName);
      playSuccessHaptic();
    } catch (error) {
      showError(describeError(error));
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
