import { FIXED_LOOKS } from '../../calendar/itemLook.js';

// How a whole kind of item is drawn, where no record gives the icon and colour.
export const KIND_LOOKS = {
  ...FIXED_LOOKS,
  garbage: { icon: 'trash-bin', colour: 'orange' },
  duty: { icon: 'briefcase', colour: 'ink' },
  event: { icon: 'pricetag', colour: 'blue' },
};
