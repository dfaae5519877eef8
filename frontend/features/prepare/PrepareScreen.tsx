import { asParent, Refusal, type Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Notice, SubScreen } from '@/components';
import { keptDrafts, type Draft, type KeptDraft } from '@/data/drafts';
import { useAccess, useSite } from '@/shared/hooks';
import { checkSettled } from '@/data/outbox/save';
import type { SiteData } from '@/data/site';
import { RefusedWorkNotice } from '@/shared/sync/RefusedWorkNotice';
import { KeptNotice } from '@/shared/drafts/KeptNotice';
import { useKeptDrafts } from '@/shared/drafts/useKeptDrafts';
import { explain, explainRefusal } from '@/shared/forms/explain';
import { useAction } from '@/shared/forms/useAction';
import { Scanner } from '@/shared/scanner/Scanner';
import type { Scan } from '@/shared/scanner/scanning';
import { isAmong } from '@/shared/scanner/sightings';
import { PreparationForm } from './PreparationForm';
import { Prepared } from './Prepared';
import { PrepareSteps } from './PrepareSteps';
import type { Carried, Preparation, Started } from './usePreparation';

interface ParentProps {
  /** The tubes just handled, which may still lie under the camera. */
  handled: readonly string[];
  savedIds: readonly string[];
  onStart: (started: Started) => void;
}

/** The preparation that was kept for this parent, or else a new one. */
async function startFrom(
  site: SiteData,
  parent: Sample,
  parentScan: Scan,
  id: string,
): Promise<Started> {
  await site.read((sql) => checkSettled(sql, [parent]));
  const drafts = await site.read(keptDrafts<Preparation>);
  const fresh = { id, form: { typeId: '', scannedAt: '', parentScan, children: [] } };
  return { parent, ...(drafts.find(({ recordId }) => recordId === parent.id) ?? fresh) };
}

function ParentStep({ handled, savedIds, onStart }: ParentProps): ReactElement {
  const { t } = useTranslation('prepare');
  const { newId } = useAccess();
  const site = useSite();
  const rule = asParent(site.actor);
  const kept = useKeptDrafts().filter(({ job }) => job === 'prepare') as KeptDraft<Preparation>[];

  const start = async (parent: Sample, scan: Scan): Promise<void> =>
    onStart(await startFrom(site, parent, scan, newId()));
  const finish = useAction(async ({ form: { parentScan } }: Draft<Preparation>) => {
    const parent = await site.scan(parentScan.code, rule);
    if (parent instanceof Refusal) throw parent;
    await start(parent, parentScan);
  });

  const scanning = (
    <>
      <PrepareSteps current="parent" />
      <Scanner
        prompt={t('scanParent')}
        rule={rule}
        job="prepare"
        needsTap={(_, code) => isAmong(code, handled)}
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
  const { newId } = useAccess();
  const site = useSite();
  const [started, setStarted] = useState<Started | null>(null);
  const [childIds, setChildIds] = useState<string[] | null>(null);
  const [handled, setHandled] = useState<string[]>([]);
  const [savedIds, setSavedIds] = useState<string[]>([]);

  const [carried, setCarried] = useState<Carried | null>(null);

  function begin(next: Started): void {
    setChildIds(null);
    setStarted(next.form.typeId ? next : { ...next, form: { ...next.form, ...carried } });
  }

  if (site.actor.role !== 'lab_tech') {
    return (
      <SubScreen title={t('title')}>
        <Notice message={explainRefusal({ code: 'technicians_only' })} />
      </SubScreen>
    );
  }
  if (!started) {
    return <ParentStep handled={handled} savedIds={savedIds} onStart={begin} />;
  }
  const { parent } = started;
  if (childIds)
    return <Prepared parent={parent} childIds={childIds} onAnother={() => setStarted(null)} />;
  return (
    <PreparationForm
      key={started.id}
      started={started}
      handled={handled}
      onRescan={() => {
        setHandled([parent.tubeQr]);
        setStarted(null);
      }}
      // If that tube cannot be started, scanning it as the parent says why.
      onSwitch={(tube, scan) =>
        void startFrom(site, tube, scan, newId()).then(begin, () => setStarted(null))
      }
      onSaved={(children, settings) => {
        setCarried(settings);
        setHandled([parent.tubeQr, ...children.map(({ tubeQr }) => tubeQr)]);
        setSavedIds([...savedIds, parent.id]);
        setChildIds(children.map(({ sampleId }) => sampleId));
      }}
    />
  );
}
