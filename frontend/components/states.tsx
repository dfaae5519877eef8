// What a screen shows in place of its content.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';
import { usePalette } from './usePalette';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyProps): ReactElement {
  return (
    <View className="items-center gap-2 py-6">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-accent-soft">
        <Icon name={icon} color="accent" size={38} />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="quiet" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-3 self-stretch" />}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="status" className="items-center gap-3 py-8">
      <ActivityIndicator aria-hidden size="large" color={usePalette().accent} />
      <Text color="quiet" className="text-center">
        {label ?? t('loading')}
      </Text>
    </View>
  );
}

export function ErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      message={message}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
