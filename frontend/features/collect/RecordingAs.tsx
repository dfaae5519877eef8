import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components';
import { useSignedIn } from '@/data/hooks';

/** Phones are shared, and the tube will carry this name. */
export function RecordingAs(): ReactElement {
  const { t } = useTranslation('collect');
  return (
    <Text variant="small" color="quiet" className="text-center">
      {t('recordingAs', { name: useSignedIn().user.displayName })}
    </Text>
  );
}
