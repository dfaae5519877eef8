import { asActiveSubject, Refusal } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen } from '@/components';
import { explain } from '@/features/forms/explain';
import { ClockNotice } from '@/features/home/HomeNotices';
import { AcceptedCode } from '@/features/scanner/AcceptedCode';
import { Scanner } from '@/features/scanner/Scanner';
import { useCollection } from './collection';
import { isUnfinished, type FlowEvent } from './flow';
import { OtherCard } from './OtherCard';
import { StepIndicator } from './StepIndicator';
import { UnfinishedTube } from './UnfinishedTube';
import { WaitingCard } from './WaitingCard';

export function SubjectStep({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation('collect');
  const { collection, flow } = useCollection();
  const { subject, card, lapse, lastCard, otherCard, waitingCard } = flow;
  // A scan made here is fresh, however long the screen has waited for it.
  const record = (event: FlowEvent): void => {
    collection.lapseIfIdle();
    collection.act(event);
  };

  if (subject && card) {
    const label = t('continueWith', { number: subject.subjectNumber });
    return (
      <Screen
        title={t('title')}
        footer={<Button label={label} onPress={() => collection.act({ type: 'wentOn' })} />}
      >
        <StepIndicator step="subject" />
        <AcceptedCode scan={card} onRescan={() => collection.act({ type: 'cardDropped' })} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')}>
      <StepIndicator step="subject" />
      <ClockNotice />
      {otherCard ? (
        <OtherCard {...otherCard} />
      ) : (
        <>
          {lapse instanceof Refusal && (
            <Notice tone="error" title={t('stopped')} message={explain(lapse)} />
          )}
          {isUnfinished(flow) ? (
            <UnfinishedTube onDiscard={onDiscard} />
          ) : (
            typeof lapse === 'string' && (
              <Notice title={t('scanAgainTitle')} message={t(`lapse.${lapse}`)} />
            )
          )}
          {waitingCard && <WaitingCard key={waitingCard.code} scan={waitingCard} />}
          <Scanner
            key={lastCard}
            tall
            prompt={t('scanSubject')}
            judge={asActiveSubject}
            carried={lastCard ? [lastCard] : []}
            carriedQuestion={t('lingering')}
            onAccept={(holder, scan) => record({ type: 'cardScanned', subject: holder, scan })}
            onRefuse={({ code }, scan) => {
              const isNew = code === 'subject_unknown';
              if (isNew || (waitingCard && scan.typed))
                record({ type: 'cardLeftWaiting', scan: isNew ? scan : null });
              return isNew;
            }}
          />
        </>
      )}
    </Screen>
  );
}
