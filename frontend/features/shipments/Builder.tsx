import { asTubeToPack } from '@csc/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Text } from '@/components';
import { useSite } from '@/data/hooks';
import { explain } from '@/features/forms/explain';
import { StatusBadge } from '@/features/records/badges';
import { DetailScreen } from '@/features/records/DetailScreen';
import { Scanner } from '@/features/scanner/Scanner';
import { typedCodes } from '@/features/scanner/typedCodes';
import { CancelButton } from './CancelButton';
import { LostCallNotice, RefusedNotice } from './notices';
import type { ShipmentView } from './queries';
import { SendButton } from './SendButton';
import { useRouteText } from './ShipmentFacts';
import { ShipmentLinks } from './ShipmentLinks';
import { TubeList } from './TubeList';
import { useSending } from './useSending';

/** An open shipment, which takes tubes for as long as it is on screen. */
export function Builder({ view }: { view: ShipmentView }): ReactElement {
  const { t } = useTranslation('shipments');
  const site = useSite();
  const { record } = view;
  const shipmentId = record.id;
  const sending = useSending(shipmentId);
  const [scans, setScans] = useState(0);
  const [removalError, setRemovalError] = useState<unknown>(null);
  const remove = useCallback(
    (sampleId: string) => {
      setRemovalError(null);
      site
        .save({ name: 'shipment.remove', payload: { shipmentId, sampleId } })
        .catch(setRemovalError);
    },
    [site, shipmentId],
  );
  // The box may already be sent, or its list is being confirmed.
  const isFrozen = view.lostCall === 'unanswered' || sending.manifest !== null;

  return (
    <DetailScreen
      kind={`${t('detailTitle')} ${record.qrCode}`}
      scroll={false}
      footer={
        <>
          {!sending.send.busy && <LostCallNotice view={view} />}
          {removalError ? <Notice tone="error" message={explain(removalError)} /> : null}
          <SendButton view={view} sending={sending} />
          {view.tubeCount === 0 && !isFrozen && <CancelButton shipmentId={shipmentId} />}
        </>
      }
    >
      <TubeList view={view} scans={scans} onRemove={isFrozen ? undefined : remove}>
        <RefusedNotice view={view} />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading" color="accent">
            {useRouteText(record)}
          </Text>
          <StatusBadge status={record.status} />
        </View>
        <ShipmentLinks shipment={record} />
        {!isFrozen && (
          <Scanner
            fillsList
            prompt={t('scanTubes')}
            judge={asTubeToPack(shipmentId, site.actor)}
            onAccept={async (tube, scan) => {
              setScans((count) => count + 1);
              sending.close.reset();
              sending.send.reset();
              const payload = { shipmentId, sampleId: tube.id, manualEntry: typedCodes(scan) };
              await site.save({ name: 'shipment.add', payload });
            }}
          />
        )}
      </TubeList>
    </DetailScreen>
  );
}
