import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A filter in force. A press anywhere on it removes it. */
export function Chip({ label, onRemove }: { label: string; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('remove', { label })}
      onPress={onRemove}
      className="max-w-full flex-row items-center gap-1.5 self-start rounded-sheet bg-accent-soft py-1 pl-4 pr-3"
    >
      <Text bold variant="small" color="accent" className="shrink">
        {label}
      </Text>
      <Icon name="close" color="accent" size={20} />
    </Touchable>
  );
}
