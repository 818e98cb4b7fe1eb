import { useFormContext } from 'react-hook-form';

/** Replaces and revalidates the text of a field of the enclosing `FormProvider`. */
export function useSetFieldText(name: string) {
  const { setValue } = useFormContext();
  return (text: string) => setValue(name, text, { shouldDirty: true, shouldValidate: true });
}
