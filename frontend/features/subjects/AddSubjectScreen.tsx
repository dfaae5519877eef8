import { asUnusedCode, attempt, labelOf, parseCode, parseYearOfBirth, Refusal } from '@csc/domain';
import type { Study } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, object, string } from 'yup';
import { Button, Choices, goBack, Notice, SubScreen, Text } from '@/components';
import { useReference, useAccess, useSite } from '@/shared/hooks';
import { explain, explainRefusal } from '@/shared/forms/explain';
import { showBesideField } from '@/shared/forms/rules';
import { useAction } from '@/shared/forms/useAction';
import { useLeaveGuard } from '@/shared/forms/useLeaveGuard';
import { useLastSyncText } from '@/shared/sync/useLastSyncText';
import { ScanField } from '@/shared/scanner/ScanField';
import { typedCodes } from '@/shared/scanner/typedCodes';
import { useCodeField } from '@/shared/scanner/useCodeField';
import { IdentityFields, identityRules } from './IdentityFields';
import { useLookAlikeQuestion } from './useLookAlikeQuestion';

/** A card that was scanned on another screen, and its study; otherwise a site's only study. */
function startFrom(raw: unknown, studies: readonly Study[]): { qrCode: string; studyId: string } {
  const code = attempt(() => parseCode(String(raw)));
  const label = code instanceof Refusal ? undefined : labelOf(code, studies);
  if (label?.entity === 'subject' && label.study)
    return { qrCode: String(code), studyId: label.study.id };
  return { qrCode: '', studyId: (studies.length === 1 && studies[0]?.id) || '' };
}

export function AddSubjectScreen(): ReactElement {
  const { t } = useTranslation('subjects');
  const { clock, newId } = useAccess();
  const site = useSite();
  const { studies } = useReference();
  const lastSync = useLastSyncText();
  const params = useLocalSearchParams<{ code?: string; typed?: string }>();
  const form = useForm({
    defaultValues: {
      ...startFrom(params.code, studies),
      typed: params.typed === '1',
      subjectNumber: '',
      yearOfBirth: '',
    },
    resolver: yupResolver(
      object({
        qrCode: string().required(t('cardRequired')),
        typed: boolean().defined(),
        studyId: string().required(explainRefusal({ code: 'unknown_study' })),
        ...identityRules(clock),
      }),
    ),
  });
  const { control } = form;
  const card = useController({ control, name: 'qrCode' });
  const study = useController({ control, name: 'studyId' });
  const scan = { code: card.field.value, typed: useWatch({ control, name: 'typed' }) };
  const guard = useLeaveGuard(form.formState.isDirty);
  const codeField = useCodeField();
  const lookAlike = useLookAlikeQuestion();

  const save = useAction(
    form.handleSubmit(async ({ qrCode, studyId, subjectNumber, yearOfBirth }) => {
      if (!(await lookAlike.isNewPerson({ id: '', studyId, subjectNumber }))) return;
      const payload = {
        subjectId: newId(),
        studyId,
        subjectNumber,
        qrCode,
        yearOfBirth: parseYearOfBirth(yearOfBirth, clock.time()),
        manualEntry: typedCodes(scan),
      };
      await site.save({ name: 'subject.create', payload }).then(
        () => guard.leave(goBack),
        (error) => showBesideField(form, error),
      );
    }),
  );

  return (
    <SubScreen
      title={t('addTitle')}
      pinned={
        <ScanField
          scan={scan.code ? scan : null}
          onRescan={() => card.field.onChange('')}
          prompt={t('scanCard')}
          rule={asUnusedCode('subject', study.field.value || undefined)}
          codeField={codeField}
          onAccept={(label, { typed }) => {
            form.setValue('typed', typed);
            study.field.onChange(label.study?.id);
            card.field.onChange(label.code);
          }}
        />
      }
      footer={
        <>
          {codeField.notice}
          {save.error ? <Notice tone="error" message={explain(save.error)} /> : null}
          {card.fieldState.error?.message ? (
            <Notice tone="error" message={card.fieldState.error.message} />
          ) : null}
          <Button
            icon="save-outline"
            label={t('save')}
            busy={save.busy}
            onPress={codeField.before(save.run)}
          />
        </>
      }
    >
      <Choices
        label={t('study')}
        options={studies.map(({ id, code, name }) => ({ value: id, label: code, detail: name }))}
        value={study.field.value}
        error={study.fieldState.error?.message}
        onChange={(id) => {
          study.field.onChange(id);
          form.clearErrors('qrCode');
        }}
      />
      <IdentityFields control={control} />
      <Text variant="small" color="quiet">
        {t('unsyncedSubjects', { lastSync })}
      </Text>
      {lookAlike.dialog}
      {guard.question}
    </SubScreen>
  );
}
