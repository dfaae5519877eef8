import { SHORTEST_CODE } from '@csc/domain';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '@/components';
import { useSite } from '@/shared/hooks';
import type { SiteData } from '@/data/site';
import { explain } from '@/shared/forms/explain';
import type { Outcome } from './scanning';

/** No hand types a whole code at this pace. */
const READER_KEY_MS = 35;

/** Once a reader has been used, every scanner opens ready for it, or its next code would go unseen. */
export const sitesWithReader = new WeakSet<SiteData>();

export interface CodeFieldHandle {
  /** Judges what is in the field. Null if it is empty and nothing from it is still being judged. */
  takeLeftover(): Promise<Outcome | null> | null;
}

interface Props {
  prompt: string;
  onSubmit: (typed: string) => Promise<Outcome | null>;
  onClose: () => void;
  onEdit?: () => void;
  ref?: Ref<CodeFieldHandle>;
}

/** Also takes a keyboard-style barcode reader, which types a code and then Enter. */
export function CodeField({ prompt, onSubmit, onClose, onEdit, ref }: Props): ReactElement {
  const { t } = useTranslation('scanner');
  const site = useSite();
  const [text, setText] = useState('');
  const [missed, setMissed] = useState<string>();
  // A reader types faster than the screen draws, so the field's state is read from here.
  const field = useRef({
    text: '',
    refused: '',
    keyTimes: [] as number[],
    judging: null as Promise<Outcome | null> | null,
  });
  const show = (typed: string): void => setText((field.current.text = typed));

  function submit(): Promise<Outcome | null> | null {
    const { text: whole, refused, keyTimes, judging } = field.current;
    // A refused code stays to be corrected, and a reader adds its next code to that.
    const added = whole.startsWith(refused) ? whole.slice(refused.length) : '';
    const typed = Math.min(refused.length, added.trim().length) >= SHORTEST_CODE ? added : whole;
    if (typed.trim() === '') return judging;
    const burstMs = (keyTimes.at(-1) ?? NaN) - (keyTimes.at(-SHORTEST_CODE) ?? NaN);
    if (burstMs < SHORTEST_CODE * READER_KEY_MS) sitesWithReader.add(site);
    show('');
    Object.assign(field.current, { refused: '', keyTimes: [] });
    const verdict = onSubmit(typed).then((outcome) => {
      const isLatest = field.current.judging === verdict;
      if (isLatest) field.current.judging = null;
      if (outcome?.kind !== 'refused') return outcome;
      if (isLatest && field.current.text === '') show((field.current.refused = typed));
      // The next code's verdict is about to replace this one's.
      else setMissed(t('missed', { code: typed, why: explain(outcome.error) }));
      return outcome;
    });
    return (field.current.judging = verdict);
  }
  useImperativeHandle(ref, () => ({ takeLeftover: submit }));

  function close(): void {
    sitesWithReader.delete(site);
    onEdit?.();
    onClose();
  }

  return (
    <TextField
      autoFocus
      showSoftInputOnFocus={!sitesWithReader.has(site)}
      label={prompt}
      aria-label={t('code')}
      placeholder={t('code')}
      value={text}
      error={missed}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="done"
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={(typed) => {
        if (!typed.startsWith(field.current.refused)) field.current.refused = '';
        field.current.keyTimes.push(performance.now());
        show(typed);
        onEdit?.();
      }}
      onSubmitEditing={() => void submit()}
      right={
        <>
          <IconButton icon="close" color="quiet" label={t('stopTyping')} onPress={close} />
          <IconButton
            icon="arrow-forward"
            color="inverse"
            label={t('useCode')}
            onPress={() => void submit()}
            className="w-14 self-stretch rounded-r-control bg-primary"
          />
        </>
      }
    />
  );
}
