import { parseCourierRef, parseReason, type Shipment } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button, Notice, Sheet } from '@/components';
import { explain } from '@/shared/forms/explain';
import { ReasonField } from '@/shared/forms/ReasonField';
import { checkedBy } from '@/shared/forms/rules';
import { useAction } from '@/shared/forms/useAction';
import { useQuestion } from '@/shared/forms/useQuestion';
import { useSite } from '@/shared/hooks';
import { CourierField, useReuseQuestion } from './CourierField';

const resolver = yupResolver(
  object({ courierRef: checkedBy(parseCourierRef), reason: checkedBy(parseReason) }),
);

/** Corrects the courier reference of a shipment that has left. */
export function CourierButton({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation('shipments');
  const site = useSite();
  const question = useQuestion();
  const isMeantAgain = useReuseQuestion(question);
  /** The reference that the user saw. */
  const [from, setFrom] = useState<string | null>(null);
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { courierRef: '', reason: '' },
    resolver,
  });
  const save = useAction(
    handleSubmit(async ({ courierRef: to, reason }) => {
      if (from === null || !(await isMeantAgain(shipment, to))) return;
      await site.save({
        name: 'shipment.edit',
        payload: { shipmentId: shipment.id, changes: { courierRef: { from, to } }, reason },
      });
      setFrom(null);
      reset();
    }),
  );
  function open(): void {
    reset({ courierRef: shipment.courierRef ?? '', reason: '' }, { keepDirtyValues: true });
    setFrom(shipment.courierRef);
  }
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="create-outline"
        label={t('correct.title')}
        onPress={open}
      />
      <Sheet
        visible={from !== null}
        title={t('correct.title')}
        onClose={() => setFrom(null)}
        footer={
          <>
            {save.error ? <Notice tone="error" message={explain(save.error)} /> : null}
            <Button label={t('correct.save')} busy={save.busy} onPress={save.run} />
          </>
        }
      >
        <CourierField control={control} name="courierRef" />
        <ReasonField
          control={control}
          name="reason"
          usual={[t('correct.typo'), t('correct.rebooked')]}
        />
        {question.dialog}
      </Sheet>
    </>
  );
}
