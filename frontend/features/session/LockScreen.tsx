import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { Button, Screen, Text } from '@/components';
import { useAccess, useSignedIn } from '@/shared/hooks';
import { useAction } from '@/shared/forms/useAction';
import { PasswordField } from '@/shared/account/PasswordField';
import { SignOutButton } from '@/shared/account/SignOutButton';
import { usePasswordError } from '@/shared/account/usePasswordError';

export function LockScreen(): ReactElement {
  const { t } = useTranslation('session');
  const access = useAccess();
  const { user } = useSignedIn();
  const [password, setPassword] = useState('');
  const unlock = useAction(async () => {
    // An empty field is a slip, and must not count toward the lockout.
    if (password === '') return;
    setPassword('');
    await access.unlock(password);
  });
  useEffect(() => {
    // A field behind the lock would go on taking keys, and Android's Back would close its screen.
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, []);
  return (
    <Screen title={t('locked')}>
      <Text>{t('lockedWhy', { name: user.displayName })}</Text>
      <PasswordField
        value={password}
        onChangeText={setPassword}
        error={usePasswordError(unlock.error)}
        onSubmitEditing={() => unlock.run()}
      />
      <Button
        icon="lock-open-outline"
        label={t('unlock')}
        disabled={password === ''}
        busy={unlock.busy}
        onPress={unlock.run}
      />
      <SignOutButton />
    </Screen>
  );
}
