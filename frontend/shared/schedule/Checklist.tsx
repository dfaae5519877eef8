import { MINUTE_MS, showTimeOfDay, type ChecklistItem, type Visit } from '@csc/domain';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Icon, Text, Touchable, type IconName } from '@/components';
import { useAccess } from '@/shared/hooks';
import { useNames } from '@/shared/records/names';
import { useNow } from '@/shared/useNow';
import { showDuration, TimeLeft } from './timeLeft';

function Standing({
  item: { row, draws, dueAt, isOpen, missedBecause },
}: {
  item: ChecklistItem;
}): ReactElement | null {
  const { t } = useTranslation(['schedule', 'records']);
  const now = useNow();
  if (missedBecause !== null) return <Badge label={t('missed.badge')} />;
  if (isOpen)
    return dueAt === null ? null : (
      <TimeLeft dueAt={dueAt} windowMinutes={row.windowMinutes} now={now} />
    );
  if (draws.some(({ outOfWindow }) => outOfWindow))
    return <Badge tone="warning" label={t('records:outOfWindow')} />;
  return null;
}

function useFacts({ row, draws, dueAt, missedBecause }: ChecklistItem): string {
  const { t } = useTranslation('schedule');
  const { clock } = useAccess();
  const type = useNames().type(row.sampleTypeId);
  const [last, minutes] = [draws.at(-1), row.minutesAfterDose];
  const planned =
    dueAt !== null
      ? t('dueAt', { time: showTimeOfDay(clock.time(dueAt)) })
      : minutes !== null &&
        t(minutes < 0 ? 'beforeDose' : 'afterDose', {
          duration: showDuration(Math.abs(minutes) * MINUTE_MS),
        });
  return [
    row.timepoint !== null && type,
    Math.max(row.count, draws.length) > 1 &&
      t('counted', { drawn: draws.length, expected: row.count }),
    missedBecause ?? (last ? t('drawnAt', { time: showTimeOfDay(last.drawnAt) }) : planned),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface RowProps {
  item: ChecklistItem;
  isChosen: boolean;
  onChoose: (item: ChecklistItem) => void;
}

function Row({ item, isChosen, onChoose }: RowProps): ReactElement {
  const type = useNames().type(item.row.sampleTypeId);
  const facts = useFacts(item);
  const isDrawn = !item.isOpen && item.missedBecause === null;
  const icon: IconName = isChosen
    ? 'radio-button-on'
    : isDrawn
      ? 'checkmark-circle'
      : item.isOpen
        ? 'radio-button-off'
        : 'remove-circle';
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={() => onChoose(item)}
      className={clsx(
        'flex-row items-center gap-2 rounded-control border px-3 py-2',
        isChosen ? 'border-accent bg-accent-soft' : 'border-outline bg-card',
      )}
    >
      <Icon name={icon} color={isChosen ? 'accent' : isDrawn ? 'success' : 'outline'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text bold color={isChosen ? 'accent' : 'ink'}>
            {item.row.timepoint ?? type}
          </Text>
          <Standing item={item} />
        </View>
        {facts ? (
          <Text variant="small" color="quiet">
            {facts}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

interface Props extends Pick<RowProps, 'onChoose'> {
  visit: Visit;
  chosen: ChecklistItem | undefined;
}

/** What is open comes first, since the camera leaves room for only a few rows. */
export function Checklist({ visit, chosen, onChoose }: Props): ReactElement {
  const items = [...visit.items].sort((one, other) => Number(other.isOpen) - Number(one.isOpen));
  const { t } = useTranslation('schedule');
  return (
    <View role="radiogroup" aria-label={t('checklist', { visit: visit.name })} className="gap-2">
      {items.map((item) => (
        <Row key={item.row.id} item={item} isChosen={item === chosen} onChoose={onChoose} />
      ))}
    </View>
  );
}
