import {
  asAnyRecord,
  asIncomingShipment,
  isSameCourierRef,
  Refusal,
  whyNotReceiveLate,
} from '@csc/domain';
import type { Actor, Sample, ScanRule, Shipment } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Notice, SubScreen } from '@/components';
import { useAccess, useSite, useSiteQuery } from '@/shared/hooks';
import { openRecord } from '@/shared/records/links';
import { useNames } from '@/shared/records/names';
import { Scanner } from '@/shared/scanner/Scanner';
import type { Scan } from '@/shared/scanner/scanning';
import { halfChecked, shipmentsTo } from '../queries';
import { checkKeyOf, type Check } from './check';
import { CheckScreen } from './CheckScreen';
import { LateReceipt } from './LateReceipt';

function asArrival(actor: Actor): ScanRule<Shipment | Sample> {
  return (view, raw) => {
    const { entity, record } = asAnyRecord(view, raw);
    if (entity !== 'sample') return asIncomingShipment(actor)(view, raw);
    if (record.receivedAt && record.destinationSiteId === actor.siteId)
      throw new Refusal('code_checked', { code: record.tubeQr });
    const refusal = whyNotReceiveLate(record, actor);
    if (refusal) throw refusal;
    return record;
  };
}

export function ReceiveScreen(): ReactElement {
  const { t } = useTranslation('shipments');
  const { clock } = useAccess();
  const site = useSite();
  const names = useNames();
  const [begun, setBegun] = useState<{ shipmentId: string; first: Check } | null>(null);
  const [late, setLate] = useState<{ tube: Sample; scan: Scan } | null>(null);
  const [found, setFound] = useState<Sample | null>(null);
  const kept = useSiteQuery(['half checked'], halfChecked).data ?? [];
  if (begun) return <CheckScreen {...begun} />;

  async function begin(shipmentId: string, scan: Scan): Promise<void> {
    const fresh = { scan, marks: {}, unlisted: [], note: '', arrivedAt: clock.time() };
    setBegun({ shipmentId, first: (await site.recall<Check>(checkKeyOf(shipmentId))) ?? fresh });
  }

  async function byCourierRef(raw: string, refusal: Refusal): Promise<Shipment | Refusal> {
    if (refusal.code !== 'code_malformed' && refusal.code !== 'code_unknown_prefix') return refusal;
    const incoming = await site.read((sql) => shipmentsTo(sql, site.actor.siteId));
    const [only, other] = incoming.filter(({ courierRef }) =>
      isSameCourierRef(courierRef ?? '', raw),
    );
    if (other) return new Refusal('courier_ambiguous');
    return only ?? new Refusal('shipment_unknown', { code: raw.slice(0, 40) });
  }

  const scanner = (
    <Scanner
      tall
      looksAgain
      readsBarcodes
      job="receive"
      prompt={t('scanShipment')}
      rule={asArrival(site.actor)}
      lookUp={byCourierRef}
      onAccept={(record, scan) =>
        'tubeQr' in record ? setLate({ tube: record, scan }) : begin(record.id, scan)
      }
    />
  );
  return (
    <SubScreen title={t('receiveTitle')} pinned={scanner}>
      {found && (
        <>
          <Notice tone="success" message={t('check.found', { code: found.tubeQr })} />
          <Button
            compact
            variant="secondary"
            label={t('check.openTube')}
            onPress={() => openRecord('sample', found.id)}
          />
        </>
      )}
      {kept.map(({ id, qrCode, fromSiteId }) => (
        <ListRow
          key={id}
          title={t('check.goOn')}
          subtitle={`${qrCode} · ${t('fromSite', { site: names.site(fromSiteId) })}`}
          onPress={() => void begin(id, { code: qrCode, typed: false }).catch(() => undefined)}
        />
      ))}
      {late && (
        <LateReceipt
          {...late}
          onReceived={() => setFound(late.tube)}
          onClose={() => setLate(null)}
        />
      )}
    </SubScreen>
  );
}
