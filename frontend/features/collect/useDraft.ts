import { useEffect, useState } from 'react';
import { useSite } from '@/shared/hooks';
import type { Collection } from './collection';
import { draftOf } from './flow';

/** Stores every change to the tube in hand. True if that failed. */
export function useDraft(collection: Collection): boolean {
  const site = useSite();
  const [hasFailed, setFailed] = useState(false);
  useEffect(
    () =>
      collection.state.subscribe((flow, before) => {
        const draft = draftOf(flow);
        if (!draft || JSON.stringify(draft) === JSON.stringify(draftOf(before))) return;
        site.keepDraft(draft).then(
          () => setFailed(false),
          () => setFailed(true),
        );
      }),
    [collection, site],
  );
  return hasFailed;
}
