import type { Sample } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, SubScreen } from '@/components';
import { shownRecords } from '@/data/database/read-records';
import { usePagedQuery } from '@/data/hooks';
import { RecordList } from '@/features/records/RecordList';
import { TubeRow } from '@/features/records/TubeRow';

interface Props {
  parent: Sample;
  count: number;
  onAnother: () => void;
}

export function Prepared({ parent, count, onAnother }: Props): ReactElement {
  const { t } = useTranslation('prepare');
  const children = usePagedQuery(['just prepared', parent.id], (sql, limit, offset) =>
    shownRecords(
      sql,
      'sample',
      'where parent_id = ? and not set_aside order by rowid limit ? offset ?',
      parent.id,
      limit,
      offset,
    ),
  );
  return (
    <SubScreen
      title={t('title')}
      scroll={false}
      footer={<Button icon="git-branch-outline" label={t('another')} onPress={onAnother} />}
    >
      <RecordList
        paged={children}
        renderItem={(tube) => <TubeRow tube={tube} />}
        header={
          <Notice
            tone="success"
            title={t('saved', { count })}
            message={t('savedWhy', { code: parent.tubeQr })}
          />
        }
      />
    </SubScreen>
  );
}
