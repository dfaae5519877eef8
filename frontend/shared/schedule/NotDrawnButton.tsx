import { showTimepoint, type ExpectedTube, type Subject } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { ReasonSheet } from '@/shared/forms/ReasonSheet';
import { useSite } from '@/shared/hooks';
import { useNames } from '@/shared/records/names';

interface Props {
  subject: Subject;
  /** The open row that is chosen, if any. */
  row: ExpectedTube | undefined;
  onSaved: () => void;
}

export function NotDrawnButton({ subject, row, onSaved }: Props): ReactElement {
  const { t } = useTranslation('schedule');
  const site = useSite();
  const names = useNames();
  // Kept, since another row may come due while the reason is typed.
  const [asked, setAsked] = useState<ExpectedTube | null>(null);
  const save = (expectedTubeId: string, reason: string): Promise<void> =>
    site
      .save({ name: 'visit.miss', payload: { subjectId: subject.id, expectedTubeId, reason } })
      .then(onSaved);
  return (
    <>
      {row && (
        <Button
          compact
          variant="secondary"
          icon="remove-circle-outline"
          label={t('missed.button', { what: row.timepoint ?? names.type(row.sampleTypeId) })}
          onPress={() => setAsked(row)}
        />
      )}
      {asked && (
        <ReasonSheet
          title={t('missed.title')}
          message={t('missed.why', {
            what: `${showTimepoint(asked)} (${names.type(asked.sampleTypeId)})`,
            number: subject.subjectNumber,
          })}
          usual={Object.values(t('missed.usual', { returnObjects: true }))}
          confirmLabel={t('missed.confirm')}
          onConfirm={(reason) => save(asked.id, reason)}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
