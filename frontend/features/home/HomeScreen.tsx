import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Screen, Text, type IconName } from '@/components';
import { useSignedIn, useHasAllRecords } from '@/shared/hooks';
import { SignOutButton } from '@/shared/account/SignOutButton';
import { CustodyNotices } from './CustodyNotices';
import { DueLines } from './due/DueLines';
import { HomeNotices } from './HomeNotices';
import { SyncCard } from './SyncCard';

const TILES = {
  collect: 'add',
  samples: 'flask-outline',
  subjects: 'people-outline',
  prepare: 'git-branch-outline',
  shipments: 'cube-outline',
} satisfies Record<string, IconName>;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const { user, siteName } = useSignedIn();
  const hasAllRecords = useHasAllRecords();
  const tiles = (Object.keys(TILES) as (keyof typeof TILES)[]).filter(
    (tile) => tile !== 'prepare' || user.role === 'lab_tech',
  );
  return (
    <Screen>
      <View className="pt-2">
        <Text role="heading" variant="display" color="accent">
          {t('welcome')}
        </Text>
        <Text variant="title">{user.displayName}</Text>
        <Text color="quiet">{`${t(`role.${user.role}`)} · ${siteName}`}</Text>
      </View>
      <HomeNotices />
      <CustodyNotices />
      {hasAllRecords && <DueLines />}
      <SyncCard />
      {tiles.map((tile) => (
        <Button
          key={tile}
          icon={TILES[tile]}
          label={t(tile)}
          onPress={() => router.navigate(`/${tile}` as Href)}
        />
      ))}
      <Button
        variant="secondary"
        icon="key-outline"
        label={t('changePassword')}
        onPress={() => router.push('/password' as Href)}
      />
      <SignOutButton />
    </Screen>
  );
}
