import { Refusal } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, ref, string } from 'yup';
import { Button, Notice } from '@/components';
import { PasswordField } from '@/shared/account/PasswordField';
import { usePasswordError } from '@/shared/account/usePasswordError';
import { useAction } from '@/shared/forms/useAction';

const FIELDS = ['present', 'fresh', 'repeated'] as const;
type FieldName = (typeof FIELDS)[number];

interface Props {
  /** False straight after it was typed to sign in. */
  asksPresent: boolean;
  onChange: (newPassword: string, password: string) => Promise<void>;
}

function fieldOf(error: unknown): FieldName | null {
  if (!(error instanceof Refusal)) return null;
  if (error.code.startsWith('password_')) return 'fresh';
  return error.code === 'wrong_password' ? 'present' : null;
}

/** The server alone knows what makes a password too weak. */
export function NewPasswordForm({ asksPresent, onChange }: Props): ReactElement {
  const { t } = useTranslation('session');
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { present: '', fresh: '', repeated: '' },
    resolver: yupResolver(
      object({
        present: asksPresent ? string().required(t('passwordRequired')) : string().defined(),
        fresh: string().required(t('change.freshRequired')),
        repeated: string()
          .defined()
          .oneOf([ref('fresh')], t('change.differs')),
      }),
    ),
  });
  const change = useAction(handleSubmit(({ fresh, present }) => onChange(fresh, present)));
  const problem = usePasswordError(change.error);
  const names = FIELDS.slice(asksPresent ? 0 : 1);
  const blamed = names.find((name) => name === fieldOf(change.error));
  return (
    <>
      {names.map((name, index) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <PasswordField
              ref={field.ref}
              label={t(`change.${name}`)}
              hint={name === 'fresh' ? t('change.hint') : undefined}
              autoComplete={name === 'present' ? 'current-password' : 'new-password'}
              returnKeyType={name === 'repeated' ? 'go' : 'next'}
              value={field.value}
              error={fieldState.error?.message ?? (name === blamed ? problem : undefined)}
              onChangeText={field.onChange}
              onSubmitEditing={() => {
                const next = names[index + 1];
                if (next) setFocus(next);
                else change.run();
              }}
            />
          )}
        />
      ))}
      {problem && !blamed && <Notice tone="error" message={problem} />}
      <Button icon="key-outline" label={t('change.save')} busy={change.busy} onPress={change.run} />
    </>
  );
}
