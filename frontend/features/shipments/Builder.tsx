import { asTubeToPack } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, UndoNotice } from '@/components';
import { useSite } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { DetailScreen } from '@/shared/records/DetailScreen';
import { Scanner } from '@/shared/scanner/Scanner';
import { useCodeField } from '@/shared/scanner/useCodeField';
import { CancelButton } from './CancelButton';
import { LostCallNotice, RefusedNotice } from './notices';
import { wasPackedIn, type ShipmentView } from './queries';
import { SendButton } from './SendButton';
import { useRouteText } from './ShipmentFacts';
import { ShipmentLinks } from './ShipmentLinks';
import { TubeList } from './TubeList';
import { usePacking } from './usePacking';
import { useSending } from './useSending';

/** An open shipment, which takes tubes for as long as it is on screen. */
export function Builder({ view }: { view: ShipmentView }): ReactElement {
  const { t } = useTranslation('shipments');
  const site = useSite();
  const { record, leftIn } = view;
  const toTakeOut = leftIn[0] ?? view.notToShip;
  const shipmentId = record.id;
  const sending = useSending(record);
  const { scans, removed, error, pack, remove, undoRemoval } = usePacking(shipmentId);
  const codeField = useCodeField();
  // The box may already be sent, or its list is being confirmed.
  const isFrozen = view.lostCall === 'unanswered' || sending.manifest !== null;

  const scanner = (
    <Scanner
      prompt={t('scanTubes')}
      rule={asTubeToPack(shipmentId, site.actor)}
      job={`pack ${shipmentId}`}
      needsTap={({ id }) => site.read((sql) => wasPackedIn(sql, id, shipmentId))}
      offer={t('putBack')}
      codeField={codeField}
      onAccept={(tube, scan) => {
        sending.close.reset();
        sending.send.reset();
        return pack(tube, scan);
      }}
    />
  );
  return (
    <DetailScreen
      kind={`${t('detailTitle')} ${record.qrCode}`}
      scroll={false}
      pinned={!isFrozen && scanner}
      footer={
        <>
          {!sending.send.busy && <LostCallNotice view={view} />}
          {codeField.notice}
          {error ? <Notice tone="error" message={explain(error)} /> : null}
          {toTakeOut && !isFrozen ? (
            <Notice
              small
              tone="error"
              message={t(leftIn[0] ? 'leftIn' : 'notToShip', { code: toTakeOut.tubeQr })}
              action={{
                label: t('isOut', { code: toTakeOut.tubeQr }),
                onPress: () => remove(toTakeOut),
              }}
            />
          ) : (
            removed[0] && !isFrozen && <UndoNotice label={removed[0].tubeQr} onUndo={undoRemoval} />
          )}
          <SendButton view={view} sending={sending} onClose={codeField.before(sending.close.run)} />
        </>
      }
    >
      <TubeList
        view={view}
        scans={scans}
        onRemove={isFrozen ? undefined : remove}
        summary={useRouteText(record)}
      >
        <RefusedNotice view={view} />
        <ShipmentLinks shipment={record} />
        {view.tubeCount + leftIn.length === 0 && !isFrozen && (
          <CancelButton shipmentId={shipmentId} />
        )}
      </TubeList>
    </DetailScreen>
  );
}
