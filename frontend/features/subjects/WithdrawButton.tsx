import { parseReason, type Subject } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button, Choices, Notice, Sheet, Text } from '@/components';
import { useSite } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { ReasonField } from '@/shared/forms/ReasonField';
import { checkedBy } from '@/shared/forms/rules';
import { useAction } from '@/shared/forms/useAction';
import { useLeaveGuard } from '@/shared/forms/useLeaveGuard';

const resolver = yupResolver(object({ reason: checkedBy(parseReason) }));

/** Withdraws a subject, or revokes the use of the samples of one who has withdrawn. */
export function WithdrawButton({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation('subjects');
  const site = useSite();
  const [isOpen, setOpen] = useState(false);
  const isActive = subject.status === 'Active';
  const [use, setUse] = useState<'kept' | 'revoked' | null>(null);
  const [isUseAsked, setUseAsked] = useState(false);
  const what = isActive ? 'withdrawal' : 'revocation';
  const { control, handleSubmit, formState, reset } = useForm({
    defaultValues: { reason: '' },
    resolver,
  });
  const guard = useLeaveGuard(formState.isDirty);
  const withdraw = useAction(
    handleSubmit(async ({ reason }) => {
      setUseAsked(true);
      if (isActive && !use) return;
      const name = !isActive || use === 'revoked' ? 'subject.revoke_use' : 'subject.withdraw';
      await site.save({ name, payload: { subjectId: subject.id, reason } });
      setOpen(false);
      reset();
    }),
  );
  return (
    <>
      <Button
        compact
        className="grow"
        variant="destructive"
        icon="person-remove-outline"
        label={t(`${what}.button`)}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t(`${what}.title`, { number: subject.subjectNumber })}
        onClose={() => setOpen(false)}
        footer={
          <>
            {/* The question itself may have scrolled out of view. */}
            {isActive && isUseAsked && !use && (
              <Notice small tone="error" message={t('use.required')} />
            )}
            {withdraw.error ? <Notice tone="error" message={explain(withdraw.error)} /> : null}
            <Button
              variant="destructive"
              label={t(`${what}.confirm`)}
              busy={withdraw.busy}
              onPress={withdraw.run}
            />
          </>
        }
      >
        <Text>{t(`${what}.why`)}</Text>
        {isActive && (
          <Choices
            compact
            label={t('use.question')}
            options={(['kept', 'revoked'] as const).map((value) => ({
              value,
              label: t(`use.${value}`),
            }))}
            value={use}
            onChange={setUse}
          />
        )}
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
