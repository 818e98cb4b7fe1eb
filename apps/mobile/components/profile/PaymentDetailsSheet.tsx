import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@pitsplit/shared';
import { useForm } from 'react-hook-form';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { describeRequestError } from '@/lib/api/errorMessages';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { paymentDetailsSchema } from '@/lib/profile/paymentDetailsSchema';
import { useUpdateProfile } from '@/lib/queries/profile';

interface PaymentDetailsSheetProps {
  visible: boolean;
  savedDetails: string;
  onClose: () => void;
}

export function PaymentDetailsSheet({ visible, savedDetails, onClose }: PaymentDetailsSheetProps) {
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(paymentDetailsSchema),
    values: { paymentDetails: savedDetails },
  });

  const submit = handleSubmit(async (input) => {
    try {
      await updateProfile.mutateAsync(input);
      playSuccessHaptic();
      onClose();
    } catch (error) {
      playErrorHaptic();
      setError('paymentDetails', { message: describeRequestError(error) });
    }
  }, playErrorHaptic);

  return (
    <FormSheet
      isDirty={formState.isDirty}
      visible={visible}
      title="How to pay me"
      onClose={onClose}
      onDismissed={() => reset({ paymentDetails: savedDetails })}
      footer={
        <Button label="Save" loading={formState.isSubmitting} onPress={() => void submit()} />
      }
    >
      <BodyText tone="muted">
        Friends, people in your groups and anyone who owes you can see and copy this. It goes in
        your reminders too.
      </BodyText>
      <FormTextField
        control={control}
        name="paymentDetails"
        label="Payment details"
        placeholder="An IBAN, a payment link, or “cash”"
        hint={`Up to ${LIMITS.paymentDetailsLength} characters. Leave it empty to show nothing.`}
        multiline
        autoFocus
        autoCorrect={false}
      />
    </FormSheet>
  );
}
