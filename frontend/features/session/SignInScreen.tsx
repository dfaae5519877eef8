import { yupResolver } from '@hookform/resolvers/yup';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';
import { useStore } from 'zustand';
import { Button, FormTextField, Notice, Screen, Text, Title } from '@/components';
import { apiUrl } from '@/data/device/api-url';
import type { FirstPassword } from '@/data/session/access';
import { useAccess } from '@/shared/hooks';
import { useAction } from '@/shared/forms/useAction';
import { PasswordField } from '@/shared/account/PasswordField';
import { usePasswordError } from '@/shared/account/usePasswordError';
import { UnsentNotices } from '@/shared/sync/UnsentNotices';
import { NewPasswordForm } from './NewPasswordForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('session');
  const access = useAccess();
  const ending = useStore(access.state, (state) =>
    state.phase === 'signedOut' ? state.ending : null,
  );
  const { control, handleSubmit, setFocus, resetField } = useForm({
    defaultValues: { email: '', password: '' },
    resolver: yupResolver(
      object({
        email: string().trim().required(t('emailRequired')),
        password: string().required(t('passwordRequired')),
      }),
    ),
  });
  const [first, setFirst] = useState<FirstPassword | null>(null);
  const signIn = useAction(
    handleSubmit(({ email, password }) =>
      // The next user of the phone could reveal it.
      access
        .signIn(email, password)
        .then(setFirst)
        .finally(() => resetField('password')),
    ),
  );
  const problem = usePasswordError(signIn.error);

  if (first) {
    const leave = (): void => {
      first.cancel();
      setFirst(null);
    };
    return (
      <Screen title={t('change.first')}>
        <Text>{t('change.firstWhy')}</Text>
        <NewPasswordForm asksPresent={false} onChange={first.change} />
        <Button variant="secondary" label={t('change.cancel')} onPress={leave} />
      </Screen>
    );
  }
  return (
    <Screen>
      <View className="items-center gap-2 pb-6 pt-12">
        <Title variant="display" className="text-center">
          {t('wordmark')}
        </Title>
        <Text bold className="text-center">
          {t('tagline')}
        </Text>
      </View>
      {!apiUrl && <Notice tone="error" message={t('noServer')} />}
      {ending && ending !== 'signedOut' && <Notice message={t(`ending.${ending}`)} />}
      <UnsentNotices />
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <Controller
        control={control}
        name="password"
        render={({ field, fieldState }) => (
          <PasswordField
            ref={field.ref}
            autoComplete="current-password"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message ?? problem}
            onSubmitEditing={() => signIn.run()}
          />
        )}
      />
      <Button
        className="mt-4"
        icon="log-in-outline"
        label={t('signIn')}
        busy={signIn.busy}
        onPress={signIn.run}
      />
      <Text variant="small" color="quiet" className="text-center">
        {t('forgotten')}
      </Text>
      <Text variant="small" color="quiet" className="mt-auto text-center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
