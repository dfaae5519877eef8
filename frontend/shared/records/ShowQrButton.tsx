import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QrCode, Sheet, Text } from '@/components';

interface Props {
  code: string;
  title: string;
  hint?: string;
}

/** Shows a code large enough to scan from the screen or to hold against a label. */
export function ShowQrButton({ code, title, hint }: Props): ReactElement {
  const { t } = useTranslation('records');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="qr-code-outline"
        label={t('showQr')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <QrCode code={code} size={260} />
        <Text selectable variant="heading" className="text-center">
          {code}
        </Text>
        {hint ? (
          <Text color="quiet" className="text-center">
            {hint}
          </Text>
        ) : null}
      </Sheet>
    </>
  );
}
