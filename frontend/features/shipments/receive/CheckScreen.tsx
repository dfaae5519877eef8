import { showTime, type Sample } from '@csc/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, PagedList, SubScreen, Text } from '@/components';
import { useSite, useSiteQuery } from '@/shared/hooks';
import { MissingRecord } from '@/shared/records/DetailScreen';
import { useNames } from '@/shared/records/names';
import { useCodeField } from '@/shared/scanner/useCodeField';
import { RefusedNotice, WarningsNotice } from '../notices';
import { manifestOf, viewShipment } from '../queries';
import { ArrivalSheet } from './ArrivalSheet';
import { checkKeyOf, inOrderOfNeed, withMarks, type Check } from './check';
import { CheckRow } from './CheckRow';
import { CheckScanner } from './CheckScanner';
import { ConfirmReceipt } from './ConfirmReceipt';
import { MarkSheet } from './MarkSheet';
import { Received } from './Received';

const ROWS_A_PAGE = 15;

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
  const [inHandId, setInHandId] = useState<string>();
  const [rowCount, setRowCount] = useState(ROWS_A_PAGE);
  const [open, setOpen] = useState<Sample | 'arrival' | null>(null);
  const query = useSiteQuery(['receipt', shipmentId], async (sql) => {
    const view = await viewShipment(sql, shipmentId);
    return view && { view, manifest: await manifestOf(sql, shipmentId) };
  });
  const isReceived = query.data?.view.record.status === 'Received';
  useEffect(() => {
    // If the storage has failed, confirming says so.
    site.remember(checkKeyOf(shipmentId), isReceived ? null : check).catch(() => undefined);
  }, [site, shipmentId, check, isReceived]);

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
  if (isReceived) return <Received view={view} tubes={tubes} check={check} />;

  const shared = { tubes, check, codeField, onChange: setCheck };
  const rowOf = (tube: Sample): ReactElement => (
    <CheckRow tube={tube} mark={check.marks[tube.id]} onPress={setOpen} />
  );
  const inHand = tubes.find(({ id }) => id === inHandId);
  const others = inOrderOfNeed(check, tubes).filter((tube) => tube !== inHand);
  function takeInHand(id: string): void {
    setInHandId(id);
    // A scan shifts every row, which a long list would then lay out again.
    setRowCount(ROWS_A_PAGE);
  }
  const facts = [
    t('fromSite', { site: names.site(record.fromSiteId) }),
    record.transport && t(`transports.${record.transport}`),
    t('check.arrived', { time: showTime(check.arrivedAt) }),
    check.note,
  ];
  const header = (
    <>
      {/* Under the camera, so that the tube in hand can be marked however long the list is. */}
      {inHand && rowOf(inHand)}
      <RefusedNotice view={view} />
      <WarningsNotice manifest={manifest} />
      <Text variant="small" color="quiet">
        {facts.filter(Boolean).join(' · ')}
      </Text>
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
  return (
    <SubScreen
      title={t('receiveTitle')}
      subtitle={record.qrCode}
      scroll={false}
      action={
        <IconButton
          icon="create-outline"
          color="inverse"
          label={t('check.arrival')}
          onPress={() => setOpen('arrival')}
        />
      }
      pinned={
        view.lostCall !== 'unanswered' && (
          <CheckScanner shipment={record} onInHand={takeInHand} {...shared} />
        )
      }
      footer={
        <>
          {codeField.notice}
          <ConfirmReceipt view={view} {...shared} />
        </>
      }
    >
      <PagedList
        items={others.slice(0, rowCount)}
        onLoadMore={
          rowCount < others.length ? () => setRowCount(rowCount + ROWS_A_PAGE) : undefined
        }
        keyOf={({ id }) => id}
        header={header}
        renderItem={rowOf}
      />
      {open === 'arrival' && (
        <ArrivalSheet
          shipment={record}
          arrival={check}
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
