import { drop, put } from '../store/changes.js';
import { datesBetween, daysApart, isDate } from '../utils/dates.js';
import { errorsOf, problem, textProblem } from './results.js';

export const COMPANY_HOLIDAY_NAME_MAX = 30;
// Anything longer is a slip of the year wheel, not a holiday.
const RANGE_MAX_DAYS = 92;

const dateProblem = (date) => (isDate(date) ? null : problem('holidays.errors.noDate'));

function lastDayProblem(from, to) {
  if (to < from) return problem('holidays.errors.endsEarly');
  return daysApart(from, to) < RANGE_MAX_DAYS
    ? null
    : problem('holidays.errors.tooLong', { max: RANGE_MAX_DAYS });
}

const dropsOf = (dates) => dates.map((date) => drop('companyHolidays', date));

// Saves one date, or a range when `to` is given, in place of the dates in `replacing`.
// Where no name is given, a date that is already another holiday keeps its own.
export function saveCompanyHolidays(app, { from, to, name: typed = '', replacing = [] }) {
  const name = typed.trim();
  const last = to ?? from;
  const errors =
    errorsOf({ from: dateProblem(from), to: to && dateProblem(to) }) ??
    errorsOf({
      to: lastDayProblem(from, last),
      name: textProblem(name, { max: COMPANY_HOLIDAY_NAME_MAX }),
    });
  if (errors) return { errors };

  const { companyHolidays } = app.store.data();
  const saved = datesBetween(from, last)
    .filter((date) => name !== '' || replacing.includes(date) || !companyHolidays.get(date))
    .map((date) => put('companyHolidays', { date, name }));
  const left = replacing.filter((date) => date < from || date > last);
  return { undo: app.store.commit([...dropsOf(left), ...saved]) };
}

export const deleteCompanyHolidays = ({ store }, dates) =>
  dates.some(store.data().companyHolidays.get) ? { undo: store.commit(dropsOf(dates)) } : {};

export const toggleCompanyHoliday = (app, date) =>
  app.store.data().companyHolidays.get(date)
    ? deleteCompanyHolidays(app, [date])
    : saveCompanyHolidays(app, { from: date });
