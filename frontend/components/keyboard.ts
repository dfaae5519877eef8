import { useKeyboardState } from 'react-native-keyboard-controller';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export function useIsKeyboardUp(): boolean {
  return useKeyboardState(({ isVisible }) => isVisible);
}
