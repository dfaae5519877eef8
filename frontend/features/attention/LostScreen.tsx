import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Checkbox, EmptyState, PagedList, SubScreen, Text } from '@/components';
import { EventCard } from '@/shared/audit/EventCard';
import { eventsOf } from '@/shared/audit/events';
import { ReasonSheet } from '@/shared/forms/ReasonSheet';
import { useSite, useSiteQuery } from '@/shared/hooks';
import { useNames } from '@/shared/records/names';
import { listLost } from './queries';

/** What a restored server lost, and only another phone can send again. */
export function LostScreen(): ReactElement {
  const { t } = useTranslation('attention');
  const site = useSite();
  const names = useNames();
  const { data: rows = [], isPending } = useSiteQuery(['lost'], listLost);
  const [ticked, setTicked] = useState<string[]>([]);
  const [isAsking, setAsking] = useState(false);
  const all = rows.map(({ id }) => id);
  const chosen = all.filter((id) => ticked.includes(id));
  return (
    <SubScreen
      title={t('lost.title')}
      scroll={false}
      footer={
        chosen.length > 0 && (
          <Button
            variant="destructive"
            label={t('lost.giveUp', { count: chosen.length })}
            onPress={() => setAsking(true)}
          />
        )
      }
    >
      <PagedList
        items={rows}
        loading={isPending}
        keyOf={({ id }) => id}
        header={
          rows.length > 0 && (
            <>
              <Text color="quiet">{t('lost.intro')}</Text>
              {rows.length > 1 && (
                <Checkbox
                  label={t('lost.all')}
                  checked={chosen.length === all.length}
                  onChange={(isOn) => setTicked(isOn ? all : [])}
                />
              )}
            </>
          )
        }
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('lost.none')}
            message={t('lost.noneWhy')}
          />
        }
        renderItem={({ id, label, history }) => (
          <View className="gap-2">
            <Checkbox
              label={label}
              checked={chosen.includes(id)}
              onChange={(isOn) =>
                setTicked(isOn ? [...chosen, id] : chosen.filter((one) => one !== id))
              }
            />
            <View role="list" className="gap-2">
              {eventsOf(history, names).map((event) => (
                <EventCard key={event.entry.id} event={event} />
              ))}
            </View>
          </View>
        )}
      />
      {isAsking && chosen.length > 0 && (
        <ReasonSheet
          destructive
          title={t('lost.giveUp', { count: chosen.length })}
          message={t('lost.outcome')}
          usual={[t('lost.usual')]}
          confirmLabel={t('lost.confirm')}
          onConfirm={(reason) => site.giveUpLost(chosen, reason)}
          onClose={() => setAsking(false)}
        />
      )}
    </SubScreen>
  );
}
