import { formatDate } from '../i18n/formatDate.js';
import { holidayName } from './holidays/holidays.js';

// An empty label stands for the type's own name, so it follows the language.
export function ruleLabel({ label, kind, garbageType, mark }, t) {
  if (label) return label;
  if (kind === 'garbage') return t(`items.garbage.${garbageType}`);
  return mark ? `${t('items.duty')} ${mark}` : t('items.duty');
}

export function reminderText({ dayBefore, sameDay }, t) {
  if (dayBefore && sameDay) return t('items.reminder.both', { dayBefore, sameDay });
  if (dayBefore) return t('items.reminder.dayBefore', { dayBefore });
  return sameDay ? t('items.reminder.sameDay', { sameDay }) : '';
}

export const leaveLength = ({ amount, half }, t) =>
  t(`items.leaveLength.${amount === 1 ? 'full' : (half ?? 'half')}`);

export const joinDetails = (parts, t) => parts.filter(Boolean).join(t('common.dot'));

export function itemTitle({ kind, record, type }, t) {
  switch (kind) {
    case 'leave':
      return t('items.leave');
    case 'event':
      return type.name;
    case 'birthday':
      return record.name;
    case 'todo':
    case 'doneTodo':
      return record.text;
    case 'photo':
      return t('items.photo');
    default:
      return ruleLabel(record, t);
  }
}

function detailParts({ kind, record, age, movedFrom }, t) {
  switch (kind) {
    case 'leave':
      return [leaveLength(record, t), record.note];
    case 'birthday':
      return [record.relation || t('items.birthday'), age > 0 && t('items.turns', { age })];
    case 'todo':
      return [t('items.due')];
    case 'doneTodo':
      return [t('items.done')];
    case 'photo':
      return [record.caption];
    default:
      return [
        record.note,
        movedFrom && t('items.movedFrom', { date: formatDate(movedFrom, 'short', t) }),
      ];
  }
}

export const itemDetail = (item, t) => joinDetails(detailParts(item, t), t);

// A company holiday on a national holiday gives both names.
export function holidayNames({ national, company }, t) {
  const companyName = company?.name
    ? t('items.namedCompanyHoliday', { name: company.name })
    : company && t('items.companyHoliday');
  return [national && holidayName(national, t), companyName].filter(Boolean);
}
