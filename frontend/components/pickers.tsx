// Pickers exchange wall-clock text and know no zone. Android's clock face and a browser's typing
// can pass `maximum`, so the caller's rules still check the value.
import type { ReactElement } from 'react';
import { Field, type FieldProps } from './Field';
import { WallClockInput } from './WallClockInput';

export interface PickerProps extends FieldProps {
  /** Empty when nothing is chosen. */
  value: string;
  maximum?: string;
  onChange: (value: string) => void;
}

/** Values read "2026-03-29T14:05". */
export function DateTimePicker(props: PickerProps): ReactElement {
  return (
    <Field {...props}>
      <WallClockInput {...props} withTime />
    </Field>
  );
}

/** Values read "2026-03-29". */
export function DayPicker(props: PickerProps): ReactElement {
  return (
    <Field {...props}>
      <WallClockInput {...props} withTime={false} />
    </Field>
  );
}
