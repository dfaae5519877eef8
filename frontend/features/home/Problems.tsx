import type { Sample, Shipment } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, PagedList, SubScreen } from '@/components';
import { explain } from '@/shared/forms/explain';
import { useAction } from '@/shared/forms/useAction';
import { useSite, useSiteQuery } from '@/shared/hooks';
import { NothingHere } from '@/shared/records/NothingHere';
import { useNames } from '@/shared/records/names';
import { problemsAt } from './queries';

export function useProblems(): (Sample | Shipment)[] | undefined {
  const { siteId } = useSite().actor;
  return useSiteQuery(['problems'], (sql) => problemsAt(sql, siteId)).data;
}

export function ProblemNotice({ record }: { record: Sample | Shipment }): ReactElement | null {
  const { t } = useTranslation('home');
  const site = useSite();
  const names = useNames();
  const { id: recordId, problem } = record;
  const acknowledge = useAction(
    async () =>
      problem && site.save({ name: 'problem.acknowledge', payload: { recordId, problem } }),
  );
  if (!problem) return null;
  const isTube = 'tubeQr' in record;
  const labId = isTube
    ? problem === 'stray'
      ? record.foundAtSiteId
      : record.destinationSiteId
    : record.toSiteId;
  const facts = isTube
    ? t('problem.ofTube', { number: record.subjectNumber, type: names.type(record.sampleTypeId) })
    : record.unexpectedCodes.join(', ');
  return (
    <Notice
      tone="error"
      title={t(`problem.${problem}`, {
        code: isTube ? record.tubeQr : record.qrCode,
        lab: names.site(labId ?? ''),
      })}
      message={
        acknowledge.error
          ? explain(acknowledge.error)
          : [facts, record.receiptNote].filter(Boolean).join(' · ')
      }
      action={{ label: t('problem.acknowledge'), onPress: acknowledge.run }}
    />
  );
}

export function ProblemsScreen(): ReactElement {
  const { t } = useTranslation('home');
  const problems = useProblems();
  return (
    <SubScreen title={t('problem.title')} scroll={false}>
      <PagedList
        items={problems ?? []}
        loading={!problems}
        keyOf={({ id }) => id}
        renderItem={(record) => <ProblemNotice record={record} />}
        empty={
          <NothingHere
            icon="checkmark-done-outline"
            title={t('problem.none')}
            message={t('problem.noneWhy')}
          />
        }
      />
    </SubScreen>
  );
}
