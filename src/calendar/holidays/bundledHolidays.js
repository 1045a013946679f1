import japaneseHolidays from 'japanese-holidays';
import { toDate } from '../../utils/dates.js';

export const ENGLISH_HOLIDAY_NAMES = {
  元日: "New Year's Day",
  成人の日: 'Coming of Age Day',
  建国記念の日: 'National Foundation Day',
  天皇誕生日: "Emperor's Birthday",
  春分の日: 'Vernal Equinox Day',
  昭和の日: 'Showa Day',
  憲法記念日: 'Constitution Memorial Day',
  みどりの日: 'Greenery Day',
  こどもの日: "Children's Day",
  海の日: 'Marine Day',
  山の日: 'Mountain Day',
  敬老の日: 'Respect for the Aged Day',
  秋分の日: 'Autumnal Equinox Day',
  体育の日: 'Health and Sports Day',
  スポーツの日: 'Sports Day',
  文化の日: 'Culture Day',
  勤労感謝の日: 'Labour Thanksgiving Day',
  振替休日: 'Substitute Holiday',
  国民の休日: "Citizens' Holiday",
  即位の日: 'Enthronement Day',
  即位礼正殿の儀: 'Enthronement Ceremony',
  昭和天皇の大喪の礼: 'Funeral of Emperor Showa',
  皇太子明仁親王の結婚の儀: 'Wedding of Crown Prince Akihito',
  皇太子徳仁親王の結婚の儀: 'Wedding of Crown Prince Naruhito',
};

const computeYear = (year) =>
  japaneseHolidays.getHolidaysOf(year).map(({ month, date, name }) => ({
    date: toDate(year, month, date),
    name: ENGLISH_HOLIDAY_NAMES[name],
    nameJa: name,
  }));

const byYear = new Map();

// Computed from the law, so every year is covered without an app update.
export function bundledHolidays(year) {
  if (!byYear.has(year)) byYear.set(year, computeYear(year));
  return byYear.get(year);
}
