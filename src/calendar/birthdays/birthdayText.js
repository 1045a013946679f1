// The words for `{ record, age }`, where `age` counts the years since the first such day.

// Buddhist services are numbered from the death itself, so the one after two years is the third.
const SERVICE_YEARS = [1, 2, 6, 12, 16, 22, 26, 32, 36, 49];

// "turns 34", "12周年" or "三回忌". Empty in the first year, and when that is not known.
export function yearsText({ record: { occasion }, age }, t) {
  if (!age) return '';
  if (occasion === 'memorial' && SERVICE_YEARS.includes(age)) return t(`birthday.services.${age}`);
  return t(`birthday.years.${occasion}`, { count: age });
}

// The relationship and the occasion. Beside a relationship, a birthday's "B" says enough.
export const aboutParts = ({ occasion, relation }, t) => [
  relation,
  !(relation && occasion === 'birthday') && t(`birthday.occasions.${occasion}`),
];

export function reminderName(item, t) {
  const { occasion, name } = item.record;
  const day = t(`birthday.named.${occasion}`, { name });
  const years = occasion !== 'birthday' && yearsText(item, t);
  return years ? t('birthday.withYears', { day, years }) : day;
}

// What the list says of a day that is still to come.
export function comingParts(coming, today, t) {
  const { record, date, age } = coming;
  const isBirthday = record.occasion === 'birthday';
  const lacksLeapDay = record.day === 29 && date.endsWith('-02-28');
  return [
    ...(isBirthday ? [record.relation] : aboutParts(record, t)),
    isBirthday && age > 0 && date > today ? t('birthday.nextAge', { age }) : yearsText(coming, t),
    lacksLeapDay && (isBirthday ? t('birthday.bornOnLeapDay') : t('birthday.onLeapDay')),
  ];
}
