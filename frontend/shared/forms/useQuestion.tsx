import { useState, type ComponentProps, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components';

type Words = Omit<ComponentProps<typeof ConfirmDialog>, 'visible' | 'onConfirm' | 'onCancel'>;

export interface Question {
  readonly ask: (words: Words) => Promise<boolean>;
  /** Render this; over a Sheet, inside that Sheet. */
  readonly dialog: ReactElement | null;
}

/** A question in the middle of an action, which waits for its answer. */
export function useQuestion(): Question {
  const [asked, setAsked] = useState<{ words: Words; resolve: (isYes: boolean) => void }>();
  const answer = (isYes: boolean): void => {
    setAsked(undefined);
    asked?.resolve(isYes);
  };
  return {
    ask: (words) => new Promise((resolve) => setAsked({ words, resolve })),
    dialog: asked ? (
      <ConfirmDialog
        visible
        {...asked.words}
        onConfirm={() => answer(true)}
        onCancel={() => answer(false)}
      />
    ) : null,
  };
}
