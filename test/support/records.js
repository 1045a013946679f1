import { EVENT_DEFAULTS } from '../../src/calendar/events/events.js';
import { NO_REMINDER } from '../../src/calendar/reminders/notify.js';
import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { putsOf, setting } from '../../src/store/changes.js';
import { EMPTY_DATA, withChanges } from '../../src/store/data.js';

const createdAt = '2027-01-01T00:00:00.000Z';
let made = 0;
// Records of one age are listed by id, so ids sort in the order that they were made.
const nextId = () => `record-${String(++made).padStart(6, '0')}`;
const withId = (defaults) => (fields) => ({ id: nextId(), ...defaults, ...fields });

export const weekly = (...weekdays) => ({ type: 'weekly', weekdays, months: [] });

export const aRule = withId({
  kind: 'garbage',
  garbageType: 'burnable',
  label: '',
  mark: '',
  note: '',
  colour: 'orange',
  schedule: scheduleOf([weekly(1, 4)]),
  notify: NO_REMINDER,
  rota: null,
  shift: null,
  createdAt,
});

export const aDuty = (fields) =>
  aRule({ kind: 'duty', garbageType: null, colour: 'ink', ...fields });

export const aShift = ({ place = 0, isOff = false, ...fields }) =>
  aDuty({
    schedule: scheduleOf([{ type: 'dates', dates: [] }]),
    shift: { place, isOff },
    ...fields,
  });

export const aLineup = (fields) => ({
  from: '2027-01-04',
  changes: 'occurrence',
  weekday: 1,
  names: ['Sato', 'Suzuki', 'Tanaka'],
  startsAt: 0,
  handovers: [],
  ...fields,
});

export const aRota = ({ rota, ...fields } = {}) =>
  aDuty({
    label: 'Cleaning',
    rota: {
      lineups: [aLineup()],
      ownName: '',
      remindsOfAll: false,
      pausesAtYearEnd: true,
      ...rota,
    },
    ...fields,
  });

export const anEventType = withId({
  name: 'Hospital',
  mark: 'Dr',
  colour: 'blue',
  notify: NO_REMINDER,
  createdAt,
});

// It needs a `typeId`.
export const anEvent = withId({ ...EVENT_DEFAULTS, date: '2027-01-20', createdAt });

export const aTitledEvent = (fields) =>
  anEvent({ title: 'Dentist', colour: 'teal', notify: NO_REMINDER, ...fields });

export const aPhoto = withId({
  date: '2027-01-02',
  fileName: 'photo.jpg',
  source: 'camera',
  cameraRollId: null,
  caption: '',
  takenAt: createdAt,
});

export const aBirthday = withId({
  occasion: 'birthday',
  name: 'Hana',
  month: 1,
  day: 14,
  year: null,
  relation: '',
  memo: '',
});

export const aTodo = withId({
  text: 'Renew pass',
  important: false,
  done: false,
  due: null,
  repeat: null,
  createdAt,
  doneAt: null,
  doneOn: null,
  nextId: null,
});

export const aLeaveDay = (fields) => ({
  amount: 1,
  half: null,
  hours: 0,
  other: null,
  note: '',
  ...fields,
});

// The `leaveTracking` setting.
export const aTracking = (fields) => ({
  isOn: true,
  hiredOn: '2025-04-01',
  workWeeks: [{ from: null, days: 5 }],
  payslip: null,
  firstGrantOn: null,
  commonDate: null,
  spendsNewest: false,
  ...fields,
});

export const aCompanyHoliday = withId({ name: '', yearly: null });

// Turns `{ rules: [...], settings: { weekStart: 1 } }` into changes for the store.
export const changesOf = ({ settings = {}, ...tables }) => [
  ...putsOf(tables),
  ...Object.entries(settings).map(([name, value]) => setting(name, value)),
];

export const dataOf = (contents) => withChanges(EMPTY_DATA, changesOf(contents));
