import { asUnusedCode, type Subject } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Text } from '@/components';
import { AcceptedCode } from '@/features/scanner/AcceptedCode';
import { Scanner } from '@/features/scanner/Scanner';
import type { Scan } from '@/features/scanner/useScanner';

interface Props {
  subject: Subject;
  /** The card that replaces the subject's, if one has been scanned. */
  newCard: Scan | null;
  onChange: (newCard: Scan | null) => void;
}

export function CardField({ subject, newCard, onChange }: Props): ReactElement {
  const { t } = useTranslation('subjects');
  const [isReplacing, setReplacing] = useState(false);
  if (!isReplacing) {
    return (
      <Field label={t('card')}>
        <Text>{subject.qrCode}</Text>
        <Button
          compact
          variant="secondary"
          icon="qr-code-outline"
          label={t('replaceCard')}
          onPress={() => setReplacing(true)}
        />
      </Field>
    );
  }
  return (
    <>
      {newCard ? (
        <Field label={t('card')} hint={t('oldCardStops', { code: subject.qrCode })}>
          <AcceptedCode scan={newCard} onRescan={() => onChange(null)} />
        </Field>
      ) : (
        <Scanner
          prompt={t('scanNewCard')}
          judge={asUnusedCode('subject', subject.studyId)}
          onAccept={(_, scan) => onChange(scan)}
        />
      )}
      <Button
        compact
        variant="plain"
        label={t('keepCard')}
        onPress={() => {
          setReplacing(false);
          onChange(null);
        }}
      />
    </>
  );
}
