import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** Black on white in dark mode too, with the margin that scanners need. */
export const QrCode = memo(function QrCode({
  code,
  size = 112,
}: {
  code: string;
  size?: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('qrCode', { code })}
      className="self-center overflow-hidden rounded-control"
    >
      <QRCode value={code} size={size} quietZone={size / 6} />
    </View>
  );
});
