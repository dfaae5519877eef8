import { attempt, parseCode, Refusal } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '@/components';
import { explain } from '@/features/forms/explain';
import type { Outcome } from './useScanner';

/** Also takes a keyboard-style barcode reader, which types a code and then Enter. */
export function ManualEntry({
  onSubmit,
}: {
  onSubmit: (typed: string) => Promise<Outcome | null>;
}): ReactElement {
  const { t } = useTranslation('scanner');
  const [isOpen, setOpen] = useState(false);
  const [text, setText] = useState('');
  const [error, setError] = useState<unknown>(null);
  // A whole code that was refused stays in view, but a reader's next code must not be added to it.
  const [spent, setSpent] = useState('');

  if (!isOpen) {
    return (
      <Button
        compact
        variant="secondary"
        icon="keypad-outline"
        label={t('typeCode')}
        onPress={() => setOpen(true)}
      />
    );
  }
  const submit = async (): Promise<void> => {
    const outcome = await onSubmit(text);
    setError(outcome?.kind === 'refused' ? outcome.error : null);
    const isWhole = !(attempt(() => parseCode(text)) instanceof Refusal);
    setSpent(outcome?.kind === 'refused' && isWhole ? text : '');
    // A reader may already be typing the next code after this one.
    if (outcome?.kind !== 'refused')
      setText((now) => (now.startsWith(text) ? now.slice(text.length) : now));
  };
  return (
    <>
      <TextField
        autoFocus
        label={t('code')}
        value={text}
        error={error ? explain(error) : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(typed) => {
          setText(typed !== spent && typed.startsWith(spent) ? typed.slice(spent.length) : typed);
          setError(null);
        }}
        onBlur={() => {
          const code = attempt(() => parseCode(text));
          if (text !== '' && code instanceof Refusal) setError(code);
        }}
        onSubmitEditing={() => void submit()}
      />
      <Button compact label={t('useCode')} onPress={() => void submit()} />
    </>
  );
}
