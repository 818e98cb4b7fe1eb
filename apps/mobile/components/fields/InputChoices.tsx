import type { ParseResult } from '@pitsplit/shared';
import { Notice } from '@/components/ui/Notice';

interface InputChoicesProps {
  result: ParseResult<unknown>;
  /** Receives the field's new text. */
  onChoose: (text: string) => void;
}

/** The readings of an unclear input, one tap each. Renders nothing for any other result. */
export function InputChoices({ result, onChoose }: InputChoicesProps) {
  if (result.ok || !result.choices?.length) return null;
  const actions = result.choices.map(({ label, text }) => ({
    label,
    onPress: () => onChoose(text),
  }));
  return (
    <Notice kind="warning" icon="help-circle-outline" message="Did you mean…" actions={actions} />
  );
}
