import { Camera } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { prepareDecoder } from './prepareDecoder';

type Permission = 'unchecked' | 'asking' | 'granted' | 'denied' | 'failed';

interface CameraPermission {
  permission: Permission;
  running: boolean;
  reportFailure: () => void;
  retry: () => void;
}

/** Asks for the camera once, and looks again whenever the user comes back to the app. */
export function useCameraPermission(wanted: boolean): CameraPermission {
  const [permission, setPermission] = useState<Permission>('unchecked');
  const [attempt, setAttempt] = useState(0);
  const [appState, setAppState] = useState(AppState.currentState);
  const asked = useRef(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  const needed = wanted && appState !== 'background';
  useEffect(() => {
    if (!needed) return;
    let current = true;
    async function check(): Promise<Permission> {
      let answer = await Camera.getCameraPermissionsAsync();
      // The system's question itself sends the app to the background, so asking again would loop.
      if (!answer.granted && answer.canAskAgain && !asked.current) {
        asked.current = true;
        setPermission('asking');
        answer = await Camera.requestCameraPermissionsAsync();
      }
      if (!answer.granted) return 'denied';
      await prepareDecoder();
      return 'granted';
    }
    void check()
      .catch((): Permission => 'failed')
      .then((result) => current && setPermission(result));
    return () => {
      current = false;
      setPermission('unchecked');
    };
  }, [needed, appState, attempt]);

  return {
    permission,
    running: needed && permission === 'granted',
    reportFailure: () => setPermission('failed'),
    retry: () => setAttempt(attempt + 1),
  };
}
