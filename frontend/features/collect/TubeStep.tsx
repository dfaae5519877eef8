import {
  asRecord,
  asUnusedCode,
  checkActive,
  Refusal,
  type ScanRule,
  type Subject,
} from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Notice } from '@/components';
import { useAccess, useSite } from '@/shared/hooks';
import { RefusedWorkNotice } from '@/shared/sync/RefusedWorkNotice';
import { AcceptedCode } from '@/shared/scanner/AcceptedCode';
import { Scanner } from '@/shared/scanner/Scanner';
import type { Scan } from '@/shared/scanner/scanning';
import { holderOf, useCollection } from './collection';
import { KeptTubes } from './KeptTubes';
import { OtherCard } from './OtherCard';
import { StepIndicator } from './StepIndicator';
import { SubjectFrame, type SubjectProps } from './SubjectFrame';
import { TypePicker } from './TypePicker';
import { unbroken, useHasSchedule, useTubeName } from './useTubeName';
import { VisitPlan } from './VisitPlan';

/** Null for any card that this subject has, or has had. */
function asSomeoneOtherThan({ id }: Subject): ScanRule<Subject | null> {
  return (view, raw) =>
    view.world.ownerOf(raw)?.record.id === id && !view.local?.obstacle
      ? null
      : checkActive(asRecord('subject')(view, raw));
}

/** The type and the tube, in either order. The flow goes on by itself once it has both. */
export function TubeStep({ card, ...subjectProps }: SubjectProps): ReactElement {
  const { t } = useTranslation('collect');
  const { clock, newId } = useAccess();
  const site = useSite();
  const { collection, flow } = useCollection();
  const { tube, typeId, otherCard, lastLabels, lastSaved, replaces } = flow;
  const hasSchedule = useHasSchedule(subjectProps.subject.studyId);
  const what = useTubeName();
  const prompt = replaces
    ? t('scanNewLabel')
    : hasSchedule && what
      ? t('scanPlanned', { what: unbroken(what) })
      : t(lastSaved ? 'scanNextTube' : 'scanTube');

  function takeTube(_: unknown, scan: Scan, codes: string[]): void {
    collection.note({ type: 'labelsSeen', codes });
    // Thrown, so that the phone does not vibrate as if it had taken the tube.
    if (!collection.act({ type: 'tubeScanned', scan, now: clock.time(), draftId: newId() }))
      throw new Error('The card was scanned too long ago.');
  }

  async function stopForOtherCard(refusal: Refusal, scan: Scan): Promise<boolean> {
    if (refusal.code !== 'code_is_subject') return false;
    const other = await site.scan(scan.code, asSomeoneOtherThan(subjectProps.subject));
    if (other === null) return false;
    const holder = other instanceof Refusal ? null : await holderOf(site, other);
    collection.act({ type: 'otherCardSeen', holder, scan });
    return true;
  }

  const scanning = (
    <>
      <StepIndicator step="tube" />
      {tube && !otherCard ? (
        <AcceptedCode scan={tube} onRescan={() => collection.act({ type: 'tubeDropped' })} />
      ) : (
        <Scanner
          prompt={prompt}
          rule={asUnusedCode('sample', subjectProps.subject.studyId)}
          workId={flow.draftId ?? undefined}
          carried={[card.code, ...lastLabels, ...(replaces ? [replaces.tubeQr] : [])]}
          question={otherCard && <OtherCard {...otherCard} />}
          onAccept={takeTube}
          onRefuse={stopForOtherCard}
        />
      )}
    </>
  );
  const goOn = <Button label={t('continue')} onPress={() => collection.act({ type: 'wentOn' })} />;
  return (
    <SubjectFrame
      {...subjectProps}
      pinned={scanning}
      footer={tube && typeId && !otherCard ? goOn : undefined}
    >
      <RefusedWorkNotice recordIds={flow.savedIds} />
      {tube && !typeId && (
        <Notice icon="arrow-down-circle" message={t(hasSchedule ? 'rowNeeded' : 'typeNeeded')} />
      )}
      {!otherCard && hasSchedule && <VisitPlan subject={subjectProps.subject} />}
      {!otherCard && !hasSchedule && (
        <Field label={t('type')}>
          <TypePicker
            chosenId={typeId}
            onChoose={(sampleType) => collection.act({ type: 'typeChosen', sampleType })}
          />
        </Field>
      )}
      <KeptTubes />
    </SubjectFrame>
  );
}
