import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, Text } from '@/components';
import type { Access } from '@/data/session/access';
import { retryStart } from './platform';

export function UnavailableScreen({
  cause,
  access,
}: {
  cause: string;
  access: Access;
}): ReactElement {
  const { t } = useTranslation('session');
  return (
    <Screen title={t('unavailable')}>
      <ErrorState message={t('unavailableWhy')} onRetry={() => retryStart(access)} />
      <Text variant="small" color="quiet">
        {cause}
      </Text>
    </Screen>
  );
}
