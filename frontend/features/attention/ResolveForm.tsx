import { parseReason, parseSubjectNumber, Refusal, type Fix } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Button, FormTextField, goBack, Notice, SubScreen, Text } from '@/components';
import { useAccess, useSite } from '@/shared/hooks';
import { currentPayload } from '@/data/outbox/attention';
import { enteredValue, timeFieldOf, type WayOut } from '@/data/outbox/ways-out';
import { showField } from '@/shared/audit/values';
import { explain } from '@/shared/forms/explain';
import { ReasonField } from '@/shared/forms/ReasonField';
import { checkedBy, checkedTime } from '@/shared/forms/rules';
import { TimeField } from '@/shared/forms/TimeField';
import { useAction } from '@/shared/forms/useAction';
import { useLeaveGuard } from '@/shared/forms/useLeaveGuard';
import { resolve } from './answers';
import { labelOfWay, outcomeOf } from './describe';
import type { RefusedWork } from './queries';
import { Entered, NowOnRecord } from './Summary';
import { useFreshScans } from './useFreshScans';

interface Props {
  work: RefusedWork;
  way: WayOut;
  /** All that fit the item, whichever way was chosen. */
  possibleFixes: readonly Fix[];
  onRefused: (refusal: Refusal) => void;
  onBack: () => void;
}

export function ResolveForm({ work, way, possibleFixes, onRefused, onBack }: Props): ReactElement {
  const { t } = useTranslation('attention');
  const { clock } = useAccess();
  const site = useSite();
  const { item, current } = work;
  const payload = currentPayload(item);
  const fixes = way === 'correct' ? possibleFixes : [];
  const scans = useFreshScans(work, fixes, way === 'samePerson' || fixes.includes('subject'));
  const { card, newLabels, codeField, missing } = scans;

  const usual: string[] = Object.values(t(`usual.${way}`, { returnObjects: true }));

  const form = useForm({
    defaultValues: {
      reason: '',
      subjectNumber: String(enteredValue(payload, 'subjectNumber') ?? ''),
      collectedAt:
        work.likelyTime ?? String(enteredValue(payload, timeFieldOf(payload)) ?? clock.time()),
    },
    resolver: yupResolver(
      object({
        reason: checkedBy(parseReason),
        subjectNumber: fixes.includes('number')
          ? checkedBy(parseSubjectNumber)
          : string().defined(),
        collectedAt: fixes.includes('time') ? checkedTime(clock) : string().defined(),
      }),
    ),
  });
  const { control } = form;
  const guard = useLeaveGuard(form.formState.isDirty);
  const submit = useAction(
    form.handleSubmit(async (values) => {
      await resolve(site, work, fixes, { ...values, way, card, newLabels }).catch((error) => {
        if (error instanceof Refusal) onRefused(error);
        throw error;
      });
      guard.leave(goBack);
    }),
  );

  return (
    <SubScreen
      title={labelOfWay(way, item, possibleFixes)}
      // Leaving the screen asks before it drops what was typed.
      onBack={form.formState.isDirty ? goBack : onBack}
      pinned={scans.scanner}
      footer={
        <>
          {codeField.notice}
          {submit.error ? <Notice tone="error" message={explain(submit.error)} /> : null}
          <Button
            variant={way === 'setAside' ? 'destructive' : 'primary'}
            label={t(missing ?? 'resolve')}
            disabled={missing !== null}
            busy={submit.busy}
            onPress={codeField.before(submit.run)}
          />
        </>
      }
    >
      {scans.fields}
      {!card && <Entered work={work} />}
      <Text>{outcomeOf(way, work)}</Text>
      {fixes.includes('overCurrent') && current && (
        <NowOnRecord record={current} fields={Object.keys(Object(payload.changes))} />
      )}
      {fixes.includes('number') && (
        <FormTextField
          control={control}
          name="subjectNumber"
          label={showField('subjectNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {fixes.includes('time') && <TimeField control={control} name="collectedAt" />}
      <ReasonField control={control} name="reason" usual={usual} />
      {guard.question}
    </SubScreen>
  );
}
