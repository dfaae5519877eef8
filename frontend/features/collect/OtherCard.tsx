import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '@/components';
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
  const message = draftId ? `${words.message} ${t('otherCardKeeps', { number })}` : words.message;
  return (
    <>
      <Notice small tone="warning" icon="hand-left" title={words.title} message={message} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          className="grow"
          icon="swap-horizontal"
          label={words.switch}
          onPress={() => collection.act({ type: 'switched' })}
        />
        <Button
          compact
          className="grow"
          variant="secondary"
          label={t('stayWith', { number })}
          onPress={() => collection.act({ type: 'stayed' })}
        />
      </View>
    </>
  );
}
