import aboutEn from './en/about.js';
import almanacEn from './en/almanac.js';
import backupEn from './en/backup.js';
import birthdayEn from './en/birthday.js';
import commonEn from './en/common.js';
import datesEn from './en/dates.js';
import dayEn from './en/day.js';
import dutyEn from './en/duty.js';
import eventEn from './en/event.js';
import exportingEn from './en/exporting.js';
import garbageWeekEn from './en/garbageWeek.js';
import holidaysEn from './en/holidays.js';
import importingEn from './en/importing.js';
import itemsEn from './en/items.js';
import journalEn from './en/journal.js';
import leaveEn from './en/leave.js';
import memoEn from './en/memo.js';
import menuEn from './en/menu.js';
import panelEn from './en/panel.js';
import photoEn from './en/photo.js';
import printEn from './en/print.js';
import remindersEn from './en/reminders.js';
import rosterEn from './en/roster.js';
import rotaEn from './en/rota.js';
import ruleEn from './en/rule.js';
import scheduleEn from './en/schedule.js';
import searchEn from './en/search.js';
import settingsEn from './en/settings.js';
import stampEn from './en/stamp.js';
import todoEn from './en/todo.js';
import welcomeEn from './en/welcome.js';
import widgetEn from './en/widget.js';
import aboutJa from './ja/about.js';
import almanacJa from './ja/almanac.js';
import backupJa from './ja/backup.js';
import birthdayJa from './ja/birthday.js';
import commonJa from './ja/common.js';
import datesJa from './ja/dates.js';
import dayJa from './ja/day.js';
import dutyJa from './ja/duty.js';
import eventJa from './ja/event.js';
import exportingJa from './ja/exporting.js';
import garbageWeekJa from './ja/garbageWeek.js';
import holidaysJa from './ja/holidays.js';
import importingJa from './ja/importing.js';
import itemsJa from './ja/items.js';
import journalJa from './ja/journal.js';
import leaveJa from './ja/leave.js';
import memoJa from './ja/memo.js';
import menuJa from './ja/menu.js';
import panelJa from './ja/panel.js';
import photoJa from './ja/photo.js';
import printJa from './ja/print.js';
import remindersJa from './ja/reminders.js';
import rosterJa from './ja/roster.js';
import rotaJa from './ja/rota.js';
import ruleJa from './ja/rule.js';
import scheduleJa from './ja/schedule.js';
import searchJa from './ja/search.js';
import settingsJa from './ja/settings.js';
import stampJa from './ja/stamp.js';
import todoJa from './ja/todo.js';
import welcomeJa from './ja/welcome.js';
import widgetJa from './ja/widget.js';

const TEXTS = {
  about: { en: aboutEn, ja: aboutJa },
  almanac: { en: almanacEn, ja: almanacJa },
  backup: { en: backupEn, ja: backupJa },
  birthday: { en: birthdayEn, ja: birthdayJa },
  common: { en: commonEn, ja: commonJa },
  dates: { en: datesEn, ja: datesJa },
  day: { en: dayEn, ja: dayJa },
  duty: { en: dutyEn, ja: dutyJa },
  event: { en: eventEn, ja: eventJa },
  exporting: { en: exportingEn, ja: exportingJa },
  garbageWeek: { en: garbageWeekEn, ja: garbageWeekJa },
  holidays: { en: holidaysEn, ja: holidaysJa },
  importing: { en: importingEn, ja: importingJa },
  items: { en: itemsEn, ja: itemsJa },
  journal: { en: journalEn, ja: journalJa },
  leave: { en: leaveEn, ja: leaveJa },
  memo: { en: memoEn, ja: memoJa },
  menu: { en: menuEn, ja: menuJa },
  panel: { en: panelEn, ja: panelJa },
  photo: { en: photoEn, ja: photoJa },
  print: { en: printEn, ja: printJa },
  reminders: { en: remindersEn, ja: remindersJa },
  roster: { en: rosterEn, ja: rosterJa },
  rota: { en: rotaEn, ja: rotaJa },
  rule: { en: ruleEn, ja: ruleJa },
  schedule: { en: scheduleEn, ja: scheduleJa },
  search: { en: searchEn, ja: searchJa },
  settings: { en: settingsEn, ja: settingsJa },
  stamp: { en: stampEn, ja: stampJa },
  todo: { en: todoEn, ja: todoJa },
  welcome: { en: welcomeEn, ja: welcomeJa },
  widget: { en: widgetEn, ja: widgetJa },
};

export const textsIn = (language) =>
  Object.fromEntries(Object.entries(TEXTS).map(([topic, texts]) => [topic, texts[language]]));
