// Widths are worked out in ems and never measured, so a month is laid out in one pass.

import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { remembering } from '../utils/remembering.js';
import DRAWING_GLYPHS from './drawingGlyphs.js';

// Work Sans SemiBold from the space to the tilde, in hundredths of an em.
const ASCII = [
  35, 30, 44, 67, 64, 91, 64, 25, 38, 38, 59, 61, 29, 53, 29, 46, 64, 42, 60, 59, 64, 59, 62, 60,
  63, 62, 30, 30, 61, 61, 61, 59, 95, 68, 68, 69, 72, 64, 62, 73, 74, 31, 60, 68, 61, 89, 74, 75,
  65, 75, 68, 65, 64, 71, 67, 99, 64, 63, 64, 38, 46, 38, 60, 54, 50, 58, 63, 57, 63, 58, 41, 55,
  62, 29, 29, 61, 32, 95, 62, 60, 63, 63, 43, 54, 43, 62, 55, 88, 57, 55, 53, 40, 30, 40, 58,
];
const ACCENTED_LETTER = /^[\u00c0-\u024f]/;
const EMOJI = /[\u2190-\u2712\u2714-\u2bff\ud83c-\ud83e\ufe0f]/;
const EMOJI_EMS = 1.35;
const TICK_EMS = 0.85;
const TEXTS_KEPT = 2000;

// Text may be set this much tighter to stay whole.
export const TIGHTEST = 0.92;

export function characterEms(character) {
  if (EMOJI.test(character)) return EMOJI_EMS;
  const hundredths = ASCII[character.charCodeAt(0) - 32];
  if (hundredths) return hundredths / 100;
  if (character === '✓') return TICK_EMS;
  return ACCENTED_LETTER.test(character) ? 0.7 : 1;
}

function measureText(text) {
  const characters = [...splitGraphemes(text)];
  const ems = characters.reduce((sum, character) => sum + characterEms(character), 0);
  return { ems, length: characters.length };
}

const measured = remembering(measureText, TEXTS_KEPT, (text) => text);

export const textEms = (text) => measured(text).ems;

const DRAWN_EMS = new Map(DRAWING_GLYPHS.map(([name, , ems]) => [name, ems]));

export const iconEms = (name) => DRAWN_EMS.get(name) ?? 1;

export const fitsIn = (text, room) => textEms(text) * TIGHTEST <= room;

// The letter spacing, in ems, that brings a text as near to its room as it may come.
export function spacingFor(text, room) {
  const { ems, length } = measured(text);
  return ems > room ? (Math.max(room, ems * TIGHTEST) - ems) / length : 0;
}
