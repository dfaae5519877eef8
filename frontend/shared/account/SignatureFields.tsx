import { Refusal } from '@csc/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button, TextField, type IconName } from '@/components';
import type { LocalCommand } from '@/data/site';
import { useAction } from '@/shared/forms/useAction';
import { useAccess, useSite } from '@/shared/hooks';
import { PasswordField } from './PasswordField';
import { usePasswordError } from './usePasswordError';

const SIGNED = {
  'sample.invalidate': 'invalidate',
  'sample.hold': 'hold',
  'sample.lift_hold': 'lift_hold',
  'sample.dispose': 'dispose',
} as const;

interface Props {
  label: string;
  icon: IconName;
  /** All that is signed is on screen above these fields. */
  command: Extract<LocalCommand, { name: keyof typeof SIGNED }>;
  onBusy: (isBusy: boolean) => void;
  onSigned: () => void;
}

/** The password lives only here, and only until it is checked. */
export function SignatureFields({ label, icon, command, onBusy, onSigned }: Props): ReactElement {
  const { t } = useTranslation('account');
  const access = useAccess();
  const { actor } = useSite();
  const passwordField = useRef<TextInput>(null);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [isMissing, setMissing] = useState(false);
  const sign = useAction(async () => {
    setMissing(password === '');
    if (password === '') return;
    setPassword('');
    onBusy(true);
    await access.sign(command, password, email).finally(() => onBusy(false));
    onSigned();
  });
  const error = usePasswordError(sign.error);
  const isAboutEmail = sign.error instanceof Refusal && sign.error.field === 'email';
  return (
    <>
      {(access.isFirstSigning || email !== '') && (
        <TextField
          label={t('email')}
          value={email}
          error={isAboutEmail ? error : undefined}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="next"
          onChangeText={setEmail}
          onSubmitEditing={() => passwordField.current?.focus()}
        />
      )}
      <PasswordField
        ref={passwordField}
        value={password}
        hint={t('signing', {
          name: actor.displayName,
          meaning: t(`meaning.${SIGNED[command.name]}`),
        })}
        error={isMissing ? t('passwordToSign') : isAboutEmail ? undefined : error}
        onChangeText={(typed) => {
          setPassword(typed);
          setMissing(false);
        }}
        onSubmitEditing={() => sign.run()}
      />
      <Button variant="destructive" icon={icon} label={label} busy={sign.busy} onPress={sign.run} />
    </>
  );
}
