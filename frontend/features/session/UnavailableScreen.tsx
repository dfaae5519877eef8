import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, Text } from '@/components';
import type { Session } from '@/data/session/session';
import { retryStart } from './platform';

export function UnavailableScreen({
  cause,
  session,
}: {
  cause: string;
  session: Session;
}): ReactElement {
  const { t } = useTranslation('session');
  return (
    <Screen title={t('unavailable')}>
      <ErrorState message={t('unavailableWhy')} onRetry={() => retryStart(session)} />
      <Text variant="small" color="quiet">
        {cause}
      </Text>
    </Screen>
  );
}
