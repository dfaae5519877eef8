import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import type { CodeFieldHandle } from './CodeField';
import type { Outcome } from './scanning';

export interface CodeFieldGuard {
  readonly ref: RefObject<CodeFieldHandle | null>;
  readonly onEdit: () => void;
  /** Wraps what ends the scanning. A code still in the field is taken instead, for the user to check. */
  readonly before: (action: () => void) => () => void;
  /** Belongs beside that action's button. */
  readonly notice: ReactElement | null;
}

export function useCodeField(): CodeFieldGuard {
  const { t } = useTranslation('scanner');
  const ref = useRef<CodeFieldHandle>(null);
  const [leftover, setLeftover] = useState<Outcome | null>(null);
  const message =
    leftover?.kind === 'accepted'
      ? t('leftoverTaken', { code: leftover.scan.code })
      : t('leftoverRefused');
  return {
    ref,
    onEdit: () => setLeftover(null),
    before: (action) => () => {
      setLeftover(null);
      const verdict = ref.current?.takeLeftover();
      if (verdict) void verdict.then(setLeftover);
      else action();
    },
    notice: leftover && <Notice small tone="warning" message={message} />,
  };
}
