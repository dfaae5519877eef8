import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useSite } from '@/shared/hooks';
import { AttentionNotice } from '@/shared/records/AttentionNotice';
import type { Manifest, ShipmentView } from './queries';

/** After a send or receive with no answer: that the phone is checking, and then whether it went. */
export function LostCallNotice({ view }: { view: ShipmentView }): ReactElement | null {
  const { t } = useTranslation('shipments');
  const site = useSite();
  const { record, lostCall } = view;
  const call = site.actor.siteId === record.fromSiteId ? 'send' : 'receive';
  if (lostCall === null || record.status === 'Cancelled') return null;
  if (call === 'send' ? record.sentAt : record.receivedAt)
    return <Notice tone="success" message={t(`lost.${call}.went`)} />;
  if (lostCall === 'checked') return <Notice tone="error" message={t(`lost.${call}.failed`)} />;
  return <Notice tone="warning" title={t('lost.checking')} message={t(`lost.${call}.checking`)} />;
}

export function RefusedNotice({ view }: { view: ShipmentView }): ReactElement | null {
  const { t } = useTranslation('shipments');
  const { sync, disputedCodes, leftIn, record } = view;
  if (leftIn.length > 0 && record.status !== 'Open')
    return (
      <Notice
        tone="warning"
        message={t('leftInSent', { codes: leftIn.map(({ tubeQr }) => tubeQr).join(', ') })}
      />
    );
  if (disputedCodes.length > 0)
    return <AttentionNotice message={t('disputed', { codes: disputedCodes.join(', ') })} />;
  return sync === 'attention' ? <AttentionNotice /> : null;
}

/** A warning on one row of a long list is easy to miss. */
export function WarningsNotice({ manifest }: { manifest: Manifest }): ReactElement | null {
  const { t } = useTranslation('shipments');
  const count = manifest.warnings;
  return count > 0 ? <Notice tone="warning" message={t('warned', { count })} /> : null;
}
