import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import type { CodeBoxHandle } from './CodeBox';
import type { Outcome } from './scanning';

export interface CodeBoxGuard {
  readonly ref: RefObject<CodeBoxHandle | null>;
  readonly onEdit: () => void;
  /** Wraps what ends the scanning. A code still in the box is taken instead, for the user to check. */
  readonly before: (action: () => void) => () => void;
  /** Belongs beside that action's button. */
  readonly notice: ReactElement | null;
}

export function useCodeBox(): CodeBoxGuard {
  const { t } = useTranslation('scanner');
  const ref = useRef<CodeBoxHandle>(null);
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
