import { Vibration } from 'react-native';

/** Every vibration so far: 'one' buzz for an accepted code, 'several' for a refused one. */
export const vibrations = [];

export function resetVibration() {
  vibrations.length = 0;
  Vibration.cancel = () => {};
  Vibration.vibrate = (pattern) => vibrations.push(Array.isArray(pattern) ? 'several' : 'one');
}
