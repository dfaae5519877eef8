import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveText } from './announce';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** The label above any input, and its error or hint below. `noteId` lets the input point at them. */
export function Field({
  label,
  hint,
  error,
  className,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }): ReactElement {
  useLiveText(error);
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <View className="flex-row gap-1.5">
          <Icon name="alert-circle" color="error" size={20} />
          <Text id={noteId} role="alert" variant="small" color="error" className="flex-1">
            {error}
          </Text>
        </View>
      ) : hint ? (
        <Text id={noteId} variant="small" color="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function fieldFrame(error: string | undefined, focused = false): string {
  const border = error ? 'border-error' : focused ? 'border-accent' : 'border-outline';
  return clsx(
    'flex-row items-center rounded-control border bg-card web:outline-1 web:outline-accent web:focus-within:outline',
    border,
  );
}
