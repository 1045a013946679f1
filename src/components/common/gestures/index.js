// On a phone, gesture-handler and Reanimated follow the finger on the UI thread.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
export { useReducedMotion } from 'react-native-reanimated';
export { Pull } from './Pull.js';
export { Slide } from './Slide.js';
export { SwipeAway } from './SwipeAway.js';
