import type { ParseResult } from '@pitsplit/shared';
import { useSetFieldText } from '@/lib/forms/useSetFieldText';
import { InputChoices } from './InputChoices';

/** `InputChoices` for the field `name` of the enclosing `FormProvider`. */
export function FormInputChoices({ name, result }: { name: string; result: ParseResult<unknown> }) {
  return <InputChoices result={result} onChoose={useSetFieldText(name)} />;
}
