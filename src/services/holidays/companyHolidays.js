import { BREAK_MAX_DAYS, laterDaysOf } from '../../calendar/holidays/companyBreaks.js';
import { companyHolidaysOn, isWorkingDay } from '../../calendar/holidays/holidays.js';
import {
  isHeldFrom,
  isHeldIn,
  repeatLike,
  withoutYears,
} from '../../calendar/holidays/yearlyHolidays.js';
import { drop, put } from '../../store/changes.js';
import {
  addDays,
  datesBetween,
  daysApart,
  isDate,
  LAST_DATE,
  notAfter,
  notBefore,
  yearOf,
} from '../../utils/dates.js';
import { commitAny } from '../commits.js';
import { errorsOf, problem, textProblem } from '../results.js';
import { keepingTurns } from '../rota/closedDays.js';

export const COMPANY_HOLIDAY_NAME_MAX = 30;

// A draft of one day has a null `to`.
export const companyBreakDraft = ({
  from,
  to = from,
  isWorking = false,
  name = '',
  isYearly = false,
}) => ({
  from,
  to: to === from ? null : to,
  isWorking,
  name,
  isYearly,
});

const daysOn = (date, days) => notAfter(addDays(date, days), LAST_DATE);

export const withSeveralDays = ({ from, to }, hasSeveral) => ({
  to: hasSeveral ? (to ?? daysOn(from, 1)) : null,
});

// A first day that moves past the last, or too far before it, takes the whole break along.
export function withFirstDay({ from, to }, date) {
  const isCarried = to !== null && (date > to || daysApart(date, to) >= BREAK_MAX_DAYS);
  return { from: date, to: isCarried ? daysOn(date, Math.max(0, daysApart(from, to))) : to };
}

const dateProblem = (date) => (isDate(date) ? null : problem('holidays.errors.noDate'));

function lastDayProblem(from, to) {
  if (to < from) return problem('holidays.errors.endsEarly');
  return daysApart(from, to) < BREAK_MAX_DAYS
    ? null
    : problem('holidays.errors.tooLong', { max: BREAK_MAX_DAYS });
}

export const companyBreakErrors = ({ from, to, isWorking, name = '' }) =>
  errorsOf({ from: dateProblem(from), to: to && dateProblem(to) }) ??
  errorsOf({
    to: lastDayProblem(from, to ?? from),
    name: !isWorking && textProblem(name.trim(), { max: COMPANY_HOLIDAY_NAME_MAX }),
  });

// `reach` is 'thisYear' or 'onward'. Earlier years never change.
const removalsOf = (data, days, reach) =>
  days.flatMap(({ date, id }) => {
    if (!id) return isWorkingDay(data, date) ? drop('workingDays', date) : [];
    const holiday = data.companyHolidays.get(id);
    const isReached =
      holiday && (reach === 'onward' ? isHeldFrom(holiday, date) : isHeldIn(holiday, yearOf(date)));
    if (!isReached) return [];
    const rest = withoutYears(holiday, yearOf(date), reach);
    return rest ? put('companyHolidays', rest) : drop('companyHolidays', id);
  });

// New dates or a new repeat hold for the later years whole. A new name leaves each year its days.
const setsLaterYears = ({ dates, isYearly }, was) =>
  isYearly ? !was.isYearly || dates[0] !== was.from || dates.at(-1) !== was.to : was.isYearly;

function holidayChanges({ store, device }, wanted, replacing, reach) {
  const data = store.data();
  const { dates, name, isYearly } = wanted;
  const isOnward = replacing && reach === 'onward';
  const isWhole = isOnward && setsLaterYears(wanted, replacing);
  const later = isOnward ? laterDaysOf(data, replacing) : [];
  const replaced = [...(replacing?.days ?? []), ...(isWhole ? later : [])];
  const renamed = isYearly && !isWhole && name !== replacing?.name ? later : [];
  const isReplaced = ({ id }) => replaced.some((day) => day.id === id);
  const kept = [];
  const absorbed = [];
  const added = [];
  for (const date of dates) {
    // A yearly break that is moved to a later year meets itself there.
    const isMoved = ({ id }) => replaced.some((day) => day.id === id && day.date !== date);
    const namesakes = companyHolidaysOn(data, date).filter(
      (each) => each.name === name && !isMoved(each),
    );
    const models = replaced.filter((day) => isWhole || day.date === date);
    const yearly = isYearly ? repeatLike(data, models, date) : null;
    const serving = namesakes.find((each) =>
      isReplaced(each) ? each.yearly?.lastYear === yearly?.lastYear : each.yearly || !yearly,
    );
    if (serving) kept.push(serving.id);
    else {
      // A holiday of this year alone becomes the yearly one.
      absorbed.push(...namesakes.filter((each) => !isReplaced(each)));
      added.push(put('companyHolidays', { id: device.newId(), date, name, yearly }));
    }
  }
  for (const day of renamed) {
    const { date: first, yearly } = data.companyHolidays.get(day.id);
    const date = notBefore(day.date, first);
    added.push(put('companyHolidays', { id: device.newId(), date, name, yearly }));
  }
  const gone = [...replaced.filter(({ id }) => !kept.includes(id)), ...absorbed, ...renamed];
  return [...removalsOf(data, gone, reach), ...added];
}

const commitKeepingTurns = (store, changes) =>
  commitAny(store, keepingTurns(store.getState(), changes));

// Saves a draft in place of the break that it is `replacing`, if any.
export function saveCompanyBreak(app, draft, { replacing, reach = 'onward' } = {}) {
  const errors = companyBreakErrors(draft);
  if (errors) return { errors };

  const { from, to, isWorking, name = '', isYearly } = draft;
  const dates = datesBetween(from, to ?? from);
  const replaced = replacing?.days ?? [];
  const holidays = { dates, name: name.trim(), isYearly: isYearly && reach === 'onward' };
  const changes = isWorking
    ? [
        ...removalsOf(
          app.store.data(),
          replaced.filter(({ date }) => !dates.includes(date)),
        ),
        ...dates.map((date) => put('workingDays', { date })),
      ]
    : holidayChanges(app, holidays, replacing, reach);
  return commitKeepingTurns(app.store, changes);
}

export function deleteCompanyBreak({ store }, companyBreak, reach = 'onward') {
  const { days, isYearly } = companyBreak;
  const later = isYearly && reach === 'onward' ? laterDaysOf(store.data(), companyBreak) : [];
  return commitKeepingTurns(store, removalsOf(store.data(), [...days, ...later], reach));
}

// Taking a yearly holiday off leaves its other years.
export function toggleCompanyHoliday(app, date) {
  const days = companyHolidaysOn(app.store.data(), date).map(({ id }) => ({ date, id }));
  return days.length > 0
    ? deleteCompanyBreak(app, { days }, 'thisYear')
    : saveCompanyBreak(app, { from: date });
}

export const toggleWorkingDay = (app, date) =>
  isWorkingDay(app.store.data(), date)
    ? deleteCompanyBreak(app, { days: [{ date }] })
    : saveCompanyBreak(app, { from: date, isWorking: true });
