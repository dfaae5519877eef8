import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveText } from './announce';
import { Button } from './Button';
import { Text } from './Text';

/** Names what was just taken off a list, and puts it back. */
export function UndoNotice({ label, onUndo }: { label: string; onUndo: () => void }): ReactElement {
  const { t } = useTranslation();
  const message = t('removed', { label });
  useLiveText(message);
  return (
    <View className="flex-row flex-wrap items-center justify-between rounded-box bg-accent-soft pl-3">
      <Text role="status">{message}</Text>
      <Button compact variant="plain" label={t('undo')} onPress={onUndo} />
    </View>
  );
}
