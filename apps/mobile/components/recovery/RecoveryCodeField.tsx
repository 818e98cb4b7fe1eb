import { RECOVERY_CODE_LENGTH } from '@pitsplit/shared';
import { FormTextField } from '@/components/ui/FormTextField';
import { normalizeRecoveryInput } from '@/lib/recovery/recoveryMessage';
import type { RecoveryForm } from './useRecoveryForm';

export function RecoveryCodeField({ form }: { form: RecoveryForm }) {
  return (
    <FormTextField
      control={form.control}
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
      onSubmitEditing={form.isSubmitting ? undefined : form.submit}
    />
  );
}
