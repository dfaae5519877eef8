import type { Shipment } from '@csc/domain';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Sheet } from '@/components';
import { shipmentHistoryOf } from '@/data/history';
import { History } from '@/shared/audit/History';
import { ShowQrButton } from '@/shared/records/ShowQrButton';

/** The code and the history open as sheets, since hundreds of tubes may fill the screen. */
export const ShipmentLinks = memo(function ShipmentLinks({
  shipment,
}: {
  shipment: Shipment;
}): ReactElement {
  const { t } = useTranslation('shipments');
  const [isHistoryOpen, setHistoryOpen] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className="max-w-full grow">
        <ShowQrButton
          code={shipment.qrCode}
          title={t('detailTitle')}
          hint={shipment.status === 'Open' ? t('writeCode') : undefined}
        />
      </View>
      <Button
        compact
        className="grow"
        variant="secondary"
        icon="time-outline"
        label={t('history')}
        onPress={() => setHistoryOpen(true)}
      />
      <Sheet visible={isHistoryOpen} title={shipment.qrCode} onClose={() => setHistoryOpen(false)}>
        <History recordId={shipment.id} read={shipmentHistoryOf} />
      </Sheet>
    </View>
  );
});
