// What a title becomes is suggested on evidence alone. Without any, the role is null.

import { dayOffKind } from '../../calendar/holidays/daysOff.js';
import { daysApart } from '../../utils/dates.js';
import { exportedRole } from '../export/ownExport.js';
import {
  announcesOneBreak,
  namesBusiness,
  namesGathering,
  namesHoliday,
  namesWork,
} from './companyDays.js';
import { dutyNamedBy, fitsRoster, namesDayOff } from './dutyNames.js';
import { calledOffBy, namesGarbage } from './garbageNames.js';
import { isCode, namesCancelled, withoutRemarks } from './plainTitle.js';

export const LEFT_OUT = 'leftOut';

const TITLES_SAMPLED = 300;
const LONGEST_BREAK = 31;
const SCHOOL =
  /[小中]学校|学[校年級園]|保育|幼稚|始業式|終業式|入[学園]式|卒[業園]式|授業|保護者|\bschool\b/i;
const NOT_A_COMPANY_HOLIDAY = /有給|有休|取得|申請|国民の祝日|診療|当番|leave/i;
const TOPICS = {
  holiday: (text) =>
    /休[日業暇み]|holiday|closure|closed/i.test(text.replace('休日出勤', '')) &&
    !NOT_A_COMPANY_HOLIDAY.test(text),
  workday: namesWork,
  duty: (text) => /勤務(表|割|予定|$|[,\s])|シフト|当番|roster|shift|\brota\b/i.test(text),
  event: (text) => /行事|イベント|\bevents?\b|^subject[,\u3000]/i.test(text),
};

// The one role that these words speak of. Null where they speak of several, and undefined of none.
function roleOfWords(text) {
  const lines = text.split('\n');
  const roles = Object.keys(TOPICS).filter((role) => lines.some(TOPICS[role]));
  return roles.length > 1 ? null : roles[0];
}

// What holds for the file as a whole. `expected` is the role that the user set out to import.
function evidenceIn({ kind, heading, name, expected }, entries) {
  const step = Math.ceil(entries.length / TITLES_SAMPLED);
  const titles = entries.filter((_, index) => index % step === 0).map(({ title }) => title);
  const mostly = (test) => 2 * titles.filter(test).length >= titles.length;
  const isShift = (title) => Boolean(dutyNamedBy(title)) || fitsRoster(title);
  const isCalendar = kind === 'calendar';
  const isSchool = [heading, ...titles].some((text) => SCHOOL.test(text));
  const isRoster = mostly(isShift) && titles.some((title) => isShift(title) && !namesDayOff(title));

  function usualRole() {
    if (isCalendar)
      return /会社|休業|company/i.test(heading) && roleOfWords(heading) === 'holiday'
        ? 'holiday'
        : 'event';
    if (isSchool || isRoster) return 'event';
    if (kind === 'garbageTable') return null;
    const [told] = [...[heading, name].map(roleOfWords), expected].filter(
      (role) => role !== undefined,
    );
    return told === undefined && /予定|schedule/i.test(heading) ? 'event' : (told ?? null);
  }
  return {
    isSchool,
    isRoster,
    isOfGarbage: kind === 'garbageTable',
    isOfOneBreak: announcesOneBreak(heading) && titles.some(namesHoliday),
    usual: usualRole(),
  };
}

// Gives a function from an entry to its role.
export function roleSuggester(source, entries) {
  const { isSchool, isRoster, isOfGarbage, isOfOneBreak, usual } = evidenceIn(source, entries);

  return ({ title, context = '', isAside, schedule, isBirth }) => {
    if (isBirth) return 'birthday';
    if (isAside) return null;
    if (calledOffBy(title) !== null) return LEFT_OUT;
    if (namesCancelled(title)) return null;
    if (dutyNamedBy(title) || (isRoster && (fitsRoster(title) || isCode(title)))) return 'duty';
    // A town's other columns of collection days are garbage too, whatever it calls them.
    if (namesGarbage(title) || (isOfGarbage && schedule && !isCode(title))) return 'garbage';
    if (isOfGarbage) return null;
    // A school's summer holidays are no days off for the parent.
    if (isSchool) return 'event';

    const told = context ? roleOfWords(context) : undefined;
    if (told !== 'workday' && namesWork(title) && TOPICS.holiday(withoutRemarks(title)))
      return null;
    if (told === 'workday' || namesWork(title)) return 'workday';
    if (namesHoliday(title) && told !== 'event') return 'holiday';
    const role = told ?? usual;
    if (role !== 'holiday' && role !== 'duty') return role;
    if (namesBusiness(title)) return null;
    if (namesGathering(title)) return 'event';
    const isBesideBreak = isOfOneBreak && !TOPICS.holiday(title);
    return role === 'holiday' && (isCode(title) || isBesideBreak) ? null : role;
  };
}

// A working day is worth marking only where one would expect a day off.
export const isUsuallyOff = (data, date) =>
  Boolean(data.workingDays.get(date) ?? dayOffKind(data, date));

// No company has most days off for weeks on end.
function fillsMostDays(entries) {
  if (entries.some(({ days }) => days > LONGEST_BREAK)) return true;
  const dates = entries.flatMap((entry) => entry.dates ?? []).sort();
  return dates.length >= 20 && new Set(dates).size > 0.6 * daysApart(dates[0], dates.at(-1));
}

// A title's role, in the light of all its entries together.
export function secondThought({ role, title, entries }, { kind }, { data, garbageShare }) {
  const isCalendar = kind === 'calendar';
  const isOff = ({ dates }) => dates?.some((date) => isUsuallyOff(data, date)) ?? !isCalendar;
  const isDoubtful =
    // Among other things, one 電池 is a shopping note.
    (role === 'garbage' &&
      entries.length === 1 &&
      entries[0].dates &&
      garbageShare < (isCalendar ? 0.1 : 0.5)) ||
    (role === 'workday' && !(isCalendar ? entries.every(isOff) : entries.some(isOff))) ||
    (role === 'event' && title === '') ||
    (role === 'holiday' && fillsMostDays(entries));
  if (!isDoubtful || exportedRole(entries[0].uid)) return role;
  return isCalendar ? 'event' : null;
}
