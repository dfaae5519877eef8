import { parseText } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button, FormTextField, goBack, Notice, SubScreen } from '@/components';
import { useSite, useSiteQuery } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { checkedBy } from '@/shared/forms/rules';
import { useAction } from '@/shared/forms/useAction';
import { useLeaveGuard } from '@/shared/forms/useLeaveGuard';
import { MissingRecord } from '@/shared/records/DetailScreen';
import { AcceptedCode } from '@/shared/scanner/AcceptedCode';
import { typedCodes } from '@/shared/scanner/typedCodes';
import type { Scan } from '@/shared/scanner/scanning';
import { LostCallNotice, RefusedNotice, WarningsNotice } from './notices';
import { manifestOf, viewShipment } from './queries';
import { ShipmentFacts } from './ShipmentFacts';
import { TubeList } from './TubeList';

const resolver = yupResolver(object({ note: checkedBy(parseText) }));

/** The scanned box's tubes, for the technician to check and confirm. */
export function ReceiveForm({
  shipmentId,
  scan,
}: {
  shipmentId: string;
  scan: Scan;
}): ReactElement {
  const { t } = useTranslation(['shipments', 'common']);
  const site = useSite();
  const query = useSiteQuery(['receipt', shipmentId], async (sql) => {
    const view = await viewShipment(sql, shipmentId);
    return view && { view, manifest: await manifestOf(sql, shipmentId) };
  });
  const { control, handleSubmit } = useForm({ defaultValues: { note: '' }, resolver });
  const confirm = useAction((sampleIds: string[]) =>
    handleSubmit(({ note }) =>
      site.call({
        name: 'shipment.receive',
        payload: { shipmentId, sampleIds, note, manualEntry: typedCodes(scan) },
      }),
    )(),
  );
  // A colleague may confirm first, and this note is then still unsaved.
  const note = useWatch({ control, name: 'note' }).trim();
  const isNoteUnsaved = note !== '' && note !== query.data?.view.record.receiptNote;
  const guard = useLeaveGuard(isNoteUnsaved);

  if (!query.data) {
    return (
      <SubScreen title={t('receiveTitle')}>
        <MissingRecord query={query} />
      </SubScreen>
    );
  }
  const { view, manifest } = query.data;
  const isReceived = view.record.status === 'Received';
  const footer = isReceived ? (
    <>
      <Notice
        tone="success"
        title={t('received')}
        message={t(isNoteUnsaved ? 'noteUnsaved' : 'receivedWhy')}
      />
      <Button label={t('common:done')} onPress={goBack} />
    </>
  ) : (
    <>
      {!confirm.busy && <LostCallNotice view={view} />}
      {confirm.error ? <Notice tone="error" message={explain(confirm.error)} /> : null}
      <Button
        label={t('confirm', { count: manifest.sampleIds.length })}
        busy={confirm.busy}
        disabled={view.lostCall === 'unanswered' && !confirm.busy}
        onPress={() => confirm.run(manifest.sampleIds)}
      />
    </>
  );
  return (
    <SubScreen title={t('receiveTitle')} scroll={false} footer={footer}>
      <TubeList view={view}>
        <RefusedNotice view={view} />
        <AcceptedCode scan={scan} />
        <WarningsNotice manifest={manifest} />
        <ShipmentFacts shipment={view.record} />
        {(!isReceived || isNoteUnsaved) && (
          <FormTextField
            readOnly={confirm.busy}
            multiline
            control={control}
            name="note"
            label={t('note')}
            hint={t('noteHint')}
          />
        )}
      </TubeList>
      {guard.question}
    </SubScreen>
  );
}
