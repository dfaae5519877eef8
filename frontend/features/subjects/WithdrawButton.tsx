import { parseReason, type Subject } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button, Notice, Sheet, Text } from '@/components';
import { useSite } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { ReasonField } from '@/shared/forms/ReasonField';
import { checkedBy } from '@/shared/forms/rules';
import { useAction } from '@/shared/forms/useAction';
import { useLeaveGuard } from '@/shared/forms/useLeaveGuard';

const resolver = yupResolver(object({ reason: checkedBy(parseReason) }));

export function WithdrawButton({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation('subjects');
  const site = useSite();
  const [isOpen, setOpen] = useState(false);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { reason: '' }, resolver });
  const guard = useLeaveGuard(formState.isDirty);
  const withdraw = useAction(
    handleSubmit(async ({ reason }) => {
      await site.save({ name: 'subject.withdraw', payload: { subjectId: subject.id, reason } });
      setOpen(false);
    }),
  );
  return (
    <>
      <Button
        compact
        className="grow"
        variant="destructive"
        icon="person-remove-outline"
        label={t('withdraw')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('withdrawTitle', { number: subject.subjectNumber })}
        onClose={() => setOpen(false)}
        footer={
          <>
            {withdraw.error ? <Notice tone="error" message={explain(withdraw.error)} /> : null}
            <Button
              variant="destructive"
              label={t('withdrawConfirm')}
              busy={withdraw.busy}
              onPress={withdraw.run}
            />
          </>
        }
      >
        <Text>{t('withdrawWhy')}</Text>
        <ReasonField
          control={control}
          name="reason"
          usual={Object.values(t('withdrawReasons', { returnObjects: true }))}
        />
      </Sheet>
      {guard.question}
    </>
  );
}
