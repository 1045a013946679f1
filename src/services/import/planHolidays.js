import { companyHolidaysOn } from '../../calendar/holidays/holidays.js';
import { KINDS } from '../../calendar/kinds/index.js';
import { LISTED_DAYS } from '../../formats/importLimits.js';
import { put } from '../../store/changes.js';
import { addDays, LAST_DATE } from '../../utils/dates.js';
import { COMPANY_HOLIDAY_NAME_MAX } from '../companyHolidays.js';
import { shortened } from './names.js';
import { datesNear, soonest } from './upcoming.js';

const nameOf = (title) => shortened(title, COMPANY_HOLIDAY_NAME_MAX);

export const isAmongHolidays = (data, { entries: [entry] }, today) =>
  entry.title !== '' &&
  (entry.dates ?? datesNear(entry.schedule, today)).some((date) =>
    companyHolidaysOn(data, date).some(({ name }) => name === nameOf(entry.title)),
  );

// A group as company holidays. A date that is one already keeps the name that it has.
export function planHolidays({ entries }, { data, today }) {
  const titles = new Map(
    entries.flatMap(({ title, dates, schedule }) =>
      (dates ?? datesNear(schedule, today)).map((date) => [date, title]),
    ),
  );
  const dates = [...titles.keys()];
  const added = [...titles].filter(([date]) => companyHolidaysOn(data, date).length === 0);
  const horizon = addDays(today, LISTED_DAYS);
  const goesOn = entries.some(({ schedule }) => schedule && (schedule.last ?? LAST_DATE) > horizon);
  return {
    added: added.length,
    count: dates.length,
    look: KINDS.companyHoliday.look,
    next: soonest(dates, today),
    listedUntil: goesOn ? dates.sort().at(-1) : null,
    shortenedTo: added.some(([, title]) => nameOf(title) !== title)
      ? COMPANY_HOLIDAY_NAME_MAX
      : null,
    changes: added.map(([date, title]) =>
      put('companyHolidays', { id: date, date, name: nameOf(title), yearly: null }),
    ),
  };
}
