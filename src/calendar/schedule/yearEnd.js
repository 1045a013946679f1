import { isInBreak } from './recurrence.js';

const USUALLY_CLOSED = { from: '12-29', to: '01-03' };

export const hasYearEndGarbage = ({ date, items }) =>
  isInBreak(USUALLY_CLOSED, date) && items.some(({ kind }) => kind === 'garbage');
