import { currentVisit, expectedTube, isSameSlot, nextItem } from '@csc/domain';
import type { ChecklistItem, Reference, Subject } from '@csc/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Choices, Field, Notice, Sheet, Text } from '@/components';
import { useHasAllRecords, useReference, useSite } from '@/shared/hooks';
import { Checklist } from '@/shared/schedule/Checklist';
import { DoseRow } from '@/shared/schedule/DoseRow';
import { NotDrawnButton } from '@/shared/schedule/NotDrawnButton';
import { useVisits } from '@/shared/schedule/queries';
import { StillDownloading } from '@/shared/sync/StillDownloading';
import { useNow } from '@/shared/useNow';
import { useCollection } from './collection';
import type { Planned } from './flow';
import { TypePicker } from './TypePicker';

function plannedFor(item: ChecklistItem | undefined, { sampleTypes }: Reference): Planned | null {
  const sampleType = sampleTypes.find(({ id }) => id === item?.row.sampleTypeId);
  return item && sampleType ? { row: item.row, sampleType } : null;
}

/** The subject's visit as a checklist, with its next tube chosen. */
export function VisitPlan({ subject }: { subject: Subject }): ReactElement | null {
  const { t } = useTranslation(['collect', 'schedule']);
  const { collection, flow } = useCollection();
  const reference = useReference();
  const now = useNow();
  const [isChanging, setChanging] = useState(false);
  const visits = useVisits(subject, flow.lastSaved?.id);
  const chosenRow = expectedTube(reference, flow.expectedTubeId ?? null);
  const isSettled = flow.isChosen || flow.tube !== null;
  const named = (isSettled && chosenRow?.visit) || flow.visit;
  const visit = visits && (visits.find(({ name }) => name === named) ?? currentVisit(visits, now));
  const { headStart } = useSite().sync;
  // Without the subject's earlier tubes, the first row of the first visit would seem to be next.
  const knowsTubes = useHasAllRecords() || headStart.hasTubesOf(subject.id);
  const next = visit && knowsTubes ? nextItem(visit, now) : undefined;

  const isDifferent = visit !== undefined && next?.row.id !== chosenRow?.id;
  useEffect(() => {
    if (isDifferent) collection.note({ type: 'rowProposed', planned: plannedFor(next, reference) });
  }, [collection, isDifferent, next, reference, flow.isChosen]);

  if (!visits || !visit) return null;
  const chosen = chosenRow && visit.items.find(({ row }) => isSameSlot(row, chosenRow));
  const following = visits[visits.indexOf(visit) + 1];
  function turnTo(name: string): void {
    setChanging(false);
    collection.act({ type: 'visitChosen', visit: name });
  }

  if (flow.isChosen && !chosenRow) {
    return (
      <Field label={t('unscheduledType')}>
        <TypePicker
          chosenId={flow.typeId}
          onChoose={(sampleType) => collection.act({ type: 'typeChosen', sampleType })}
        />
        <Button
          compact
          variant="plain"
          label={t('toChecklist', { visit: visit.name })}
          onPress={() => turnTo(visit.name)}
        />
      </Field>
    );
  }
  return (
    <View className="gap-2">
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" aria-level={2} variant="label">
          {visit.name}
        </Text>
        {visits.length > 1 && (
          <Button
            compact
            variant="plain"
            label={t('changeVisit')}
            onPress={() => setChanging(true)}
          />
        )}
      </View>
      {!knowsTubes && <StillDownloading affects="visit" />}
      {visit.progress === 'done' && (
        <Notice
          small
          tone="success"
          message={t('visitDone', { visit: visit.name })}
          action={
            following && {
              label: t('beginVisit', { visit: following.name }),
              onPress: () => turnTo(following.name),
            }
          }
        />
      )}
      <DoseRow subject={subject} visit={visit} mayAct={() => collection.act({ type: 'touched' })} />
      <Checklist
        visit={visit}
        chosen={chosen}
        onChoose={(item) =>
          collection.act({ type: 'rowChosen', planned: plannedFor(item, reference) })
        }
      />
      <NotDrawnButton
        subject={subject}
        item={flow.tube ? undefined : chosen}
        onSaved={() => turnTo(visit.name)}
      />
      <Button
        compact
        variant="secondary"
        icon="add"
        label={t('unscheduled')}
        onPress={() => collection.act({ type: 'rowChosen', planned: null })}
      />
      <Sheet visible={isChanging} title={t('chooseVisit')} onClose={() => setChanging(false)}>
        <Choices
          label={t('visit')}
          options={visits.map(({ name, progress }) => ({
            value: name,
            label: name,
            detail: t(`schedule:progress.${progress}`),
          }))}
          value={visit.name}
          onChange={turnTo}
        />
      </Sheet>
    </View>
  );
}
