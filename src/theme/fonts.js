import { Platform, StyleSheet } from 'react-native';
import { remembering } from '../utils/remembering.js';
import { TYPE } from './tokens.js';

const JAPANESE_FACES = '"Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic UI", sans-serif';

// Phone builds embed the family through app.config.js, and a browser has one for each weight.
// The weight is stated as well, so that the system's Japanese face follows it.
const face = (fontWeight) =>
  Platform.select({
    web: {
      fontFamily: `WorkSans${fontWeight}, ${JAPANESE_FACES}`,
      fontWeight,
      fontSynthesis: 'none',
    },
    default: { fontFamily: 'Work Sans', fontWeight },
  });

export const WEIGHTS = { regular: face('400'), semibold: face('600'), bold: face('700') };

const SCALES_KEPT = 30;

function scaledType(scale) {
  const scaled = ([name, { fontSize, lineHeight }]) => [
    name,
    { fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale) },
  ];
  return StyleSheet.create(Object.fromEntries(Object.entries(TYPE).map(scaled)));
}

// Ready styles by the names in TYPE, such as `typeAt(1.3).body`.
export const typeAt = remembering(scaledType, SCALES_KEPT, (scale) => scale);
