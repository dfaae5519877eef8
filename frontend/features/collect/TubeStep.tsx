import { asActiveSubject, asUnusedCode, codeKey, Refusal } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Field, Notice } from '@/components';
import { useSession, useSite } from '@/data/hooks';
import { AcceptedCode } from '@/features/scanner/AcceptedCode';
import { Scanner } from '@/features/scanner/Scanner';
import type { Scan } from '@/features/scanner/useScanner';
import { useCollection } from './collection';
import { OtherCard } from './OtherCard';
import { StepIndicator } from './StepIndicator';
import { SubjectFrame, type Visit } from './SubjectFrame';
import { TypePicker } from './TypePicker';

/** The type and the tube, in either order. The flow goes on by itself once it has both. */
export function TubeStep({ card, ...visit }: Visit): ReactElement {
  const { t } = useTranslation('collect');
  const { clock } = useSession();
  const site = useSite();
  const { collection, flow } = useCollection();
  const { tube, typeId, otherCard, lastCard, lastSaved } = flow;

  function takeTube(_: unknown, scan: Scan): void {
    // Thrown, so that the phone does not vibrate as if it had taken the tube.
    if (!collection.act({ type: 'tubeScanned', scan, now: clock.time() }))
      throw new Error('The card was scanned too long ago.');
  }

  async function stopForOtherCard(refusal: Refusal, scan: Scan): Promise<boolean> {
    if (refusal.code !== 'code_is_subject' || codeKey(scan.code) === codeKey(card.code))
      return false;
    const holder = await site.scan(scan.code, asActiveSubject);
    const subject = holder instanceof Refusal ? null : holder;
    collection.act({ type: 'otherCardSeen', subject, scan });
    return true;
  }

  if (otherCard) {
    return (
      <SubjectFrame {...visit}>
        <StepIndicator step="tube" />
        <OtherCard {...otherCard} />
      </SubjectFrame>
    );
  }
  const goOn = <Button label={t('continue')} onPress={() => collection.act({ type: 'wentOn' })} />;
  return (
    <SubjectFrame {...visit} footer={tube && typeId ? goOn : undefined}>
      <StepIndicator step="tube" />
      <Field label={t('type')}>
        <TypePicker
          chosenId={typeId}
          onChoose={(sampleType) => collection.act({ type: 'typeChosen', sampleType })}
        />
      </Field>
      {tube ? (
        <>
          {!typeId && <Notice icon="arrow-up-circle" message={t('typeNeeded')} />}
          <AcceptedCode scan={tube} onRescan={() => collection.act({ type: 'tubeDropped' })} />
        </>
      ) : (
        <>
          <Scanner
            prompt={t(lastSaved ? 'scanNextTube' : 'scanTube')}
            judge={asUnusedCode('sample', visit.subject.studyId)}
            carried={[card.code, lastCard, lastSaved?.tubeQr].flatMap((code) => code ?? [])}
            onAccept={takeTube}
            onRefuse={stopForOtherCard}
          />
          {lastSaved && <Badge tone="success" label={t('lastSaved', { code: lastSaved.tubeQr })} />}
        </>
      )}
    </SubjectFrame>
  );
}
