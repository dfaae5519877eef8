import type { BarcodeBounds } from 'expo-camera';
import type { View } from 'react-native';

/** The middle of a code, in the pane's own pixels. */
export function placeInPane(
  { origin, size }: BarcodeBounds,
  pane: View | null,
): { x: number; y: number } {
  const video = (pane as HTMLElement | null)?.querySelector('video');
  if (!video) return { x: NaN, y: NaN };
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  // expo-camera mixes up widths and heights as it scales, and ignores the crop. This undoes that.
  const x = ((origin.x + size.width / 2) * videoWidth) / clientHeight;
  const y = ((origin.y + size.height / 2) * clientWidth) / videoHeight;
  const scale = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  return {
    x: clientWidth / 2 + (x - videoWidth / 2) * scale,
    y: clientHeight / 2 + (y - videoHeight / 2) * scale,
  };
}
