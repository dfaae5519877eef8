import { parseReason, type Subject, type Time, type Visit } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Button, Notice, Sheet } from '@/components';
import { explain } from '@/shared/forms/explain';
import { ReasonField } from '@/shared/forms/ReasonField';
import { checkedBy, checkedTime } from '@/shared/forms/rules';
import { TimeField } from '@/shared/forms/TimeField';
import { useAction } from '@/shared/forms/useAction';
import { useOldTimeQuestion } from '@/shared/forms/useOldTimeQuestion';
import { useAccess, useSite } from '@/shared/hooks';

interface Props {
  subject: Subject;
  /** As the user saw it, so that a colleague's later change is not overwritten. */
  visit: Visit;
  onClose: () => void;
}

export function DoseSheet({
  subject,
  visit: { name: visit, dosedAt: formerDosedAt },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('schedule');
  const { clock } = useAccess();
  const site = useSite();
  const oldTime = useOldTimeQuestion();
  const [defaultValues] = useState(() => ({ dosedAt: formerDosedAt ?? clock.time(), reason: '' }));
  const { control, handleSubmit, trigger, getValues } = useForm({
    defaultValues,
    resolver: yupResolver(
      object({
        dosedAt: checkedTime(clock),
        reason: formerDosedAt ? checkedBy(parseReason) : string().defined(),
      }),
    ),
  });
  async function store(dosedAt: Time | null): Promise<void> {
    const reason = getValues('reason') || null;
    await site.save({
      name: 'visit.dose',
      payload: { subjectId: subject.id, visit, dosedAt, formerDosedAt, reason },
    });
    onClose();
  }
  const save = useAction(
    handleSubmit(async ({ dosedAt }) => (await oldTime.confirm(dosedAt)) && store(dosedAt)),
  );
  const takeBack = useAction(
    async () => (await trigger('reason', { shouldFocus: true })) && store(null),
  );
  const error = save.error ?? takeBack.error;
  return (
    <Sheet
      visible
      title={t('dose.title', { visit, number: subject.subjectNumber })}
      onClose={onClose}
      footer={
        <>
          {error ? <Notice tone="error" message={explain(error)} /> : null}
          <Button label={t('dose.save')} busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <TimeField control={control} name="dosedAt" label={t('dose.time')} />
      {formerDosedAt && (
        <>
          <ReasonField
            control={control}
            name="reason"
            usual={Object.values(t('dose.usual', { returnObjects: true }))}
          />
          <Button
            compact
            variant="secondary"
            label={t('dose.takeBack')}
            busy={takeBack.busy}
            onPress={takeBack.run}
          />
        </>
      )}
      {oldTime.dialog}
    </Sheet>
  );
}
