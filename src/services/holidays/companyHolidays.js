import { BREAK_MAX_DAYS } from '../../calendar/holidays/companyBreaks.js';
import { companyHolidaysOn, isWorkingDay } from '../../calendar/holidays/holidays.js';
import { repeatLike, withoutYears } from '../../calendar/holidays/yearlyHolidays.js';
import { drop, put } from '../../store/changes.js';
import {
  addDays,
  datesBetween,
  daysApart,
  isDate,
  LAST_DATE,
  notAfter,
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
    const holiday = companyHolidaysOn(data, date).find((each) => each.id === id);
    if (!holiday) return [];
    const rest = withoutYears(holiday, yearOf(date), reach);
    return rest ? put('companyHolidays', rest) : drop('companyHolidays', id);
  });

function holidayChanges({ store, device }, { dates, name, isYearly }, replaced, reach) {
  const data = store.data();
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
    const serving = namesakes.find((each) =>
      each.yearly ? isYearly || !isReplaced(each) : !isYearly,
    );
    if (serving) kept.push(serving.id);
    else {
      // A holiday of this year alone becomes the yearly one.
      absorbed.push(...namesakes.filter((each) => !isReplaced(each)));
      const yearly = isYearly ? repeatLike(data, replaced, date) : null;
      added.push(put('companyHolidays', { id: device.newId(), date, name, yearly }));
    }
  }
  const gone = [...replaced.filter(({ id }) => !kept.includes(id)), ...absorbed];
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
    : holidayChanges(app, holidays, replaced, reach);
  return commitKeepingTurns(app.store, changes);
}

export function deleteCompanyBreak({ store }, { days }, reach = 'onward') {
  return commitKeepingTurns(store, removalsOf(store.data(), days, reach));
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
