import { leastUsedColour } from '../automaticLook.js';

const SHIFTS_OF_SET = {
  nights: ['day', 'night', 'rest', 'off'],
  earlyLate: ['early', 'late', 'off'],
  three: ['day', 'evening', 'midnight', 'off'],
};

// As a calendar prints its holidays.
export const DAY_OFF_COLOUR = 'red';

export const SHIFT_SETS = Object.keys(SHIFTS_OF_SET);

// The `{ label, colour, isOff }` of each shift that the set would add.
export function shiftsOfSet(set, data, t) {
  const taken = [DAY_OFF_COLOUR];
  return SHIFTS_OF_SET[set].map((name) => {
    const isOff = name === 'off';
    const colour = isOff ? DAY_OFF_COLOUR : leastUsedColour(data, [], taken);
    taken.push(colour);
    return { label: t(`roster.names.${name}`), colour, isOff };
  });
}
