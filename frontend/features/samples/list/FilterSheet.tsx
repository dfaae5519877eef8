import { DAY_MS, dayOf, offsetOf, SAMPLE_STATUSES, timeAt } from '@csc/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, DayPicker, Field, Sheet } from '@/components';
import { useReference, useAccess } from '@/shared/hooks';
import { countFilters, type FilterProps } from './FilterChips';
import type { Filters } from './queries';
import { SubjectFilter } from './SubjectFilter';
import { Toggle, Toggles } from './Toggles';

const FilterFields = memo(function FilterFields({ filters, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation(['samples', 'records']);
  const { sampleTypes, expectedTubes, formerExpectedTubes } = useReference();
  const visits = new Set([...expectedTubes, ...formerExpectedTubes].map(({ visit }) => visit));
  const { clock } = useAccess();
  const now = clock.time();
  const days = [
    { value: dayOf(now), label: t('filters.today') },
    { value: dayOf(timeAt(clock.now() - DAY_MS, offsetOf(now))), label: t('filters.yesterday') },
  ];
  const set = (changed: Filters): void => onChange({ ...filters, ...changed });
  return (
    <>
      <Field label={t('filters.status')}>
        <Toggles
          options={SAMPLE_STATUSES.map((value) => ({ value, label: t(`records:status.${value}`) }))}
          value={filters.status}
          onChange={(status) => set({ status })}
        >
          <Toggle
            label={t('filters.attention')}
            isOn={Boolean(filters.needsAttention)}
            onPress={() => set({ needsAttention: !filters.needsAttention || undefined })}
          />
        </Toggles>
      </Field>
      <Field label={t('filters.type')}>
        <Toggles
          options={sampleTypes.map(({ id, name }) => ({ value: id, label: name }))}
          value={filters.typeId}
          onChange={(typeId) => set({ typeId })}
        />
      </Field>
      {visits.size > 0 && (
        <Field label={t('filters.visit')}>
          <Toggles
            options={[...visits].map((value) => ({ value, label: value }))}
            value={filters.visit}
            onChange={(visit) => set({ visit })}
          />
        </Field>
      )}
      <SubjectFilter value={filters.subject} onChange={(subject) => set({ subject })} />
      <View className="gap-2">
        <DayPicker
          label={t('filters.day')}
          value={filters.day ?? ''}
          maximum={dayOf(now)}
          onChange={(day) => set({ day: day || undefined })}
        />
        <Toggles options={days} value={filters.day} onChange={(day) => set({ day })} />
      </View>
    </>
  );
});

interface Props extends FilterProps {
  count: number | undefined;
  onClose: () => void;
}

/** Each choice takes effect at once, and the button says how many tubes are left. */
export function FilterSheet({ filters, onChange, count, onClose }: Props): ReactElement {
  const { t } = useTranslation('samples');
  return (
    <Sheet
      visible
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-3">
          <Button
            compact
            variant="secondary"
            label={t('filters.clear')}
            disabled={countFilters(filters) === 0}
            onPress={() => onChange({})}
            className="min-h-button grow"
          />
          <Button
            compact
            label={t('filters.show', { count })}
            onPress={onClose}
            className="min-h-button grow basis-48"
          />
        </View>
      }
    >
      <FilterFields filters={filters} onChange={onChange} />
    </Sheet>
  );
}
