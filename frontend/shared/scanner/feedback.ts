// One short buzz against three long ones: they can be told apart through a glove, without looking.
// Haptics would not do: iOS gives none while the camera runs, and Android's are faint.
import { Platform, Vibration } from 'react-native';

/** iOS takes only the pauses between buzzes of 400 ms, and a browser starts with a buzz. */
const REFUSED = Platform.select({
  ios: [0, 550, 550],
  web: [300, 120, 300, 120, 300],
  default: [0, 300, 120, 300, 120, 300],
});

function vibrate(pattern: number | number[]): void {
  // iOS ignores a vibration while another is under way.
  Vibration.cancel();
  Vibration.vibrate(pattern);
}

export const vibrateAccepted = (): void => vibrate(70);
export const vibrateRefused = (): void => vibrate(REFUSED);
