import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NothingHere } from '@/shared/records/NothingHere';

export function NoTubes({
  siteHasTubes,
  onClear,
}: {
  siteHasTubes: boolean;
  onClear: () => void;
}): ReactElement {
  const { t } = useTranslation('samples');
  return siteHasTubes ? (
    <NothingHere
      icon="search"
      title={t('list.noMatch')}
      message={t('list.noMatchHint')}
      action={{ label: t('list.clear'), onPress: onClear }}
    />
  ) : (
    <NothingHere
      icon="flask-outline"
      title={t('list.none')}
      message={t('list.noneHint')}
      action={{ label: t('list.collect'), icon: 'add', onPress: () => router.navigate('/collect') }}
    />
  );
}
