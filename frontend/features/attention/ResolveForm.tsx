import { parseReason, parseSubjectNumber, Refusal, type RefusalCode } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Button, Choices, FormTextField, goBack, Notice, SubScreen } from '@/components';
import { useSession, useSite } from '@/data/hooks';
import { currentPayload } from '@/data/outbox/attention';
import { enteredValue, fixesFor, waysOut, type WayOut } from '@/data/outbox/ways-out';
import { showField } from '@/features/audit/values';
import { explain } from '@/features/forms/explain';
import { ReasonField } from '@/features/forms/ReasonField';
import { checkedBy, checkedTime } from '@/features/forms/rules';
import { TimeField } from '@/features/forms/TimeField';
import { useAction } from '@/features/forms/useAction';
import { useLeaveGuard } from '@/features/forms/useLeaveGuard';
import { resolve } from './answers';
import { labelOfWay, outcomeOf } from './describe';
import type { RefusedWork } from './queries';
import { ExistingCard, Relabel, type Card, type NewLabels } from './scans';
import { NowOnRecord, Summary } from './Summary';

export function ResolveForm({ work }: { work: RefusedWork }): ReactElement {
  const { t } = useTranslation('attention');
  const { clock } = useSession();
  const site = useSite();
  const { item, current } = work;
  const payload = currentPayload(item);
  const [refusals, setRefusals] = useState<RefusalCode[]>([item.lastError?.code ?? []].flat());
  const [chosen, choose] = useState<WayOut | null>(null);
  const [card, setCard] = useState<Card | null>(null);
  const [newLabels, setNewLabels] = useState<NewLabels>({});

  const ways = waysOut(item.name, refusals);
  const way = ways.find((one) => one === chosen);
  const allFixes = fixesFor(item.name, refusals);
  const fixes = way === 'correct' ? allFixes : [];
  const needsCard = way === 'samePerson' || fixes.includes('subject');
  const needsLabel = fixes.includes('code') && !fixes.includes('number');
  const isScanned = (!needsCard || card) && (!needsLabel || Object.keys(newLabels).length > 0);

  const usual: string[] = way ? Object.values(t(`usual.${way}`, { returnObjects: true })) : [];

  const form = useForm({
    defaultValues: {
      reason: '',
      subjectNumber: String(enteredValue(payload, 'subjectNumber') ?? ''),
      collectedAt: String(enteredValue(payload, 'collectedAt') ?? clock.time()),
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
      if (!way) return;
      await resolve(site, work, fixes, { ...values, way, card, newLabels }).catch((error) => {
        // Mending one refusal can bring another to light, with ways out of its own.
        if (error instanceof Refusal) setRefusals([...refusals, error.code]);
        throw error;
      });
      guard.leave(goBack);
    }),
  );

  return (
    <SubScreen
      title={t('resolveTitle')}
      footer={
        <>
          {submit.error ? <Notice tone="error" message={explain(submit.error)} /> : null}
          <Button
            variant={way === 'setAside' ? 'destructive' : 'primary'}
            label={t(!way ? 'chooseFirst' : isScanned ? 'resolve' : 'scanFirst')}
            disabled={!way || !isScanned}
            busy={submit.busy}
            onPress={submit.run}
          />
        </>
      }
    >
      <Summary work={work} />
      <Choices
        label={t('choose')}
        hint={way && outcomeOf(way, work)}
        options={ways.map((value) => ({ value, label: labelOfWay(value, item, allFixes) }))}
        value={way}
        onChange={(next) => {
          choose(next);
          // A one-tap reason belongs to its way out.
          if (usual.includes(form.getValues('reason'))) form.setValue('reason', '');
          submit.reset();
        }}
      />
      {needsCard && <ExistingCard work={work} value={card} onChange={setCard} />}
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
      {fixes.includes('code') && <Relabel work={work} value={newLabels} onChange={setNewLabels} />}
      {fixes.includes('time') && <TimeField control={control} name="collectedAt" />}
      {way && <ReasonField control={control} name="reason" usual={usual} />}
      {guard.question}
    </SubScreen>
  );
}
