import { asActiveSubject, Refusal } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen } from '@/components';
import { useSite } from '@/shared/hooks';
import { RefusedWorkNotice } from '@/shared/sync/RefusedWorkNotice';
import { explain } from '@/shared/forms/explain';
import { ClockNotice } from '@/shared/sync/ClockNotice';
import { AcceptedCode } from '@/shared/scanner/AcceptedCode';
import { Scanner } from '@/shared/scanner/Scanner';
import { isAmong } from '@/shared/scanner/sightings';
import { discardTube, holderOf, useCollection } from './collection';
import type { FlowEvent } from './flow';
import { KeptTubes } from './KeptTubes';
import { OtherCard } from './OtherCard';
import { StepIndicator } from './StepIndicator';
import { WaitingCard } from './WaitingCard';

export function SubjectStep(): ReactElement {
  const { t } = useTranslation('collect');
  const site = useSite();
  const { collection, flow } = useCollection();
  const { subject, card, lapse, lastLabels, otherCard, waitingCard, replaces } = flow;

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
  const scanning = (
    <>
      <StepIndicator step="subject" />
      <Scanner
        prompt={t('scanSubject')}
        rule={asActiveSubject}
        carried={lastLabels}
        needsTap={(_, code) => isAmong(code, collection.state.getState().lastCards)}
        offer={t('lingering')}
        question={otherCard && <OtherCard {...otherCard} />}
        onAccept={async (found, scan, codes) => {
          collection.note({ type: 'labelsSeen', codes });
          record({ type: 'cardScanned', holder: await holderOf(site, found), scan });
        }}
        onRefuse={({ code }, scan) => {
          const isNew = code === 'subject_unknown' && !otherCard;
          if (isNew || (waitingCard && code !== 'code_is_tube'))
            record({ type: 'cardLeftWaiting', scan: isNew ? scan : null });
          return isNew;
        }}
      />
      {waitingCard && <WaitingCard key={waitingCard.code} scan={waitingCard} />}
    </>
  );
  return (
    <Screen title={t('title')} pinned={scanning}>
      <RefusedWorkNotice recordIds={flow.savedIds} />
      {lapse instanceof Refusal && (
        <Notice tone="error" title={t('stopped')} message={explain(lapse)} />
      )}
      {typeof lapse === 'string' && lapse !== 'left' && (
        <Notice title={t('scanAgainTitle')} message={t(`lapse.${lapse}`)} />
      )}
      {replaces && (
        <Notice
          message={t('againHow')}
          action={{ label: t('againStop'), onPress: () => discardTube(site, collection) }}
        />
      )}
      <ClockNotice />
      <KeptTubes />
    </Screen>
  );
}
