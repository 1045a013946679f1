import fc from 'fast-check';
import { manyPhotos } from './backups.js';
import {
  aBirthday,
  aCompanyHoliday,
  aDuty,
  aLeaveDay,
  aLineup,
  anEvent,
  anEventType,
  aRota,
  aRule,
  aShift,
  aTitledEvent,
  aTodo,
} from './records.js';

const AWKWARD = [
  '👨‍👩‍👧',
  '\0',
  '"',
  "'",
  '\\',
  '<b>&amp;</b>',
  '{{name}}',
  '$t(a)',
  '\r\n',
  '𠮷田',
  '\uFEFF',
];

export const anyText = fc
  .array(fc.oneof(fc.constantFrom(...AWKWARD, '\uD83D'), fc.string({ unit: 'binary' })))
  .map((parts) => parts.join(''));

// A record of every kind, with `text` in every text field, in the form that `changesOf` takes.
export const everyKind = ({ text, schedule, photoCount }) => ({
  rules: [
    aRule({ label: text, schedule }),
    aDuty({ label: text, mark: text }),
    aRota({
      rota: {
        ownName: text,
        lineups: [aLineup({ names: [text, 'Sato'], handovers: [{ turn: 1, name: text }] })],
      },
    }),
    aShift({ label: text }),
  ],
  eventTypes: [anEventType({ id: 'type', name: text, mark: text })],
  events: [
    anEvent({ typeId: 'type', note: text }),
    anEvent({
      typeId: 'type',
      title: text,
      schedule,
      visitNotes: [{ date: '2027-01-20', note: text }],
    }),
    aTitledEvent({ title: `Trip ${text}`, days: 3 }),
  ],
  photos: manyPhotos(photoCount).map((photo) => ({ ...photo, caption: text, cameraRollId: text })),
  companyHolidays: [
    aCompanyHoliday({ date: '2027-08-13', name: text }),
    aCompanyHoliday({ date: '2027-10-01', yearly: { lastYear: 2040, skippedYears: [2028] } }),
  ],
  workingDays: [{ date: '2027-02-06' }],
  holidayYears: [{ year: 2027, holidays: [{ date: '2027-01-01', name: text, nameJa: text }] }],
  birthdays: [aBirthday({ occasion: 'memorial', name: text, relation: text, memo: text })],
  leave: [
    aLeaveDay({ date: '2027-01-18', note: text }),
    aLeaveDay({ date: '2027-02-08', amount: 0, hours: 2, other: { type: 'lieu', amount: 0.5 } }),
  ],
  leaveGrants: [{ id: 'grant', date: '2026-10-01', days: 12, replaces: null, hiredOn: null }],
  todos: [aTodo({ text, due: '2027-02-28', repeat: { every: 'month', day: 31 }, nextId: 'next' })],
  memos: [{ index: 1, title: text, body: text, updatedAt: '2027-01-01T00:00:00.000Z' }],
  imports: [
    {
      id: 'import',
      kind: 'calendar',
      name: text,
      area: text,
      importedAt: '2027-01-01T00:00:00.000Z',
      roles: [{ key: text, role: 'duty' }],
      answers: [{ key: text, value: text }],
      rules: [{ id: 'rule', key: text, given: schedule, own: null, takesOver: false }],
      repeats: [{ id: 'event', given: schedule }],
      receipts: [text],
    },
  ],
  setAside: [{ id: 'todos/lost/1', kind: 'todos', key: 'lost', text }],
  preferences: [{ name: 'weekStart', value: 1 }],
});
