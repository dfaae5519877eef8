import { reportsResults } from '@csc/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { useReference, useSite } from '@/shared/hooks';

export function ResultsButton({ shipmentId }: { shipmentId?: string }): ReactElement | null {
  const { t } = useTranslation('shipments');
  if (!reportsResults(useSite().actor, useReference())) return null;
  const href = shipmentId ? `/results?box=${shipmentId}` : '/results';
  return (
    <Button
      compact
      variant="secondary"
      icon="document-text-outline"
      label={t('reportResults')}
      onPress={() => router.push(href as Href)}
    />
  );
}
