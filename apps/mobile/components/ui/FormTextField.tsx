import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  /** The path of a string field. */
  name: FieldPath<Values>;
  /** Rewrites typed text before it is stored, for example to upper case. */
  transformText?: (text: string) => string;
}

/** A `TextField` bound to react-hook-form, which focuses it when its validation fails. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  transformText,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message ?? error}
      onChangeText={(typedText) => {
        const text = transformText ? transformText(typedText) : typedText;
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
