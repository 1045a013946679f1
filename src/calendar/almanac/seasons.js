import { addDays, daysApart, FIRST_YEAR, toDate, yearOf } from '../../utils/dates.js';
import TERM_DAYS from './termDays.js';

// Two to a month, from January.
const SOLAR_TERMS = `shokan daikan risshun usui keichitsu shunbun seimei kokuu
  rikka shoman boshu geshi shousho taisho risshu shosho
  hakuro shubun kanro soko ritto shosetsu taisetsu toji`.split(/\s+/);

const JULY = 7;
const A_DAY_OF_THE_OX = '2027-07-21';
const ZODIAC_DAYS = 12;

// The 二十四節気 of a year, as dates by name.
const solarTermsOf = (year) =>
  Object.fromEntries(
    SOLAR_TERMS.map((name, index) => [name, tableDate(year, index, Math.floor(index / 2) + 1)]),
  );

function tableDate(year, index, month) {
  return toDate(year, month, parseInt(TERM_DAYS[year - FIRST_YEAR][index], 36));
}

// The solar term and the seasonal days, such as 節分, that fall on a date.
export function seasonalNames(date, t) {
  const terms = solarTermsOf(yearOf(date));
  const doyo = tableDate(yearOf(date), SOLAR_TERMS.length, JULY);
  const isOx = daysApart(A_DAY_OF_THE_OX, date) % ZODIAC_DAYS === 0;
  const dates = {
    ...terms,
    setsubun: addDays(terms.risshun, -1),
    eightyEighthNight: addDays(terms.risshun, 87),
    higanStarts: addDays(date < doyo ? terms.shunbun : terms.shubun, -3),
    higanEnds: addDays(date < doyo ? terms.shunbun : terms.shubun, 3),
    doyo,
    doyoOx: isOx && date >= doyo && date < terms.risshu && date,
  };
  return Object.keys(dates)
    .filter((name) => dates[name] === date)
    .map((name) => t(`almanac.days.${name}`));
}
