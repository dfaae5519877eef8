import type { ReactElement } from 'react';
import type { Draft } from '@/data/drafts';
import { KeptNotice } from '@/shared/drafts/KeptNotice';
import { useKeptDrafts } from '@/shared/drafts/useKeptDrafts';
import { useCollection } from './collection';
import type { TubeForm } from './flow';

/** The unsaved tubes other than the one in hand. Only their own subject's card finishes them. */
export function KeptTubes(): ReactElement {
  const { collection, flow } = useCollection();
  const kept = useKeptDrafts(flow.draftId).filter(
    ({ id, job }) => job === 'collect' && id !== flow.draftId,
  );
  return (
    <>
      {kept.map((draft) => (
        <KeptNotice
          key={draft.id}
          draft={draft}
          replaces={(draft.form as TubeForm).replaces?.tubeQr}
          onFinish={
            draft.recordId === flow.subject?.id && !flow.otherCard
              ? () => collection.act({ type: 'resumed', draft: draft as Draft<TubeForm> })
              : undefined
          }
        />
      ))}
    </>
  );
}
