import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField, type TextFieldProps } from '@/components';

export function PasswordField(props: Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation('account');
  const [isShown, setShown] = useState(false);
  // Once it is emptied, the next password typed here is hidden again.
  const [hadText, setHadText] = useState(false);
  if (isShown && props.value === '' && hadText) setShown(false);
  if (hadText !== Boolean(props.value)) setHadText(!hadText);
  return (
    <TextField
      label={t('password')}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      // Phones are shared, so the system is not invited to unlock or sign for anyone.
      autoComplete="off"
      returnKeyType="go"
      right={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'hidePassword' : 'showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
