import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';

/** Receipt always starts at the scanner, as proof that the box is at hand. */
export function ReceiveButton(): ReactElement {
  const { t } = useTranslation('shipments');
  return (
    <Button
      icon="scan-outline"
      label={t('receive')}
      onPress={() => router.push('/shipment/receive' as Href)}
    />
  );
}
