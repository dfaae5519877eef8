import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const views = new Set();
let status = 'undetermined';
let answer = 'granted';
let questions = 0;

const permission = () => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
});

export const Camera = {
  getCameraPermissionsAsync: async () => permission(),
  async requestCameraPermissionsAsync() {
    questions += 1;
    status = answer;
    return permission();
  },
};

export function CameraView(props) {
  const view = useRef(props);
  view.current = props;
  useEffect(() => {
    views.add(view);
    return () => views.delete(view);
  }, []);
  return null;
}

const PANE = { x: 0, y: 0, width: 327, height: 150 };

/** Both platforms give bounds in the pane's points, also for a code in the cropped part of the frame. */
async function frame(codes, y) {
  await waitFor(() => expect(camera.isRunning()).toBe(true));
  const bounds = { origin: { x: 130, y }, size: { width: 60, height: 60 } };
  await act(async () => {
    for (const pane of screen.queryAllByTestId('camera-pane'))
      pane.props.onLayout({ nativeEvent: { layout: PANE } });
    for (const data of Platform.OS === 'android' ? codes.slice(0, 1) : codes)
      views.forEach((view) => view.current.onBarcodeScanned?.({ type: 'qr', data, bounds }));
  });
}

export const camera = {
  /** Waits for the camera to run, then shows it one frame with these codes. */
  show: (...codes) => frame(codes, 45),
  /** The same, above the part that the user sees. */
  showOutside: (...codes) => frame(codes, -110),
  zoom: () => [...views][0].current.zoom,
  deny() {
    answer = 'denied';
    if (status === 'granted') status = 'denied';
  },
  /** As the user would in the phone's settings. */
  allow() {
    status = answer = 'granted';
  },
  isRunning: () => views.size > 0,
  isTorchOn: () => [...views].some((view) => view.current.enableTorch),
  timesAsked: () => questions,
  reset() {
    status = 'undetermined';
    answer = 'granted';
    questions = 0;
  },
};
