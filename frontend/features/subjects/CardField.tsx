import type { Subject } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Text } from '@/components';

interface Props {
  subject: Subject;
  isReplacing: boolean;
  onChange: (isReplacing: boolean) => void;
}

export function CardField({
  subject: { qrCode: code },
  isReplacing,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('subjects');
  return (
    <Field label={t('card')}>
      <Text>{isReplacing ? t('oldCardStops', { code }) : code}</Text>
      <Button
        compact
        variant="secondary"
        icon={isReplacing ? 'arrow-undo' : 'qr-code-outline'}
        label={t(isReplacing ? 'keepCard' : 'replaceCard')}
        onPress={() => onChange(!isReplacing)}
      />
    </Field>
  );
}
