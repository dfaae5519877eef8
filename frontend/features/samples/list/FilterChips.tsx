import { isTime, showDay } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components';
import { useNames } from '@/shared/records/names';
import type { Filters } from './queries';

export interface FilterProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function countFilters(filters: Filters): number {
  return Object.values(filters).filter(Boolean).length;
}

export function FilterChips({ filters, onChange }: FilterProps): ReactElement | null {
  const { t } = useTranslation(['samples', 'records']);
  const names = useNames();
  if (countFilters(filters) === 0) return null;
  const { status, typeId, visit, subject, day, needsAttention } = filters;
  const labels: Record<keyof Filters, string | undefined> = {
    status: status && t(`records:status.${status}`),
    typeId: typeId && names.type(typeId),
    visit,
    subject: subject && t('records:subject', { number: subject.subjectNumber }),
    // A browser reports a half-typed year, which is no day to put in words.
    day: day && (isTime(`${day}T00:00Z`) ? showDay(day) : day),
    needsAttention: needsAttention && t('filters.attention'),
  };
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(labels).map(([name, label]) =>
        label ? (
          <Chip
            key={name}
            label={label}
            onRemove={() => onChange({ ...filters, [name]: undefined })}
          />
        ) : null,
      )}
    </View>
  );
}
