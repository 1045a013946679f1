import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { sortedBy } from '../utils/collections.js';

// Leave is green, birthdays are plum and burnable waste is orange, so those come last.
const SUGGESTED_COLOURS = ['blue', 'violet', 'teal', 'gold', 'red', 'orange', 'plum', 'green'];

// `alsoTaken` are colours of things that are about to be saved with it. It is none of `barred`.
export function leastUsedColour({ rules, eventTypes }, alsoTaken = [], barred = []) {
  const taken = [...rules.all(), ...eventTypes.all()].map(({ colour }) => colour).concat(alsoTaken);
  const offered = SUGGESTED_COLOURS.filter((colour) => !barred.includes(colour));
  return sortedBy(offered, (colour) => taken.filter((each) => each === colour).length)[0];
}

// An empty mark stands for the name's first character.
export function markOf({ name, mark = '' }) {
  const [initial = ''] = splitGraphemes(name.trim());
  return mark.trim() || initial;
}
