import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** In place of the field's usual one. */
  label?: string;
  hint?: string;
  className?: string;
}
