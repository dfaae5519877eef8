import { LONGEST_TEXT } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, Choices, TextField } from '@/components';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The usual reasons, each one tap. */
  usual: readonly string[];
}

const JOINT = ': ';

/** A sheet forgets its fields while it is hidden, and the form's value does not. */
function partsOf(reason: string, usual: readonly string[]): { chosen: string; typed: string } {
  const chosen = usual.find((one) => (reason + JOINT).startsWith(one + JOINT)) ?? '';
  return { chosen, typed: chosen ? reason.slice(chosen.length + JOINT.length) : reason };
}

/** Holds the chosen reason, the typed one, or both. */
export function ReasonField<Values extends FieldValues, Output>({
  control,
  name,
  usual,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [{ chosen, typed }, setParts] = useState(() => partsOf(field.value, usual));
  function change(parts: { chosen: string; typed: string }): void {
    setParts(parts);
    field.onChange([parts.chosen, parts.typed.trim()].filter(Boolean).join(JOINT));
  }
  return (
    <>
      <Choices
        compact
        label={t('reason')}
        options={usual.map((reason) => ({ value: reason, label: reason }))}
        value={chosen}
        onChange={(reason) => change({ chosen: reason, typed })}
      />
      <TextField
        multiline
        ref={field.ref}
        label={t('ownReason')}
        hint={chosen ? t('bothReasons') : undefined}
        limit={LONGEST_TEXT - (chosen ? chosen.length + JOINT.length : 0)}
        value={typed}
        error={fieldState.error?.message}
        onChangeText={(text) => change({ chosen, typed: text })}
      />
      {chosen && typed ? (
        <Chip label={chosen} onRemove={() => change({ chosen: '', typed })} />
      ) : null}
    </>
  );
}
