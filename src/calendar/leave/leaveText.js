import { joinDetails } from '../../i18n/sentences.js';
import { isPaid } from './leave.js';
import { isOwed, sizeOf } from './lengths.js';

const signOf = (length) => (isOwed(length) ? '-' : '');

// "12 days 3 hours"
export function lengthText(length, t) {
  const { days, hours } = sizeOf(length);
  const inDays = t('dates.days', { count: days });
  const inHours = t('leave.hours', { count: hours });
  if (days === 0 || hours === 0) return signOf(length) + (hours === 0 ? inDays : inHours);
  return signOf(length) + t('leave.daysAndHours', { days: inDays, hours: inHours });
}

// For a table or a card: "12", or "12d 3h".
export function lengthFigure(length, t) {
  const size = sizeOf(length);
  const withHours = size.days === 0 ? 'hours' : 'both';
  return signOf(length) + t(`leave.figure.${size.hours === 0 ? 'days' : withHours}`, size);
}

// "11 days left after it", or "3.5 days short".
export const leftAfterText = (left, t) =>
  t(isOwed(left) ? 'leave.short' : 'leave.leftAfter', { length: lengthText(sizeOf(left), t) });

// 'full', 'morning', 'afternoon', or 'half' when it was not said which.
export const partOfDay = (amount, half) => (amount === 1 ? 'full' : (half ?? 'half'));

// How long a day's paid leave is, or its other day off when it has none.
export function leaveLength(record, t) {
  const { amount, half, hours, other } = record;
  const part = t(`items.leaveLength.${partOfDay(isPaid(record) ? amount : other.amount, half)}`);
  if (hours === 0) return part;
  const inHours = t('leave.hours', { count: hours });
  return amount === 0 ? inHours : t('leave.partAndHours', { part, hours: inHours });
}

export const otherName = ({ type }, t) => t(`leave.other.names.${type}`);

export const leaveTitle = (record, t) =>
  isPaid(record) ? t('items.leave') : otherName(record.other, t);

// For a place with no second line: "Paid leave (PM)".
export function leaveInBrief(record, t) {
  const { amount, half, hours, other } = record;
  const name = leaveTitle(record, t);
  if (isPaid(record) && other) {
    return t('leave.withOther', { name, other: t(`leave.other.brief.${other.type}`) });
  }
  if ((other ?? record).amount === 1) return name;
  const part =
    hours > 0
      ? lengthFigure({ days: amount, hours }, t)
      : t(`items.leaveShort.${partOfDay(amount, half)}`);
  return t('leave.inPart', { name, part });
}

export const leaveDetails = (record, t) => [
  leaveLength(record, t),
  isPaid(record) && record.other && t('leave.other.besides', { name: otherName(record.other, t) }),
  record.note,
];

// A stamp is a plain full day. These are the words for what a second tap would not bring back.
export function leaveBeyondStamp(record, t) {
  if (!record) return '';
  if (!isPaid(record)) return otherName(record.other, t);
  return joinDetails(
    [record.amount < 1 && leaveLength(record, t), !record.other && record.note],
    t,
  );
}
