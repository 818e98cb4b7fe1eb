import { LIMITS } from '@pitsplit/shared';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useDisplayNameForm, type DisplayNameFormOptions } from './useDisplayNameForm';

interface DisplayNameSheetProps extends DisplayNameFormOptions {
  visible: boolean;
  title: string;
  message?: string;
  fieldLabel: string;
  submitLabel: string;
  /** Also called once the name is saved. */
  onClose: () => void;
}

export function DisplayNameSheet(props: DisplayNameSheetProps) {
  const { visible, title, message, fieldLabel, submitLabel, onClose } = props;
  const form = useDisplayNameForm({
    initialName: props.initialName,
    validateName: props.validateName,
    describeError: props.describeError,
    saveName: (displayName) => props.saveName(displayName).then(onClose),
  });

  return (
    <FormSheet
      isDirty={form.isDirty}
      visible={visible}
      title={title}
      onClose={onClose}
      onDismissed={form.restoreInitialName}
      footer={<Button label={submitLabel} loading={form.isSubmitting} onPress={form.submit} />}
    >
      {message ? <BodyText tone="muted">{message}</BodyText> : null}
      <FormTextField
        control={form.control}
        name="displayName"
        label={fieldLabel}
        hint={`Up to ${LIMITS.displayNameLength} characters.`}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
