import { parseReason } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import {
  Button,
  Checkbox,
  EmptyState,
  Notice,
  PagedList,
  Sheet,
  SubScreen,
  Text,
} from '@/components';
import { EventCard } from '@/shared/audit/EventCard';
import { eventsOf } from '@/shared/audit/events';
import { explain } from '@/shared/forms/explain';
import { ReasonField } from '@/shared/forms/ReasonField';
import { checkedBy } from '@/shared/forms/rules';
import { useAction } from '@/shared/forms/useAction';
import { useSite, useSiteQuery } from '@/shared/hooks';
import { useNames } from '@/shared/records/names';
import { listLost } from './queries';

const resolver = yupResolver(object({ reason: checkedBy(parseReason) }));

function GiveUpSheet({ ids, onClose }: { ids: string[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation('attention');
  const site = useSite();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' }, resolver });
  const giveUp = useAction(
    handleSubmit(({ reason }) => site.giveUpLost(ids, reason).then(onClose)),
  );
  return (
    <Sheet
      visible
      title={t('lost.giveUp', { count: ids.length })}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          label={t('lost.confirm')}
          busy={giveUp.busy}
          onPress={giveUp.run}
        />
      }
    >
      <Text>{t('lost.outcome')}</Text>
      <ReasonField control={control} name="reason" usual={[t('lost.usual')]} />
      {giveUp.error ? <Notice tone="error" message={explain(giveUp.error)} /> : null}
    </Sheet>
  );
}

/** What a restored server lost, and only another phone can send again. */
export function LostScreen(): ReactElement {
  const { t } = useTranslation('attention');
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
        <GiveUpSheet ids={chosen} onClose={() => setAsking(false)} />
      )}
    </SubScreen>
  );
}
