import { showTime } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  PagedList,
  SubScreen,
  Text,
  ValueRow,
} from '@/components';
import type { WrongTime } from '@/data/unsure-times';
import { explain } from '@/shared/forms/explain';
import { useAction } from '@/shared/forms/useAction';
import { useSite } from '@/shared/hooks';
import { openTube } from '@/shared/records/tubeRoute';
import { useWrongTimes } from '@/shared/sync/useWrongTimes';

function WrongTimeCard({ tube, likely }: WrongTime): ReactElement {
  const { t } = useTranslation('attention');
  const site = useSite();
  const { id: sampleId, collectedAt } = tube;
  const answer = useAction((isRight: boolean) =>
    isRight
      ? site.save({
          name: 'sample.confirm_time',
          payload: { sampleId, reason: t('times.confirmed') },
        })
      : site.save({
          name: 'sample.edit',
          payload: {
            sampleId,
            changes: { collectedAt: { from: collectedAt, to: likely } },
            reason: t('times.corrected'),
          },
        }),
  );
  return (
    <Card>
      <Text variant="label">
        {t('times.tube', { code: tube.tubeQr, number: tube.subjectNumber })}
      </Text>
      <ValueRow label={t('times.recorded')}>{showTime(collectedAt)}</ValueRow>
      <ValueRow label={t('times.likely')}>{showTime(likely)}</ValueRow>
      {answer.error ? <Notice small tone="error" message={explain(answer.error)} /> : null}
      <Button compact label={t('times.correct')} onPress={() => answer.run(false)} />
      <Button
        compact
        variant="secondary"
        label={t('times.confirm')}
        onPress={() => answer.run(true)}
      />
      <Button
        compact
        variant="secondary"
        label={t('times.other')}
        onPress={() => openTube({ id: sampleId, wasTyped: false }, '/edit')}
      />
    </Card>
  );
}

export function WrongTimesScreen(): ReactElement {
  const { t } = useTranslation('attention');
  const rows = useWrongTimes();
  return (
    <SubScreen title={t('times.title')} scroll={false}>
      <PagedList
        items={rows ?? []}
        loading={!rows}
        keyOf={({ tube }) => tube.id}
        header={rows?.length ? <Text color="quiet">{t('times.intro')}</Text> : null}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('times.none')}
            message={t('times.noneWhy')}
          />
        }
        renderItem={(row) => <WrongTimeCard {...row} />}
      />
    </SubScreen>
  );
}
