import { showTime, type Sample } from '@csc/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, goBack, IconButton, ListRow, Notice, PagedList, SubScreen } from '@/components';
import { useSite, useSiteQuery } from '@/shared/hooks';
import { MissingRecord } from '@/shared/records/DetailScreen';
import { useNames } from '@/shared/records/names';
import { useCodeField } from '@/shared/scanner/useCodeField';
import { RefusedNotice, WarningsNotice } from '../notices';
import { manifestOf, viewShipment } from '../queries';
import { ShipmentFacts } from '../ShipmentFacts';
import { TubeList } from '../TubeList';
import { ArrivalSheet } from './ArrivalSheet';
import { checkKeyOf, isLeftOutOf, withMarks, type Check } from './check';
import { CheckRow } from './CheckRow';
import { CheckScanner } from './CheckScanner';
import { ConfirmReceipt } from './ConfirmReceipt';
import { MarkSheet } from './MarkSheet';

/** The scanned box's tubes, for the technician to check and confirm. */
export function CheckScreen({
  shipmentId,
  first,
}: {
  shipmentId: string;
  first: Check;
}): ReactElement {
  const { t } = useTranslation(['shipments', 'common']);
  const site = useSite();
  const names = useNames();
  const codeField = useCodeField();
  const [check, setCheck] = useState(first);
  const [open, setOpen] = useState<Sample | 'arrival' | null>(null);
  const query = useSiteQuery(['receipt', shipmentId], async (sql) => {
    const view = await viewShipment(sql, shipmentId);
    return view && { view, manifest: await manifestOf(sql, shipmentId) };
  });
  useEffect(() => {
    // If the storage has failed, confirming says so.
    site.remember(checkKeyOf(shipmentId), check).catch(() => undefined);
  }, [site, shipmentId, check]);

  if (!query.data) {
    return (
      <SubScreen title={t('receiveTitle')}>
        <MissingRecord query={query} />
      </SubScreen>
    );
  }
  const { view, manifest } = query.data;
  const { record } = view;
  const { tubes } = manifest;
  if (record.status === 'Received') {
    const isLeftOut = isLeftOutOf(check, record, tubes);
    const footer = (
      <>
        <Notice
          tone={isLeftOut ? 'warning' : 'success'}
          title={t('received')}
          message={t(isLeftOut ? 'checkUnsaved' : 'receivedWhy')}
        />
        <Button label={t('common:done')} onPress={goBack} />
      </>
    );
    return (
      <SubScreen
        key="received"
        title={t('receiveTitle')}
        subtitle={record.qrCode}
        scroll={false}
        footer={footer}
      >
        <TubeList view={view}>
          <RefusedNotice view={view} />
          {isLeftOut && check.note ? <Notice title={t('note')} message={check.note} /> : null}
          <ShipmentFacts shipment={record} />
        </TubeList>
      </SubScreen>
    );
  }

  const shared = { tubes, check, codeField, onChange: setCheck };
  const header = (
    <>
      <RefusedNotice view={view} />
      <WarningsNotice manifest={manifest} />
      <ListRow
        title={t('fromSite', { site: names.site(record.fromSiteId) })}
        subtitle={[
          t('check.arrived', { time: showTime(check.arrivedAt) }),
          record.transport && t(`transports.${record.transport}`),
          check.note,
        ]
          .filter(Boolean)
          .join(' · ')}
        action={
          <IconButton
            icon="create-outline"
            color="accent"
            label={t('check.arrival')}
            onPress={() => setOpen('arrival')}
          />
        }
      />
      {check.unlisted.map((scan) => (
        <ListRow
          key={scan.code}
          title={scan.code}
          subtitle={t('check.notListed')}
          action={
            <IconButton
              icon="trash-outline"
              color="error"
              label={t('common:remove', { label: scan.code })}
              onPress={() =>
                setCheck({ ...check, unlisted: check.unlisted.filter((one) => one !== scan) })
              }
            />
          }
        />
      ))}
    </>
  );
  const isTicked = ({ id }: Sample): boolean => check.marks[id]?.condition === 'ok';
  return (
    <SubScreen
      title={t('receiveTitle')}
      subtitle={record.qrCode}
      scroll={false}
      pinned={
        view.lostCall !== 'unanswered' && <CheckScanner shipmentId={shipmentId} {...shared} />
      }
      footer={
        <>
          {codeField.notice}
          <ConfirmReceipt view={view} {...shared} />
        </>
      }
    >
      <PagedList
        // What still needs a look stands first.
        items={[...tubes.filter((tube) => !isTicked(tube)), ...tubes.filter(isTicked)]}
        keyOf={({ id }) => id}
        header={header}
        renderItem={(tube) => (
          <CheckRow tube={tube} mark={check.marks[tube.id]} onPress={setOpen} />
        )}
      />
      {open === 'arrival' && (
        <ArrivalSheet
          {...check}
          onDone={(arrival) => {
            setCheck({ ...check, ...arrival });
            setOpen(null);
          }}
        />
      )}
      {open && open !== 'arrival' && (
        <MarkSheet
          tube={open}
          mark={check.marks[open.id]}
          onClose={() => setOpen(null)}
          onDone={(mark) => {
            setCheck(withMarks(check, [open.id], mark));
            setOpen(null);
          }}
        />
      )}
    </SubScreen>
  );
}
