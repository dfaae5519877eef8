import type { Sample } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, SubScreen } from '@/components';
import { LIST } from '@/data/database/database';
import { shownRecords } from '@/data/database/read-records';
import { usePagedQuery } from '@/shared/hooks';
import { RefusedWorkNotice } from '@/shared/sync/RefusedWorkNotice';
import { RecordList } from '@/shared/records/RecordList';
import { TubeRow } from '@/shared/records/TubeRow';

interface Props {
  parent: Sample;
  childIds: readonly string[];
  onAnother: () => void;
}

export function Prepared({ parent, childIds, onAnother }: Props): ReactElement {
  const { t } = useTranslation('prepare');
  const children = usePagedQuery(['just prepared', childIds], (sql, limit, offset) =>
    shownRecords(
      sql,
      'sample',
      `where id in ${LIST} order by rowid limit ? offset ?`,
      JSON.stringify(childIds),
      limit,
      offset,
    ),
  );
  const sync = children.rows[0]?.sync;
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
          sync === 'attention' ? (
            <RefusedWorkNotice recordIds={[parent.id]} />
          ) : sync === 'setAside' ? (
            <Notice tone="neutral" message={t('setAside')} />
          ) : (
            <Notice
              tone="success"
              title={t('saved', { count: childIds.length })}
              message={t('savedWhy', { code: parent.tubeQr })}
            />
          )
        }
      />
    </SubScreen>
  );
}
