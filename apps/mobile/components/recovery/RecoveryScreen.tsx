import { zodResolver } from '@hookform/resolvers/zod';
import { parseRecoveryCode, RECOVERY_CODE_LENGTH } from '@pitsplit/shared';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { useScrollToEndOnKeyboard } from '@/components/nameEntry/useScrollToEndOnKeyboard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { describeRequestError } from '@/lib/api/errorMessages';
import { createParsedField } from '@/lib/forms/createParsedField';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { normalizeRecoveryInput } from '@/lib/recovery/recoveryMessage';
import { useSession } from '@/lib/session/SessionProvider';

const recoverySchema = z.object({ code: createParsedField(parseRecoveryCode) });

export function RecoveryScreen() {
  const { recoverAccount } = useSession();
  const scrollRef = useScrollToEndOnKeyboard();
  const { control, handleSubmit, setError, formState } = useForm({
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
      setError('code', { message: describeRequestError(error) });
    }
  }, playErrorHaptic);

  return (
    <Screen
      title="Continue"
      scrollRef={scrollRef}
      footer={
        <Button
          label="Restore account"
          loading={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <EmptyState
        compact
        title="Load your game"
        message="Your friends, laps and balances come back on this phone."
        vehicle={<VehicleSprite size={72} />}
      />
      <FormTextField
        control={control}
        name="code"
        label="Recovery code"
        hint={`The ${RECOVERY_CODE_LENGTH} characters you saved from Profile. Dashes are optional.`}
        placeholder="XXXX-XXXX-XXXX-…"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="go"
        transformText={normalizeRecoveryInput}
        onSubmitEditing={formState.isSubmitting ? undefined : () => void submit()}
      />
    </Screen>
  );
}
