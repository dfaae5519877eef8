import { expectedTube, isSameSlot, scheduleOf, showTimepoint, type Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Choices, Field, Sheet } from '@/components';
import { useReference } from '@/shared/hooks';
import type { EditValues } from './useEditForm';

/** A draw can move to any row that expects its type. */
export function VisitField({
  tube,
  control,
}: {
  tube: Sample;
  control: Control<EditValues>;
}): ReactElement | null {
  const { t } = useTranslation('samples');
  const reference = useReference();
  const { field, fieldState } = useController({ control, name: 'expectedTubeId' });
  const [isOpen, setOpen] = useState(false);
  const own = expectedTube(reference, tube.expectedTubeId);
  const ofType = scheduleOf(reference, tube.studyId).filter(
    ({ sampleTypeId }) => sampleTypeId === tube.sampleTypeId,
  );
  // Its own row stands in for a newer one of the same name, whose limits it was never under.
  const rows = new Set([
    ...ofType.map((row) => (own && isSameSlot(row, own) ? own : row)),
    ...(own ? [own] : []),
  ]);
  if (tube.parentSampleId !== null || rows.size === 0) return null;
  const options = [
    ...[...rows].map((row) => ({ value: row.id, label: showTimepoint(row) })),
    { value: '', label: t('edit.unscheduled') },
  ];
  const label = t('field.expectedTubeId');
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Button
        compact
        variant="secondary"
        icon="calendar-outline"
        label={options.find(({ value }) => value === field.value)?.label ?? label}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={tube.tubeQr} onClose={() => setOpen(false)}>
        <Choices
          label={label}
          options={options}
          value={field.value}
          onChange={(id) => {
            field.onChange(id);
            setOpen(false);
          }}
        />
      </Sheet>
    </Field>
  );
}
