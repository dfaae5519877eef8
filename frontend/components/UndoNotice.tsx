import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveText } from './announce';
import { Button } from './Button';
import { Text } from './Text';

const SHOWN_FOR_MS = 15_000;

/** Names what was just taken off a list, and puts it back. */
export function UndoNotice({
  label,
  message: ownMessage,
  onUndo,
}: {
  label: string;
  /** For what was not a removal. */
  message?: string;
  onUndo: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const message = ownMessage ?? t('removed', { label });
  const [expired, setExpired] = useState<string>();
  useLiveText(message);
  useEffect(() => {
    const timer = setTimeout(() => setExpired(label), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [label]);
  if (expired === label) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between rounded-control bg-accent-soft pl-3">
      <Text role="status">{message}</Text>
      <Button compact variant="plain" label={t('undo')} onPress={onUndo} />
    </View>
  );
}
