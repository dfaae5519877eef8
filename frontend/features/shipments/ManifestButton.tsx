import type { Shipment } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { printPage } from '@/data/device/print';
import { useAction } from '@/shared/forms/useAction';
import { useHasAllRecords, useSite } from '@/shared/hooks';
import { useNames } from '@/shared/records/names';
import { manifestPage } from './manifestPage';
import { manifestOf } from './queries';

export function ManifestButton({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation('shipments');
  const site = useSite();
  const hasAllRecords = useHasAllRecords();
  const names = useNames();
  const print = useAction(async () => {
    const { tubes } = await site.read((sql) => manifestOf(sql, shipment.id));
    await printPage(await manifestPage(shipment, tubes, names));
  });
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="print-outline"
        label={t('manifest.print')}
        disabled={!hasAllRecords}
        busy={print.busy}
        onPress={print.run}
      />
      {print.error ? <Notice tone="error" message={t('manifest.failed')} /> : null}
    </>
  );
}
