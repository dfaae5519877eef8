import clsx from 'clsx';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState, IconButton, Text, useInFront, type Tone } from '@/components';
import { CameraDenied } from './CameraDenied';
import { useCameraAccess } from './useCameraAccess';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const frames: Record<Tone, string> = {
  neutral: 'border-inverse',
  info: 'border-accent',
  success: 'border-go',
  warning: 'border-caution',
  error: 'border-stop',
};
const corners = [
  'left-0 top-0 rounded-tl-box border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-box border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-box border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-box border-b-4 border-r-4',
];

interface Props {
  /** Called again and again while a code is in view. Android reads one code a frame; others, all. */
  onCode: (raw: string) => void;
  onStart?: () => void;
  /** False releases the camera. */
  active?: boolean;
  tone?: Tone;
  low?: boolean;
}

/** The framed live view. It holds the camera only while the user can see it. */
export function CameraPane({
  onCode,
  onStart,
  active = true,
  tone = 'neutral',
  low,
}: Props): ReactElement {
  const { t } = useTranslation('camera');
  const { access, running, reportFailure, retry } = useCameraAccess(useInFront() && active);
  const [torch, setTorch] = useState(false);

  // On the web, the camera keeps its first callback and may finish a frame after it has stopped.
  const listener = useRef<Props['onCode']>(undefined);
  useLayoutEffect(() => {
    listener.current = running ? onCode : undefined;
    return () => {
      listener.current = undefined;
    };
  }, [running, onCode]);

  useLayoutEffect(() => {
    if (running) onStart?.();
  }, [running, onStart]);

  if (access === 'denied') return <CameraDenied />;
  if (access === 'failed') return <ErrorState message={t('failed')} onRetry={retry} />;
  return (
    <View
      className={clsx(
        'grow items-center justify-center overflow-hidden rounded-box bg-night',
        low ? 'min-h-48' : 'min-h-64',
      )}
    >
      {running && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            enableTorch={torch}
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={({ data }) => listener.current?.(data)}
            onMountError={reportFailure}
          />
        </View>
      )}
      {access === 'asking' ? (
        <Text color="inverse" className="p-4 text-center">
          {t('asking')}
        </Text>
      ) : (
        <View
          accessible
          role="img"
          aria-label={t('view')}
          className={low ? 'h-40 w-40' : 'h-48 w-48'}
        >
          {corners.map((corner) => (
            <View key={corner} className={clsx('absolute h-10 w-10', corner, frames[tone])} />
          ))}
        </View>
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
}
