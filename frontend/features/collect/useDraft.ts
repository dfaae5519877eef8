import { useEffect, useState } from 'react';
import { useSite } from '@/data/hooks';
import { DRAFT, type Collection } from './collection';
import { draftOf, type Draft } from './flow';

export type DraftState = 'loading' | 'kept' | 'failed';

/** Brings back this user's unfinished tube, and from then on stores every change to it. */
export function useDraft(collection: Collection): DraftState {
  const site = useSite();
  const [state, setState] = useState<DraftState>('loading');

  useEffect(() => {
    const report = (work: Promise<unknown>): void =>
      void work.then(
        () => setState('kept'),
        () => setState('failed'),
      );
    report(
      site
        .readDraft<Draft>(DRAFT)
        .then((draft) => draft && collection.note({ type: 'draftFound', draft })),
    );
    return collection.state.subscribe((flow, before) => {
      const draft = draftOf(flow);
      if (JSON.stringify(draft) !== JSON.stringify(draftOf(before)))
        report(site.writeDraft(DRAFT, draft));
    });
  }, [collection, site]);

  return state;
}
