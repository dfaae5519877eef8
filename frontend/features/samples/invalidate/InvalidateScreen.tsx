import {
  INVALID_REASONS,
  LONGEST_TEXT,
  parseReason,
  parseText,
  type InvalidReason,
} from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object, string } from 'yup';
import {
  Button,
  Choices,
  FormTextField,
  goBack,
  Notice,
  SubScreen,
  useInFront,
} from '@/components';
import { checkedBy } from '@/shared/forms/rules';
import { useLeaveGuard } from '@/shared/forms/useLeaveGuard';
import { i18n } from '@/i18n';
import { TubeCard, TubeFormScreen, type TubeFormProps } from '../TubeFormScreen';
import { useObstacle } from '../useObstacle';
import { SignSheet, type Invalidation } from './SignSheet';

const schema = object({
  invalidReason: mixed<InvalidReason>().required(() =>
    i18n.t('invalidate.chooseReason', { ns: 'samples' }),
  ),
  text: string()
    .defined()
    .when('invalidReason', ([reason]) => checkedBy(reason === 'other' ? parseReason : parseText)),
});

function InvalidateForm({ title, tube, manualEntry }: TubeFormProps): ReactElement {
  const { t } = useTranslation(['samples', 'records']);
  const { control, handleSubmit, clearErrors } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { text: '' },
  });
  const { field, fieldState } = useController({ control, name: 'invalidReason' });
  const guard = useLeaveGuard(useWatch({ control, name: 'text' }).trim() !== '');
  const obstacle = useObstacle('invalidate', tube);
  const [invalidation, setInvalidation] = useState<Invalidation | null>(null);
  const [isSigned, setSigned] = useState(false);
  // Unmounting the sheet behind the lock screen drops a half-typed password.
  const inFront = useInFront();

  const confirm = handleSubmit(({ invalidReason, text }) =>
    setInvalidation({
      sampleId: tube.record.id,
      invalidReason,
      text: parseText(text) || null,
      manualEntry,
    }),
  );
  const onSigned = (): void => {
    setSigned(true);
    guard.leave(goBack);
  };
  return (
    <SubScreen
      title={title}
      footer={
        <>
          {obstacle && !isSigned ? <Notice tone="error" message={obstacle} /> : null}
          <Button
            icon="arrow-forward"
            label={t('invalidate.next')}
            disabled={obstacle !== null}
            onPress={() => void confirm()}
          />
        </>
      }
    >
      <TubeCard tube={tube.record} />
      <Choices
        compact
        label={t('invalidate.reason')}
        options={INVALID_REASONS.map((value) => ({
          value,
          label: t(`records:invalidReason.${value}`),
        }))}
        value={field.value}
        error={fieldState.error?.message}
        onChange={(reason) => {
          field.onChange(reason);
          clearErrors('text');
        }}
      />
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('invalidate.details')}
        hint={t('invalidate.detailsOptional')}
        limit={LONGEST_TEXT}
      />
      {invalidation && inFront && !obstacle && (
        <SignSheet
          tube={tube}
          invalidation={invalidation}
          onSigned={onSigned}
          onClose={() => setInvalidation(null)}
        />
      )}
      {guard.question}
    </SubScreen>
  );
}

export function InvalidateScreen(): ReactElement {
  const { t } = useTranslation('samples');
  return <TubeFormScreen title={t('invalidate.title')} Form={InvalidateForm} />;
}
