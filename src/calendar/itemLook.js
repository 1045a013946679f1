import { GARBAGE_TYPES } from './garbageTypes.js';

export function ruleLook({ kind, garbageType, mark, colour }) {
  if (kind === 'garbage') return { icon: GARBAGE_TYPES[garbageType].icon, colour };
  return mark ? { mark, colour } : { icon: 'briefcase', colour };
}

export const eventTypeLook = ({ mark, colour }) => ({ mark, colour });

export const FIXED_LOOKS = {
  leave: { mark: '有', colour: 'green' },
  birthday: { mark: 'B', colour: 'plum' },
  todo: { mark: '✓', colour: 'grey' },
  photo: { icon: 'camera', colour: 'grey' },
  doneTodo: { icon: 'checkmark-done', colour: 'green' },
  companyHoliday: { icon: 'business', colour: 'red' },
};

// How an item is drawn everywhere: a colour name, and an `icon` or a text `mark`.
export function itemLook({ kind, record, type }) {
  if (kind === 'event') return eventTypeLook(type);
  return FIXED_LOOKS[kind] ?? ruleLook(record);
}
