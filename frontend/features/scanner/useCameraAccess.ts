import { Camera } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { prepareDecoder } from './prepareDecoder';

type Access = 'unchecked' | 'asking' | 'granted' | 'denied' | 'failed';

interface CameraAccess {
  access: Access;
  running: boolean;
  reportFailure: () => void;
  retry: () => void;
}

/** Asks for the camera once, and looks again whenever the user comes back to the app. */
export function useCameraAccess(wanted: boolean): CameraAccess {
  const [access, setAccess] = useState<Access>('unchecked');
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
    async function check(): Promise<Access> {
      let permission = await Camera.getCameraPermissionsAsync();
      // The system's question itself sends the app to the background, so asking again would loop.
      if (!permission.granted && permission.canAskAgain && !asked.current) {
        asked.current = true;
        setAccess('asking');
        permission = await Camera.requestCameraPermissionsAsync();
      }
      if (!permission.granted) return 'denied';
      await prepareDecoder();
      return 'granted';
    }
    void check()
      .catch((): Access => 'failed')
      .then((result) => current && setAccess(result));
    return () => {
      current = false;
      setAccess('unchecked');
    };
  }, [needed, appState, attempt]);

  return {
    access,
    running: needed && access === 'granted',
    reportFailure: () => setAccess('failed'),
    retry: () => setAttempt(attempt + 1),
  };
}
