import {
  asUnusedCode,
  parseReason,
  parseSubjectNumber,
  parseYearOfBirth,
  Refusal,
  type Subject,
} from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button, goBack, Notice, SubScreen } from '@/components';
import { useAccess, useSite } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { ReasonField } from '@/shared/forms/ReasonField';
import { checkedBy, showBesideField } from '@/shared/forms/rules';
import { useAction } from '@/shared/forms/useAction';
import { useLeaveGuard } from '@/shared/forms/useLeaveGuard';
import { MissingRecord } from '@/shared/records/DetailScreen';
import { ScanField } from '@/shared/scanner/ScanField';
import { useCodeField } from '@/shared/scanner/useCodeField';
import { typedCodes } from '@/shared/scanner/typedCodes';
import type { Scan } from '@/shared/scanner/scanning';
import { CardField } from './CardField';
import { IdentityFields, identityRules } from './IdentityFields';
import { useLookAlikeQuestion } from './useLookAlikeQuestion';
import { useSubject } from './useSubject';

const isStale = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.code === 'edit_stale';

function change<Value>(from: Value, to: Value): { from: Value; to: Value } | undefined {
  return from === to ? undefined : { from, to };
}

function EditForm({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation('subjects');
  const { clock } = useAccess();
  const site = useSite();
  // The values that the user has seen. A sync may change `subject` under the open form.
  const [seen, setSeen] = useState(subject);
  const [newCard, setNewCard] = useState<Scan | null>(null);
  const [isReplacing, setReplacing] = useState(false);
  const codeField = useCodeField();
  const lookAlike = useLookAlikeQuestion();
  const form = useForm({
    defaultValues: {
      subjectNumber: seen.subjectNumber,
      yearOfBirth: String(seen.yearOfBirth ?? ''),
      reason: '',
    },
    resolver: yupResolver(object({ ...identityRules(clock), reason: checkedBy(parseReason) })),
  });
  const guard = useLeaveGuard(form.formState.isDirty || newCard !== null);

  const save = useAction(
    form.handleSubmit(async ({ subjectNumber, yearOfBirth, reason }) => {
      if (isReplacing && !newCard) throw new Refusal('card_required');
      // An untouched number stays as it is stored, in whatever digits.
      const number =
        subjectNumber === seen.subjectNumber ? subjectNumber : parseSubjectNumber(subjectNumber);
      if (
        number !== seen.subjectNumber &&
        !(await lookAlike.isNewPerson({ ...subject, subjectNumber }))
      )
        return;
      const changes = {
        subjectNumber: change(seen.subjectNumber, number),
        yearOfBirth: change(seen.yearOfBirth, parseYearOfBirth(yearOfBirth, clock.time())),
        qrCode: change(seen.qrCode, newCard?.code ?? seen.qrCode),
      };
      const payload = { subjectId: subject.id, changes, reason, manualEntry: typedCodes(newCard) };
      try {
        await site.save({ name: 'subject.edit', payload });
        guard.leave(goBack);
      } catch (error) {
        if (!isStale(error)) return showBesideField(form, error);
        // The refusal shows the other value, so the next save may replace it.
        const field = error.field as keyof typeof changes;
        setSeen({ ...seen, [field]: subject[field] });
        throw error;
      }
    }),
  );

  return (
    <SubScreen
      title={t('editTitle')}
      pinned={
        isReplacing && (
          <ScanField
            scan={newCard}
            onRescan={() => setNewCard(null)}
            prompt={t('scanNewCard')}
            rule={asUnusedCode('subject', subject.studyId)}
            codeField={codeField}
            onAccept={(_, scan) => {
              setNewCard(scan);
              save.reset();
            }}
          />
        )
      }
      footer={
        <>
          {codeField.notice}
          {isStale(save.error) ? (
            <Notice tone="warning" title={explain(save.error)} message={t('saveAgain')} />
          ) : save.error ? (
            <Notice tone="error" message={explain(save.error)} />
          ) : null}
          <Button
            icon="save-outline"
            label={t('saveChanges')}
            busy={save.busy}
            onPress={codeField.before(save.run)}
          />
        </>
      }
    >
      <IdentityFields control={form.control} />
      <CardField
        subject={subject}
        isReplacing={isReplacing}
        onChange={(replaces) => {
          setReplacing(replaces);
          setNewCard(null);
        }}
      />
      <ReasonField
        control={form.control}
        name="reason"
        usual={Object.values(t('editReasons', { returnObjects: true }))}
      />
      {lookAlike.dialog}
      {guard.question}
    </SubScreen>
  );
}

export function EditSubjectScreen(): ReactElement {
  const { t } = useTranslation('subjects');
  const query = useSubject();
  return query.data ? (
    <EditForm subject={query.data.record} />
  ) : (
    <SubScreen title={t('editTitle')}>
      <MissingRecord query={query} />
    </SubScreen>
  );
}
