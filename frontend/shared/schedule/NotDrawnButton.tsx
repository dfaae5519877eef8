import { showTimepoint, type ChecklistItem, type Subject } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { ReasonSheet } from '@/shared/forms/ReasonSheet';
import { useSite } from '@/shared/hooks';
import { useNames } from '@/shared/records/names';

interface Props {
  subject: Subject;
  /** The row that is chosen, if any. */
  item: ChecklistItem | undefined;
  onSaved: () => void;
}

const textsFor = ({ isOpen }: ChecklistItem): 'missed' | 'unmissed' =>
  isOpen ? 'missed' : 'unmissed';

/** Records an open row as not drawn, or takes that back. */
export function NotDrawnButton({ subject, item, onSaved }: Props): ReactElement {
  const { t } = useTranslation('schedule');
  const site = useSite();
  const names = useNames();
  // Kept, since another row may come due while the reason is typed.
  const [asked, setAsked] = useState<ChecklistItem | null>(null);
  async function save({ row, isOpen }: ChecklistItem, reason: string): Promise<void> {
    await site.save({
      name: 'visit.miss',
      payload: { subjectId: subject.id, expectedTubeId: row.id, reason, takeBack: !isOpen },
    });
    onSaved();
  }
  return (
    <>
      {item && (item.isOpen || item.missedBecause !== null) && (
        <Button
          compact
          variant="secondary"
          icon={item.isOpen ? 'remove-circle-outline' : 'arrow-undo'}
          label={t(`${textsFor(item)}.button`, {
            what: item.row.timepoint ?? names.type(item.row.sampleTypeId),
          })}
          onPress={() => setAsked(item)}
        />
      )}
      {asked && (
        <ReasonSheet
          title={t(`${textsFor(asked)}.title`)}
          message={t(`${textsFor(asked)}.why`, {
            what: `${showTimepoint(asked.row)} (${names.type(asked.row.sampleTypeId)})`,
            number: subject.subjectNumber,
          })}
          usual={Object.values(t(`${textsFor(asked)}.usual`, { returnObjects: true }))}
          confirmLabel={t(`${textsFor(asked)}.confirm`)}
          onConfirm={(reason) => save(asked, reason)}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
