import { showTime, type Time } from '@csc/domain';
import type { ReactElement } from 'react';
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
import type { LocalCommand } from '@/data/site';
import type { WrongDose, WrongTime } from '@/data/unsure-times';
import { i18n } from '@/i18n';
import { explain } from '@/shared/forms/explain';
import { useAction } from '@/shared/forms/useAction';
import { useSite } from '@/shared/hooks';
import { openRecord } from '@/shared/records/links';
import { openTube } from '@/shared/records/tubeRoute';
import { useWrongTimes } from '@/shared/sync/useWrongTimes';

interface Doubted {
  readonly title: string;
  readonly recorded: Time;
  readonly likely: Time;
  readonly confirm: LocalCommand;
  readonly correct: LocalCommand;
  readonly open: () => void;
}

const t = i18n.getFixedT(null, 'attention');

function doubtedTube({ tube, likely }: WrongTime): Doubted {
  const { id: sampleId, collectedAt: from } = tube;
  const changes = { collectedAt: { from, to: likely } };
  return {
    title: t('times.tube', { code: tube.tubeQr, number: tube.subjectNumber }),
    recorded: from,
    likely,
    confirm: { name: 'sample.confirm_time', payload: { sampleId, reason: t('times.confirmed') } },
    correct: { name: 'sample.edit', payload: { sampleId, changes, reason: t('times.corrected') } },
    open: () => openTube({ id: sampleId, wasTyped: false }, '/edit'),
  };
}

function doubtedDose({ subject, visit, dosedAt, likely }: WrongDose): Doubted {
  const dose = { subjectId: subject.id, visit, formerDosedAt: dosedAt };
  return {
    title: t('times.dose', { visit, number: subject.subjectNumber }),
    recorded: dosedAt,
    likely,
    confirm: { name: 'visit.dose', payload: { ...dose, dosedAt, reason: t('times.confirmed') } },
    correct: {
      name: 'visit.dose',
      payload: { ...dose, dosedAt: likely, reason: t('times.corrected') },
    },
    open: () => openRecord('subject', subject.id),
  };
}

function WrongTimeCard({ title, recorded, likely, confirm, correct, open }: Doubted): ReactElement {
  const site = useSite();
  const answer = useAction((isRight: boolean) => site.save(isRight ? confirm : correct));
  return (
    <Card>
      <Text variant="label">{title}</Text>
      <ValueRow label={t('times.recorded')}>{showTime(recorded)}</ValueRow>
      <ValueRow label={t('times.likely')}>{showTime(likely)}</ValueRow>
      {answer.error ? <Notice small tone="error" message={explain(answer.error)} /> : null}
      <Button compact label={t('times.correct')} onPress={() => answer.run(false)} />
      <Button
        compact
        variant="secondary"
        label={t('times.confirm')}
        onPress={() => answer.run(true)}
      />
      <Button compact variant="secondary" label={t('times.other')} onPress={open} />
    </Card>
  );
}

export function WrongTimesScreen(): ReactElement {
  const rows = useWrongTimes()?.map((row) => ('tube' in row ? doubtedTube(row) : doubtedDose(row)));
  return (
    <SubScreen title={t('times.title')} scroll={false}>
      <PagedList
        items={rows ?? []}
        loading={!rows}
        keyOf={({ title }) => title}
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
