import { dayOf, showTime, showTimeOfDay, type Subject, type Visit } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Notice, Text } from '@/components';
import { explain } from '@/shared/forms/explain';
import { useAction } from '@/shared/forms/useAction';
import { useAccess, useSite } from '@/shared/hooks';
import { DoseSheet } from './DoseSheet';

interface Props {
  subject: Subject;
  visit: Visit;
  /** False if it is no longer known who is in the chair. */
  mayAct?: () => boolean;
}

export function DoseRow({ subject, visit, mayAct = () => true }: Props): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { clock } = useAccess();
  const site = useSite();
  const [asked, setAsked] = useState<Visit | null>(null);
  const doseNow = useAction(async () => {
    const payload = { subjectId: subject.id, visit: visit.name, dosedAt: clock.time() };
    if (mayAct()) await site.save({ name: 'visit.dose', payload });
  });
  if (!visit.hasDose) return null;
  const { dosedAt } = visit;
  const ask = (): void => void (mayAct() && setAsked(visit));
  return (
    <>
      {dosedAt === null ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            compact
            className="grow"
            icon="medical"
            label={t('dose.now')}
            busy={doseNow.busy}
            onPress={doseNow.run}
          />
          <Button
            compact
            className="grow"
            variant="secondary"
            label={t('dose.earlier')}
            onPress={ask}
          />
        </View>
      ) : (
        <View className="flex-row items-center gap-2">
          <Icon name="medical" color="success" size={20} />
          <Text bold role="status" className="flex-1">
            {t('dose.recorded', {
              time:
                dayOf(dosedAt) === dayOf(clock.time()) ? showTimeOfDay(dosedAt) : showTime(dosedAt),
            })}
          </Text>
          <Button compact variant="plain" label={t('dose.correct')} onPress={ask} />
        </View>
      )}
      {doseNow.error ? <Notice small tone="error" message={explain(doseNow.error)} /> : null}
      {asked && <DoseSheet subject={subject} visit={asked} onClose={() => setAsked(null)} />}
    </>
  );
}
