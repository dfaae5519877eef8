import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question with two answers, within reach of a thumb. Over a Sheet, render it inside that Sheet. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={title} onClose={onCancel}>
      <Text>{message}</Text>
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
