import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '@/components';
import { useSite } from '@/shared/hooks';
import { discardTube, useCollection } from './collection';

interface Props {
  /** Where the user wants to go, or null while nothing is being asked. */
  tab: string | null;
  onClose: () => void;
}

export function LeaveSheet({ tab, onClose }: Props): ReactElement {
  const { t } = useTranslation('collect');
  const site = useSite();
  const { collection } = useCollection();
  const leaveFor = (name: string | null): void => {
    onClose();
    collection.note({ type: 'ended' });
    if (name !== 'collect') router.navigate((name === 'index' ? '/' : `/${name}`) as Href);
  };
  return (
    <Sheet visible={tab !== null} title={t('leave')} onClose={onClose}>
      <Text>{t('leaveWhy')}</Text>
      <Button label={t('stay')} onPress={onClose} />
      <Button variant="secondary" label={t('keep')} onPress={() => leaveFor(tab)} />
      <Button
        variant="destructive"
        label={t('discard')}
        onPress={() => {
          discardTube(site, collection);
          leaveFor(tab);
        }}
      />
    </Sheet>
  );
}
