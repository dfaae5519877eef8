import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubScreen } from '@/components';
import { usePagedQuery, useSite } from '@/shared/hooks';
import { NothingHere } from '@/shared/records/NothingHere';
import { RecordList } from '@/shared/records/RecordList';
import { TubeRow } from '@/shared/records/TubeRow';
import { tubesNotToTest } from './queries';

export function NotToTestScreen(): ReactElement {
  const { t } = useTranslation('home');
  const { siteId } = useSite().actor;
  const tubes = usePagedQuery(['not to test'], (sql, limit, offset) =>
    tubesNotToTest(sql, siteId, limit, offset),
  );
  return (
    <SubScreen title={t('notToTest.title')} scroll={false}>
      <RecordList
        paged={tubes}
        renderItem={(tube) => <TubeRow tube={tube} />}
        empty={
          <NothingHere
            icon="checkmark-done-outline"
            title={t('notToTest.none')}
            message={t('notToTest.noneWhy')}
          />
        }
      />
    </SubScreen>
  );
}
