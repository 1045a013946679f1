// A browser keeps the focused field above its keyboard by itself, and reports no keyboard.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

export const useKeyboardState = (select) => select({ isVisible: false });
