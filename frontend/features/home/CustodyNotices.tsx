import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Notice } from '@/components';
import { useSite, useSiteQuery } from '@/shared/hooks';
import { ProblemNotice, useProblems } from './Problems';
import { countCustody } from './queries';

const PROBLEMS_SHOWN = 3;

/** What other sites have done that concerns this one. */
export function CustodyNotices(): ReactElement {
  const { t } = useTranslation('home');
  const { siteId } = useSite().actor;
  const problems = useProblems() ?? [];
  const { notToTest = 0, incoming = 0 } =
    useSiteQuery(['custody'], (sql) => countCustody(sql, siteId)).data ?? {};
  return (
    <>
      {notToTest > 0 && (
        <Notice
          tone="error"
          icon="hand-left"
          title={t('notToTest.notice', { count: notToTest })}
          message={t('notToTest.why')}
          action={{
            label: t('notToTest.show'),
            onPress: () => router.push('/do-not-test' as Href),
          }}
        />
      )}
      {problems.slice(0, PROBLEMS_SHOWN).map((record) => (
        <ProblemNotice key={record.id} record={record} />
      ))}
      {problems.length > PROBLEMS_SHOWN && (
        <Button
          compact
          variant="secondary"
          label={t('problem.all', { count: problems.length })}
          onPress={() => router.push('/problems' as Href)}
        />
      )}
      {incoming > 0 && (
        <ListRow
          title={t('incoming', { count: incoming })}
          onPress={() => router.push('/shipments' as Href)}
        />
      )}
    </>
  );
}
