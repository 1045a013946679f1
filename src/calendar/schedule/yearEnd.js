import { monthDayOf } from '../../utils/dates.js';

// A break is a pair of MM-DD, both included. It may span New Year.
export function isInBreak(yearEndBreak, date) {
  if (!yearEndBreak) return false;
  const { from, to } = yearEndBreak;
  const monthDay = monthDayOf(date);
  return from <= to ? monthDay >= from && monthDay <= to : monthDay >= from || monthDay <= to;
}

const USUALLY_CLOSED = { from: '12-29', to: '01-03' };

export const hasYearEndGarbage = ({ date, items }) =>
  isInBreak(USUALLY_CLOSED, date) && items.some(({ kind }) => kind === 'garbage');
