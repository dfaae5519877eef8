import type { Subject } from '@csc/domain';
import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ListRow, Screen, SearchField } from '@/components';
import type { Shown } from '@/data/database/read-records';
import { usePagedQuery } from '@/shared/hooks';
import { Flags, StatusBadge } from '@/shared/records/badges';
import { openRecord } from '@/shared/records/links';
import { useNames } from '@/shared/records/names';
import { NothingHere } from '@/shared/records/NothingHere';
import { RecordList } from '@/shared/records/RecordList';
import { findSubjects } from './queries';

function SubjectRow({ record, sync }: Shown<Subject>): ReactElement {
  return (
    <ListRow
      title={record.subjectNumber}
      subtitle={`${useNames().study(record.studyId)} · ${record.qrCode}`}
      badge={<StatusBadge status={record.status} />}
      onPress={() => openRecord('subject', record.id)}
    >
      <Flags sync={sync} />
    </ListRow>
  );
}

export function SubjectsScreen(): ReactElement {
  const { t } = useTranslation('subjects');
  const [search, setSearch] = useState('');
  const subjects = usePagedQuery(['subjects', search], (sql, limit, offset) =>
    findSubjects(sql, search, limit, offset),
  );
  const add = {
    label: t('add'),
    icon: 'person-add-outline',
    onPress: () => router.push('/subject/new' as Href),
  } as const;
  const empty = search.trim() ? (
    <NothingHere icon="search" title={t('noMatch')} message={t('noMatchWhy')} />
  ) : (
    <NothingHere icon="people-outline" title={t('none')} message={t('noneWhy')} />
  );
  return (
    <Screen title={t('title')} scroll={false} footer={<Button {...add} />}>
      <View className="px-gutter pb-1 pt-4">
        <SearchField label={t('search')} value={search} onChangeText={setSearch} />
      </View>
      <RecordList
        paged={subjects}
        renderItem={(subject) => <SubjectRow {...subject} />}
        empty={empty}
      />
    </Screen>
  );
}
