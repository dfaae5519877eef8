// One tap against a long buzz: they can be told apart through a glove, without looking.
import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

// A phone that cannot vibrate still shows the colour and the words.
const withoutVibration = (): void => {};

export function vibrateAccepted(): void {
  impactAsync(ImpactFeedbackStyle.Heavy).catch(withoutVibration);
}

export function vibrateRefused(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(withoutVibration);
}
