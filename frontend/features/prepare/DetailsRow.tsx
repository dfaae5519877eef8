import { LONGEST_TEXT, parseText, showTime } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button, FormTextField, ListRow, Sheet } from '@/components';
import { checkedBy, checkedTime } from '@/shared/forms/rules';
import { TimeField } from '@/shared/forms/TimeField';
import { useAccess } from '@/shared/hooks';
import type { Preparation } from './usePreparation';

interface Props {
  control: Control<Preparation>;
  onChange: (details: Pick<Preparation, 'preparedAt' | 'comments'>) => void;
}

/** The time and comments, which most preparations leave alone. */
export function DetailsRow({ control, onChange }: Props): ReactElement {
  const { t } = useTranslation(['prepare', 'common']);
  const { clock } = useAccess();
  const [preparedAt, scannedAt, comments] = useWatch({
    control,
    name: ['preparedAt', 'scannedAt', 'comments'],
  });
  const [shownAt, setShownAt] = useState<string | null>(null);
  const form = useForm({
    resolver: yupResolver(object({ time: checkedTime(clock), comments: checkedBy(parseText) })),
  });
  function open(): void {
    const time = preparedAt || scannedAt || clock.time();
    form.reset({ time, comments: comments ?? '' });
    setShownAt(time);
  }
  const done = form.handleSubmit((values) => {
    // A time that was left alone goes on following the scans.
    onChange({
      preparedAt: values.time === shownAt ? preparedAt : values.time,
      comments: values.comments,
    });
    setShownAt(null);
  });
  return (
    <>
      <ListRow
        title={t('details')}
        subtitle={[preparedAt ? showTime(preparedAt) : t('whenScanned'), comments]
          .filter(Boolean)
          .join(' · ')}
        onPress={open}
      />
      <Sheet
        visible={shownAt !== null}
        title={t('details')}
        onClose={() => void done()}
        footer={<Button label={t('common:done')} onPress={() => void done()} />}
      >
        <TimeField control={form.control} name="time" label={t('preparedAt')} />
        <FormTextField
          multiline
          control={form.control}
          name="comments"
          label={t('comments')}
          limit={LONGEST_TEXT}
        />
      </Sheet>
    </>
  );
}
