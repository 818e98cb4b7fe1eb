import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { playErrorHaptic } from '@/lib/haptics';
import { useTripForm, type TripForm } from '@/lib/tripForm/useTripForm';

export type SheetField = 'extraCosts' | 'receiptText' | 'note';

interface FieldSheetProps {
  form: TripForm;
  field: SheetField;
  title: string;
  renderField: (draft: TripForm) => ReactNode;
  onDismissed: () => void;
}

/**
 * Opens when mounted, and edits `field` in a copy of `form`. Half-typed text in the form itself
 * would send it back to the step that the field belongs to.
 */
export function FieldSheet({ form, field, title, renderField, onDismissed }: FieldSheetProps) {
  const draft = useTripForm(form.values, form.context);
  const [isVisible, setIsVisible] = useState(true);

  function saveField() {
    if (draft.stepProblems.some((problem) => problem.field.startsWith(field))) {
      playErrorHaptic();
      return draft.showErrors();
    }
    form.setValues({ [field]: draft.values[field], returnsToReview: true });
    setIsVisible(false);
  }

  return (
    <FormSheet
      visible={isVisible}
      title={title}
      isDirty={JSON.stringify(draft.values[field]) !== JSON.stringify(form.values[field])}
      onClose={() => setIsVisible(false)}
      onDismissed={onDismissed}
      footer={<Button label="Done" onPress={saveField} />}
    >
      {renderField(draft)}
    </FormSheet>
  );
}
