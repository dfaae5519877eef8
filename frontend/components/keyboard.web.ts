// A browser makes room for its own keyboard, and plain views keep Reanimated out of the bundle.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

export const useIsKeyboardUp = (): boolean => false;
