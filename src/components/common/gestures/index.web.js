// A browser has one thread and pointer events of its own, and the phones' two libraries would be
// a quarter of all that Month waits for.
export { View as GestureRoot } from 'react-native';
export { Pull } from './Pull.web.js';
export { Slide } from './Slide.web.js';
export { SwipeAway } from './SwipeAway.web.js';
export { useReducedMotion } from './useReducedMotion.web.js';
