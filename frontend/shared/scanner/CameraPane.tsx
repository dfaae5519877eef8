import clsx from 'clsx';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { memo, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  ErrorState,
  IconButton,
  Text,
  Touchable,
  useInFront,
  useIsUnderSheet,
  type Tone,
} from '@/components';
import { useLiveText } from '@/components/announce';
import { useIsKeyboardUp } from '@/components/keyboard';
import { CameraDenied } from './CameraDenied';
import { useCameraPermission } from './useCameraPermission';
import { usePicture } from './usePicture';
import { useZoom } from './useZoom';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const WITH_BARCODES: BarcodeSettings = {
  barcodeTypes: ['qr', 'code128', 'code39', 'itf14', 'datamatrix'],
};
/** Of the window's height. */
const SHARES = { low: 0.17, usual: 0.23, tall: 0.36 };
const frames: Record<Tone, string> = {
  neutral: 'border-inverse',
  info: 'border-accent',
  success: 'border-go',
  warning: 'border-caution',
  error: 'border-stop',
};
const corners = [
  'left-0 top-0 rounded-tl-control border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-control border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-control border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-control border-b-4 border-r-4',
];

interface Props {
  /** Called again and again while a code is in view. Android reads one code a frame; others, all. */
  onCode: (raw: string) => void;
  /** Gives what to call when the camera stops. */
  onStart?: () => (() => void) | void;
  tone?: Tone;
  /** For a courier's label. */
  readsBarcodes?: boolean;
  size?: keyof typeof SHARES;
}

/** The framed live view. It holds the camera only while the user can see it. */
export const CameraPane = memo(function CameraPane({
  onCode,
  onStart,
  tone = 'neutral',
  size = 'usual',
  readsBarcodes,
}: Props): ReactElement | null {
  const { t } = useTranslation('camera');
  const [inFront, isUnderSheet, isKeyboardUp] = [
    useInFront(),
    useIsUnderSheet(),
    useIsKeyboardUp(),
  ];
  const { permission, running, reportFailure, retry } = useCameraPermission(
    inFront && !isUnderSheet && !isKeyboardUp,
  );
  const height = Math.round(useWindowDimensions().height * SHARES[size]);
  const [torch, setTorch] = useState(false);

  const { step, zoom, next } = useZoom();
  const { pane, onLayout, onRead, isBlocked } = usePicture(running ? onCode : undefined);
  useLiveText(isBlocked ? t('outside') : undefined);

  useLayoutEffect(() => {
    if (running) return onStart?.();
  }, [running, onStart]);

  // The field that is being typed in needs the room.
  if (isKeyboardUp) return null;
  if (permission === 'denied') return <CameraDenied />;
  if (permission === 'failed') return <ErrorState message={t('failed')} onRetry={retry} />;
  return (
    <View
      ref={pane}
      testID="camera-pane"
      onLayout={onLayout}
      className="items-center justify-center overflow-hidden rounded-control bg-night"
      style={{ minHeight: height }}
    >
      {running && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            zoom={zoom}
            enableTorch={torch}
            barcodeScannerSettings={readsBarcodes ? WITH_BARCODES : QR_ONLY}
            onBarcodeScanned={onRead}
            onMountError={reportFailure}
          />
        </View>
      )}
      {permission === 'asking' ? (
        <Text color="inverse" className="p-4 text-center">
          {t('asking')}
        </Text>
      ) : (
        <View
          accessible
          role="img"
          aria-label={t('view')}
          style={{ height: height - 24, width: height - 24 }}
        >
          {corners.map((corner) => (
            <View key={corner} className={clsx('absolute h-7 w-7', corner, frames[tone])} />
          ))}
        </View>
      )}
      {isBlocked && (
        <View role="status" className="absolute left-0 right-0 top-0 bg-night px-2 py-1">
          <Text variant="small" color="inverse" className="text-center">
            {t('outside')}
          </Text>
        </View>
      )}
      {running && (
        <Touchable
          aria-label={t('zoom', { times: step + 1 })}
          onPress={next}
          className={clsx(
            'absolute bottom-2 left-2 items-center justify-center rounded-full',
            step > 0 ? 'bg-primary' : 'bg-scrim',
          )}
        >
          <Text bold variant="subheading" color="inverse">
            {t('times', { times: step + 1 })}
          </Text>
        </Touchable>
      )}
      {running && (
        <IconButton
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          label={t(torch ? 'torchOff' : 'torchOn')}
          color={torch ? 'night' : 'inverse'}
          onPress={() => setTorch(!torch)}
          className={clsx(
            'absolute bottom-2 right-2 rounded-full',
            torch ? 'bg-inverse' : 'bg-scrim',
          )}
        />
      )}
    </View>
  );
});
