import { readYear } from '../calendar/almanac/typedYear.js';
import { put } from '../store/changes.js';
import { A_LEAP_YEAR, FIRST_YEAR, lengthOfMonth, toDate, yearOf } from '../utils/dates.js';
import { readNumber } from '../utils/typedText.js';
import { dropIfStored } from './commits.js';
import { errorsOf, problem, textProblem } from './results.js';

export const MAX_NAME = 50;
const MAX_RELATION = 30;

// The parts of `born` are text, as typed.
export const birthdayDraft = (birthday) => ({
  id: birthday?.id ?? null,
  occasion: birthday?.occasion ?? 'birthday',
  name: birthday?.name ?? '',
  born: {
    year: String(birthday?.year ?? ''),
    month: String(birthday?.month ?? ''),
    day: String(birthday?.day ?? ''),
  },
  relation: birthday?.relation ?? '',
  memo: birthday?.memo ?? '',
});

const numbersOf = ({ year, month, day }) => ({
  year: readYear(year),
  month: readNumber(month),
  day: readNumber(day),
});

const isWhole = (number, min, max = Infinity) =>
  Number.isInteger(number) && number >= min && number <= max;

// `part` tells the form which box to mark.
function bornProblem(born, today) {
  const { year, month, day } = numbersOf(born);
  const inPart = (part, key, values) => ({ ...problem(key, values), part });
  if (!isWhole(month, 1, 12)) return inPart('month', 'birthday.errors.month');
  const lastDay = lengthOfMonth(A_LEAP_YEAR, month);
  if (!isWhole(day, 1, lastDay)) return inPart('day', 'birthday.errors.day', { lastDay });
  if (born.year.trim() === '') return null;
  if (!isWhole(year, FIRST_YEAR))
    return inPart('year', 'birthday.errors.year', { first: FIRST_YEAR });
  if (day > lengthOfMonth(year, month)) return inPart('day', 'birthday.errors.leapDay', { year });
  const isFuture = year > yearOf(today) || toDate(year, month, day) > today;
  return isFuture ? inPart('year', 'birthday.errors.future') : null;
}

export function saveBirthday({ store, device }, draft) {
  const { occasion, memo } = draft;
  const name = draft.name.trim();
  const relation = draft.relation.trim();
  const errors = errorsOf({
    name: textProblem(name, { required: true, max: MAX_NAME }),
    born: bornProblem(draft.born, store.getState().today),
    relation: textProblem(relation, { max: MAX_RELATION }),
  });
  if (errors) return { errors };

  const id = draft.id ?? device.newId();
  const birthday = { id, occasion, name, ...numbersOf(draft.born), relation, memo };
  return { birthday, undo: store.commit([put('birthdays', birthday)]) };
}

export const deleteBirthday = ({ store }, id) => dropIfStored(store, 'birthdays', id);
