import { act, waitFor } from '@testing-library/react-native';
import { useEffect, useRef } from 'react';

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

export const camera = {
  /** Waits for the camera to run, then shows it one frame with these codes. */
  async show(...codes) {
    await waitFor(() => expect(camera.isRunning()).toBe(true));
    await act(async () => {
      for (const data of codes)
        views.forEach((view) => view.current.onBarcodeScanned?.({ type: 'qr', data }));
    });
  },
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
