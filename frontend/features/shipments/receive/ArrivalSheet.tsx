import { checkArrival, isTime, LONGEST_TEXT, parseText, type Shipment } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button, FormTextField, Sheet } from '@/components';
import { checkedBy, checkedTime } from '@/shared/forms/rules';
import { TimeField } from '@/shared/forms/TimeField';
import { useAccess } from '@/shared/hooks';
import type { Check } from './check';

type Arrival = Pick<Check, 'arrivedAt' | 'note'>;

interface Props {
  shipment: Shipment;
  arrival: Arrival;
  onDone: (arrival: Arrival) => void;
}

export function ArrivalSheet({ shipment, arrival, onDone }: Props): ReactElement {
  const { t } = useTranslation(['shipments', 'common']);
  const afterSending = checkedBy((time) => isTime(time) && checkArrival(shipment, time));
  const rules = object({
    arrivedAt: checkedTime(useAccess().clock).concat(afterSending),
    note: checkedBy(parseText),
  });
  const { control, handleSubmit } = useForm({
    defaultValues: { arrivedAt: arrival.arrivedAt, note: arrival.note },
    resolver: yupResolver(rules),
  });
  // Closing keeps what was typed too.
  const done = (): void => void handleSubmit((values) => onDone(values))();
  return (
    <Sheet
      visible
      title={t('check.arrival')}
      onClose={done}
      footer={<Button label={t('common:done')} onPress={done} />}
    >
      <TimeField control={control} name="arrivedAt" label={t('check.arrivedAt')} />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('note')}
        hint={t('noteHint')}
        limit={LONGEST_TEXT}
      />
    </Sheet>
  );
}
