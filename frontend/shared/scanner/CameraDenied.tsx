import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Notice } from '@/components';

export function CameraDenied(): ReactElement {
  const { t } = useTranslation('camera');
  const [directionsShown, setDirectionsShown] = useState(false);
  // A page cannot open the browser's settings, so it says where they are.
  const openSettings = (): void =>
    Platform.OS === 'web' ? setDirectionsShown(true) : void Linking.openSettings();
  return (
    <Notice
      tone="warning"
      icon="videocam-off"
      title={t('denied')}
      message={t(directionsShown ? 'browserSettings' : 'deniedWhy')}
      action={{ label: t('openSettings'), onPress: openSettings }}
    />
  );
}
