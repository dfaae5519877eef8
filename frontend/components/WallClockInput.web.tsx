import type { ReactElement } from 'react';
import { fieldFrame } from './Field';
import type { PickerProps } from './pickers';

export function WallClockInput({
  label,
  error,
  value,
  maximum,
  onChange,
  withTime,
}: PickerProps & { withTime: boolean }): ReactElement {
  return (
    <input
      type={withTime ? 'datetime-local' : 'date'}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value}
      max={maximum}
      onChange={(event) => onChange(event.target.value)}
      // The browser's input cannot wrap, so its text grows only as far as it fits.
      style={{ colorScheme: 'light dark', fontSize: 'min(1.125rem, 5vw)' }}
      className={`${fieldFrame(error)} min-h-field w-full min-w-0 px-4 font-regular text-ink`}
    />
  );
}
