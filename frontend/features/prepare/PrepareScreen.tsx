import { asParent, Refusal, type Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Notice, SubScreen } from '@/components';
import { keptDrafts, type Draft, type KeptDraft } from '@/data/drafts';
import { useSession, useSite } from '@/data/hooks';
import { checkSettled } from '@/data/outbox/save';
import { RefusedWorkNotice } from '@/features/attention/RefusedWorkNotice';
import { KeptNotice } from '@/features/drafts/KeptNotice';
import { useKeptDrafts } from '@/features/drafts/useKeptDrafts';
import { explain, explainRefusal } from '@/features/forms/explain';
import { useAction } from '@/features/forms/useAction';
import { Scanner } from '@/features/scanner/Scanner';
import type { Scan } from '@/features/scanner/scanning';
import { PreparationForm } from './PreparationForm';
import { Prepared } from './Prepared';
import { PrepareSteps } from './PrepareSteps';
import type { Preparation, Started } from './usePreparation';

interface ParentProps {
  /** The tubes just handled, which may still lie under the camera. */
  handled: readonly string[];
  savedIds: readonly string[];
  onStart: (started: Started) => void;
}

function ParentStep({ handled, savedIds, onStart }: ParentProps): ReactElement {
  const { t } = useTranslation('prepare');
  const { newId } = useSession();
  const site = useSite();
  const judge = asParent(site.actor);
  const kept = useKeptDrafts().filter(({ job }) => job === 'prepare') as KeptDraft<Preparation>[];

  async function start(parent: Sample, parentScan: Scan): Promise<void> {
    await site.read((sql) => checkSettled(sql, [parent]));
    const drafts = await site.read(keptDrafts<Preparation>);
    const fresh = { id: newId(), form: { typeId: '', parentScan, children: [] } };
    onStart({ parent, ...(drafts.find(({ recordId }) => recordId === parent.id) ?? fresh) });
  }
  const finish = useAction(async ({ form: { parentScan } }: Draft<Preparation>) => {
    const parent = await site.scan(parentScan.code, judge);
    if (parent instanceof Refusal) throw parent;
    await start(parent, parentScan);
  });

  const scanning = (
    <>
      <PrepareSteps current="parent" />
      <Scanner
        prompt={t('scanParent')}
        judge={judge}
        carried={handled}
        tapOnly={handled}
        offer={t('stillInView')}
        onAccept={start}
      />
    </>
  );
  return (
    <SubScreen title={t('title')} pinned={scanning}>
      <RefusedWorkNotice recordIds={savedIds} />
      {finish.error ? <ErrorState message={explain(finish.error)} /> : null}
      {kept.map((draft) => (
        <KeptNotice key={draft.id} draft={draft} onFinish={() => finish.run(draft)} />
      ))}
    </SubScreen>
  );
}

export function PrepareScreen(): ReactElement {
  const { t } = useTranslation('prepare');
  const { actor } = useSite();
  const [started, setStarted] = useState<Started | null>(null);
  const [childIds, setChildIds] = useState<string[] | null>(null);
  const [handled, setHandled] = useState<string[]>([]);
  const [savedIds, setSavedIds] = useState<string[]>([]);

  if (actor.role !== 'lab_tech') {
    return (
      <SubScreen title={t('title')}>
        <Notice message={explainRefusal({ code: 'technicians_only' })} />
      </SubScreen>
    );
  }
  if (!started) {
    const begin = (next: Started): void => {
      setHandled([next.parent.tubeQr]);
      setChildIds(null);
      setStarted(next);
    };
    return <ParentStep handled={handled} savedIds={savedIds} onStart={begin} />;
  }
  const { parent } = started;
  if (childIds)
    return <Prepared parent={parent} childIds={childIds} onAnother={() => setStarted(null)} />;
  return (
    <PreparationForm
      started={started}
      onRescan={() => setStarted(null)}
      onSaved={(children) => {
        setHandled([...handled, ...children.map(({ tubeQr }) => tubeQr)]);
        setSavedIds([...savedIds, parent.id]);
        setChildIds(children.map(({ sampleId }) => sampleId));
      }}
    />
  );
}
