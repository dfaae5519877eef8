import { asToReport } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  Button,
  IconButton,
  Notice,
  PagedList,
  SectionHeading,
  SubScreen,
  Text,
} from '@/components';
import { explain } from '@/shared/forms/explain';
import { checkedTime } from '@/shared/forms/rules';
import { TimeField } from '@/shared/forms/TimeField';
import { useAction } from '@/shared/forms/useAction';
import { useLeaveGuard } from '@/shared/forms/useLeaveGuard';
import { useAccess, useSite } from '@/shared/hooks';
import { TubeRow } from '@/shared/records/TubeRow';
import { Scanner } from '@/shared/scanner/Scanner';
import { typedCodes } from '@/shared/scanner/typedCodes';
import { useCodeField } from '@/shared/scanner/useCodeField';
import { useReportList } from './useReportList';

export function ResultsScreen(): ReactElement {
  const { t } = useTranslation('results');
  const { clock } = useAccess();
  const site = useSite();
  const list = useReportList();
  const count = list.tubes.length;
  const [savedCount, setSavedCount] = useState(0);
  const guard = useLeaveGuard(count > 0 && list.scans.length > 0);
  const codeField = useCodeField();
  const [defaultValues] = useState(() => ({ reportedAt: clock.time() }));
  const { control, handleSubmit, reset } = useForm({
    defaultValues,
    resolver: yupResolver(object({ reportedAt: checkedTime(clock) })),
  });

  const hasTubes = count > 0;
  useLayoutEffect(() => reset({ reportedAt: clock.time() }), [hasTubes, reset, clock]);

  const save = useAction(
    handleSubmit(async ({ reportedAt }) => {
      const payload = {
        sampleIds: list.tubes.map(({ id }) => id),
        reportedAt,
        manualEntry: typedCodes(...list.scans),
      };
      await site.save({ name: 'sample.report_all', payload });
      setSavedCount(count);
      list.clear();
    }),
  );

  return (
    <SubScreen
      title={t('title')}
      scroll={false}
      pinned={
        <Scanner
          job="results"
          prompt={t('scan')}
          rule={asToReport(site.actor)}
          codeField={codeField}
          needsTap={({ record }) => list.removedIds.includes(record.id)}
          onAccept={list.add}
        />
      }
      footer={
        <>
          {codeField.notice}
          {save.error ? <Notice tone="error" message={explain(save.error)} /> : null}
          {count === 0 && savedCount > 0 && (
            <Notice tone="success" message={t('saved', { count: savedCount })} />
          )}
          {count > 0 && (
            <Button
              icon="checkmark"
              label={t('save', { count })}
              busy={save.busy}
              onPress={codeField.before(save.run)}
            />
          )}
        </>
      }
    >
      <PagedList
        items={[...list.tubes]}
        keyOf={({ id }) => id}
        header={
          <>
            {list.leftOut && <Notice small tone="warning" message={t('leftOut', list.leftOut)} />}
            {count > 0 ? (
              <TimeField control={control} name="reportedAt" label={t('time')} />
            ) : (
              <Text color="quiet">{t('why')}</Text>
            )}
            {count > 0 && <SectionHeading>{t('listed', { count })}</SectionHeading>}
          </>
        }
        renderItem={(record) => (
          <TubeRow
            tube={{ record, sync: 'synced' }}
            action={
              <IconButton
                icon="close"
                label={t('remove', { code: record.tubeQr })}
                onPress={() => list.remove(record.id)}
              />
            }
          />
        )}
      />
      {guard.question}
    </SubScreen>
  );
}
