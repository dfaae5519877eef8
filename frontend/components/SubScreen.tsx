import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';
import { useInFront } from './useInFront';

/** A screen opened from a link has nothing behind it, so it leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Stands at the right of the bar. */
  action?: ReactNode;
}

export function SubScreen({
  title,
  subtitle,
  onBack = goBack,
  action,
  ...body
}: Props): ReactElement {
  const { t } = useTranslation();
  const inFront = useInFront();
  return (
    <View className="flex-1 bg-page">
      {inFront && <StatusBar style="light" />}
      <View className="bg-primary" style={{ paddingTop: useSafeAreaInsets().top }}>
        <View className="flex-row items-center gap-1 p-2">
          <IconButton icon="arrow-back" color="inverse" label={t('back')} onPress={onBack} />
          <View className="flex-1">
            <Text role="heading" variant="heading" color="inverse">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="subheading" color="inverse">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {action}
        </View>
      </View>
      <ScreenBody {...body} />
    </View>
  );
}
