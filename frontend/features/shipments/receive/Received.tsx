import type { Sample } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, goBack, Notice, SubScreen } from '@/components';
import { RefusedNotice } from '../notices';
import type { ShipmentView } from '../queries';
import { ShipmentFacts } from '../ShipmentFacts';
import { TubeList } from '../TubeList';
import { isLeftOutOf, type Check } from './check';

interface Props {
  view: ShipmentView;
  tubes: readonly Sample[];
  check: Check;
}

/** The box as the server recorded it, which a colleague may have confirmed first. */
export function Received({ view, tubes, check }: Props): ReactElement {
  const { t } = useTranslation(['shipments', 'common']);
  const { record } = view;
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
    <SubScreen title={t('receiveTitle')} subtitle={record.qrCode} scroll={false} footer={footer}>
      <TubeList view={view}>
        <RefusedNotice view={view} />
        {isLeftOut && check.note ? <Notice title={t('note')} message={check.note} /> : null}
        <ShipmentFacts shipment={record} />
      </TubeList>
    </SubScreen>
  );
}
