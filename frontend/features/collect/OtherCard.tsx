import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchQuestion } from '@/shared/scanner/SwitchQuestion';
import { useCollection } from './collection';
import type { Flow } from './flow';

/** The scanner's question: no tube is read until the user has said who is in the chair. */
export function OtherCard({ scan, holder }: NonNullable<Flow['otherCard']>): ReactElement {
  const { t } = useTranslation('collect');
  const { collection, flow } = useCollection();
  const { subject, replaces, draftId } = flow;
  const number = subject?.subjectNumber ?? replaces?.subjectNumber ?? '';
  const to = holder?.subject.subjectNumber;
  const words =
    replaces && to && holder.subject.id !== replaces.subjectId
      ? {
          title: t('againOther'),
          message: t('againOtherWhy', { code: replaces.tubeQr, from: replaces.subjectNumber, to }),
          switch: t('againOtherYes', { number: to }),
        }
      : {
          title: t('otherCard'),
          message: t('otherCardWhy', { number, code: scan.code }),
          switch: to ? t('switchTo', { number: to }) : t('switchToCard'),
        };
  const message =
    draftId && !replaces ? `${words.message} ${t('otherCardKeeps', { number })}` : words.message;
  return (
    <SwitchQuestion
      title={words.title}
      message={message}
      switchLabel={words.switch}
      stayLabel={t('stayWith', { number })}
      onSwitch={() => collection.act({ type: 'switched' })}
      onStay={() => collection.act({ type: 'stayed' })}
    />
  );
}
