import { zodResolver } from '@hookform/resolvers/zod';
import { parseRecoveryCode } from '@pitsplit/shared';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { showToast } from '@/components/ui/toast';
import { describeRequestError } from '@/lib/api/errorMessages';
import { createParsedField } from '@/lib/forms/createParsedField';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { CredentialStorageError } from '@/lib/session/credentialStorage';
import { useSession } from '@/lib/session/SessionProvider';

const recoverySchema = z.object({ code: createParsedField(parseRecoveryCode) });

function describeRecoveryError(error: unknown): string {
  return error instanceof CredentialStorageError
    ? 'The code is right, but this phone couldn’t store your sign-in. Free up some storage or restart the phone, then try again.'
    : describeRequestError(error);
}

/** A successful submit switches accounts, which unmounts the form. */
export function useRecoveryForm() {
  const { recoverAccount } = useSession();
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(recoverySchema),
    defaultValues: { code: '' },
  });

  const submit = handleSubmit(async ({ code }) => {
    try {
      await recoverAccount(code);
      playSuccessHaptic();
      showToast({ message: 'Welcome back. Your account is restored.' });
    } catch (error) {
      playErrorHaptic();
      setError('code', { message: describeRecoveryError(error) });
    }
  }, playErrorHaptic);

  const { isSubmitting } = formState;
  return { control, isSubmitting, submit: () => void submit(), clear: () => reset() };
}

export type RecoveryForm = ReturnType<typeof useRecoveryForm>;
