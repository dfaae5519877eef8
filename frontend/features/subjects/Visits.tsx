import type { Subject, Visit } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ListRow, SectionHeading, Sheet, type Tone } from '@/components';
import { Checklist } from '@/shared/schedule/Checklist';
import { DoseRow } from '@/shared/schedule/DoseRow';
import { NotDrawnButton } from '@/shared/schedule/NotDrawnButton';
import { useVisits } from '@/shared/schedule/queries';

const TONES: Record<Visit['progress'], Tone> = {
  done: 'success',
  partly: 'warning',
  toCome: 'neutral',
};

/** For what is recorded once the subject, and so their card, has gone. */
function VisitSheet({
  subject,
  visit,
  onClose,
}: {
  subject: Subject;
  visit: Visit;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('subjects');
  const [rowId, choose] = useState<string | null>(null);
  const chosen = visit.items.find(({ row }) => row.id === rowId);
  return (
    <Sheet
      visible
      title={t('visitOf', { visit: visit.name, number: subject.subjectNumber })}
      onClose={onClose}
    >
      <DoseRow subject={subject} visit={visit} />
      <Checklist visit={visit} chosen={chosen} onChoose={({ row }) => choose(row.id)} />
      <NotDrawnButton subject={subject} item={chosen} onSaved={() => choose(null)} />
    </Sheet>
  );
}

export function Visits({ subject }: { subject: Subject }): ReactElement | null {
  const { t } = useTranslation(['subjects', 'schedule']);
  const visits = useVisits(subject) ?? [];
  const [openName, setOpenName] = useState<string | null>(null);
  const open = visits.find(({ name }) => name === openName);
  if (visits.length === 0) return null;
  function countsOf({ items }: Visit): string {
    const drawn = items.reduce((sum, { draws }) => sum + draws.length, 0);
    const expected = items.reduce((sum, { row }) => sum + row.count, 0);
    const missed = items.filter(({ missedBecause }) => missedBecause !== null).length;
    return [t('drawn', { drawn, count: expected }), missed > 0 && t('missed', { count: missed })]
      .filter(Boolean)
      .join(' · ');
  }
  return (
    <View className="gap-2.5">
      <SectionHeading>{t('visits')}</SectionHeading>
      {visits.map((visit) => (
        <ListRow
          key={visit.name}
          title={visit.name}
          subtitle={countsOf(visit)}
          badge={
            <Badge tone={TONES[visit.progress]} label={t(`schedule:progress.${visit.progress}`)} />
          }
          onPress={() => setOpenName(visit.name)}
        />
      ))}
      {open && <VisitSheet subject={subject} visit={open} onClose={() => setOpenName(null)} />}
    </View>
  );
}
