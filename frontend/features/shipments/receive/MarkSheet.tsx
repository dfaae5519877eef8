import { DAMAGES, LONGEST_TEXT, parseText, type Condition, type Sample } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, mixed, object } from 'yup';
import { Button, Checkbox, Choices, FormTextField, Notice, Sheet, Text } from '@/components';
import { explain } from '@/shared/forms/explain';
import { checkedBy } from '@/shared/forms/rules';
import { useAction } from '@/shared/forms/useAction';
import { useQuestion } from '@/shared/forms/useQuestion';
import { Flags } from '@/shared/records/badges';
import type { Mark } from './check';

const resolver = yupResolver(
  object({
    condition: mixed<Condition>().defined(),
    note: checkedBy(parseText),
    isToHold: boolean().defined(),
  }),
);

interface Props {
  tube: Sample;
  mark: Mark | undefined;
  /** For a missing tube that has turned up by itself. */
  isLate?: boolean;
  onDone: (mark: Mark) => void | Promise<unknown>;
  onClose: () => void;
}

export function MarkSheet({ tube, mark, isLate, onDone, onClose }: Props): ReactElement {
  const { t } = useTranslation(['shipments', 'records', 'common']);
  const defaultValues = {
    condition: mark?.condition ?? 'ok',
    note: mark?.note ?? '',
    isToHold: mark?.isToHold ?? false,
  };
  const { control, handleSubmit, getValues } = useForm({ defaultValues, resolver });
  const { field: condition } = useController({ control, name: 'condition' });
  const { field: hold } = useController({ control, name: 'isToHold' });
  const done = useAction(handleSubmit(async (values) => onDone({ ...mark, ...values })));
  const conditions: Condition[] = isLate ? ['ok', ...DAMAGES] : ['ok', 'missing', ...DAMAGES];
  const question = useQuestion();
  async function close(): Promise<void> {
    const mayClose =
      getValues('note') === defaultValues.note ||
      (await question.ask({
        destructive: true,
        title: t('common:unsaved.title'),
        message: t('common:unsaved.message'),
        confirmLabel: t('common:unsaved.discard'),
        cancelLabel: t('common:unsaved.keep'),
      }));
    if (mayClose) onClose();
  }
  return (
    <Sheet
      visible
      title={tube.tubeQr}
      onClose={() => void close()}
      footer={
        <>
          {done.error ? <Notice tone="error" message={explain(done.error)} /> : null}
          <Button
            label={t(isLate ? 'check.receiveLate' : 'check.mark')}
            busy={done.busy}
            onPress={done.run}
          />
        </>
      }
    >
      <Text>
        {t(isLate ? 'check.wasMissing' : 'records:subject', { number: tube.subjectNumber })}
      </Text>
      <Flags sync="synced" tube={tube} />
      <Choices
        compact
        label={t('check.condition')}
        options={conditions.map((value) => ({ value, label: t(`records:condition.${value}`) }))}
        value={condition.value}
        onChange={condition.onChange}
      />
      <Checkbox label={t('check.hold')} checked={hold.value} onChange={hold.onChange} />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('check.tubeNote')}
        limit={LONGEST_TEXT}
      />
      {question.dialog}
    </Sheet>
  );
}
