import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField whose value and error belong to a react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message ?? props.error}
      onChangeText={(text) => {
        field.onChange(text);
        props.onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        props.onBlur?.(event);
      }}
    />
  );
}
