import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '@/components';
import type { Outcome } from './scanning';

const SHORTEST_CODE = 6;

export interface CodeBoxHandle {
  /** Judges what is in the box. Null if it is empty and nothing from it is still being judged. */
  takeLeftover(): Promise<Outcome | null> | null;
}

interface Props {
  prompt: string;
  onSubmit: (typed: string) => Promise<Outcome | null>;
  ref?: Ref<CodeBoxHandle>;
}

/** Also takes a keyboard-style barcode reader, which types a code and then Enter. */
export function CodeBox({ prompt, onSubmit, ref }: Props): ReactElement {
  const { t } = useTranslation('scanner');
  const [text, setText] = useState('');
  // A reader types faster than the screen draws, so the box's state is read from here.
  const box = useRef({ text: '', refused: '', judging: null as Promise<Outcome | null> | null });
  const show = (typed: string): void => setText((box.current.text = typed));

  function submit(): Promise<Outcome | null> | null {
    const { text: whole, refused, judging } = box.current;
    // A refused code stays to be corrected, and a reader adds its next code to that.
    const added = whole.startsWith(refused) ? whole.slice(refused.length) : '';
    const typed = added.trim().length >= SHORTEST_CODE ? added : whole;
    if (typed.trim() === '') return judging;
    show('');
    box.current.refused = '';
    const verdict = onSubmit(typed).then((outcome) => {
      if (box.current.judging !== verdict) return outcome;
      box.current.judging = null;
      if (outcome?.kind === 'refused' && box.current.text === '')
        show((box.current.refused = typed));
      return outcome;
    });
    return (box.current.judging = verdict);
  }
  useImperativeHandle(ref, () => ({ takeLeftover: submit }));

  return (
    <TextField
      autoFocus
      label={prompt}
      aria-label={t('code')}
      placeholder={t('code')}
      value={text}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="done"
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={(typed) => {
        if (!typed.startsWith(box.current.refused)) box.current.refused = '';
        show(typed);
      }}
      onSubmitEditing={() => void submit()}
      right={
        <IconButton
          icon="arrow-forward"
          color="inverse"
          label={t('useCode')}
          onPress={() => void submit()}
          className="w-14 self-stretch rounded-r-box bg-primary"
        />
      }
    />
  );
}
