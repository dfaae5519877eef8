import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '@/components';
import { useCollection } from './collection';
import { isUnfinished, type Flow } from './flow';

/** Stands in the camera's place, so that no tube is read until the user has said whose it is. */
export function OtherCard({ scan, subject: other }: NonNullable<Flow['otherCard']>): ReactElement {
  const { t } = useTranslation('collect');
  const { collection, flow } = useCollection();
  const { subject, replaces } = flow;
  const number = subject?.subjectNumber ?? replaces?.subjectNumber ?? '';
  const to = other?.subjectNumber ?? '';
  const words =
    replaces && !subject
      ? {
          title: t('againOther'),
          message: t('againOtherWhy', { code: replaces.tubeQr, from: number, to }),
          switch: t('againOtherYes', { number: to }),
        }
      : {
          title: t('otherCard'),
          message: t('otherCardWhy', { number, code: scan.code }),
          switch: other ? t('switchTo', { number: to }) : t('switchToCard'),
        };
  return (
    <>
      <Notice tone="warning" icon="hand-left" title={words.title} message={words.message} />
      {subject && isUnfinished(flow) && <Text>{t('otherCardLoses')}</Text>}
      <Button
        icon="swap-horizontal"
        label={words.switch}
        onPress={() => collection.act({ type: 'switched' })}
      />
      <Button
        variant="secondary"
        label={t('stayWith', { number })}
        onPress={() => collection.act({ type: 'stayed' })}
      />
    </>
  );
}
