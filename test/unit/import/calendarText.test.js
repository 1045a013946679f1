import Encoding from 'encoding-japanese';
import { range } from '../../../src/utils/collections.js';
import {
  allDay,
  calendarOf,
  club,
  MONDAY,
  SECOND_WEEK,
  THREE_WEEKS,
} from '../../support/calendarFiles.js';
import {
  appWithFile,
  daysShowing,
  importFile,
  in2027,
  shownBy,
  startAppWith,
} from '../../support/importing.js';

const imported = (events) => appWithFile(calendarOf(events));

test.each([
  [[MONDAY, 'RRULE:FREQ=SECONDLY'], 'tooFrequent'],
  [[MONDAY, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'], 'neverOccurs'],
  [[MONDAY, 'RRULE:FREQ=FORTNIGHTLY'], 'damagedEvent'],
  [[MONDAY, 'RRULE:RSCALE=CHINESE;FREQ=YEARLY'], 'unknownRepeat'],
  [[MONDAY, 'DTEND;VALUE=DATE:20720301'], 'longRange'],
  [[MONDAY, 'RECURRENCE-ID;RANGE=THISANDPRIOR:20270301'], 'unknownRepeat'],
  [['DTSTART;VALUE=DATE:20270230'], 'impossibleDate'],
  [[], 'noEventDate'],
])('%j is named as %s, and other events are read', async (lines, reason) => {
  const app = await startAppWith();
  const { problems } = await importFile(
    app,
    calendarOf([club(...lines), allDay('Fine', '2027-03-02')]),
  );
  expect(problems).toEqual([{ line: 3, title: 'Club', reason }]);
  expect(app.store.data().events.all()).toMatchObject([{ title: 'Fine' }]);
});

test('loose lines in a description do no harm', async () => {
  const { app } = await imported([
    club('DESCRIPTION:Agenda', 'Begin: 3 pm', 'End: late', 'Bye', MONDAY),
  ]);
  expect(daysShowing(app, 'Agenda')).toEqual(['2027-03-01']);
});

test.each(['UTF8', 'SJIS'])('a line of %s reads whole wherever it is folded', async (to) => {
  const text = calendarOf([allDay('資源ごみの日', '2027-03-01'), ['SUMMARY:No date']]);
  const bytes = Buffer.from(Encoding.convert(Encoding.stringToCode(text), { from: 'UNICODE', to }));
  for (const cut of range(0, 10).map((offset) => bytes.indexOf('SUMMARY:') + 8 + offset)) {
    const folded = Buffer.concat([
      bytes.subarray(0, cut),
      Buffer.from('\r\n '),
      bytes.subarray(cut),
    ]);
    expect(await appWithFile(folded)).toMatchObject({
      groups: [{ title: '資源ごみの日' }],
      problems: [{ line: 8 }],
    });
  }
});

test('descriptions become notes, and tell two events of one title and day apart', async () => {
  const { app } = await imported([
    club(MONDAY, THREE_WEEKS, 'DESCRIPTION:Room 2\\nBring shoes'),
    club(SECOND_WEEK, 'DTSTART;VALUE=DATE:20270308', 'DESCRIPTION:Outdoors'),
    allDay('Dentist', '2027-03-09', 'DESCRIPTION:Dr Sato'),
    ...['Eyes', 'Knee', 'Knee'].map((note) =>
      allDay('Clinic', '2027-03-10', `DESCRIPTION:${note}`),
    ),
  ]);
  const notes = ['Room 2\nBring shoes', 'Outdoors', 'Dr Sato', 'Eyes', 'Knee'];
  expect(app.store.data().events.size).toBe(notes.length);
  expect(notes.map((note) => daysShowing(app, note))).toEqual(
    ['03-01 03-15', '03-08', '03-09', '03-10', '03-10'].map(in2027),
  );
});

test.each(['=B6=B3', ' =B6=B3', ' B6=B3'])(
  'quoted-printable text goes on in the line "%s"',
  async (rest) => {
    const { app } = await imported([
      ['SUMMARY;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E9=81=A0=E8=', rest, MONDAY],
    ]);
    expect(shownBy(app)).toEqual({ 'event 遠足': '03-01' });
  },
);

test('a space after a soft line break stays between two words', async () => {
  const { app } = await imported([['SUMMARY;ENCODING=QUOTED-PRINTABLE:Sports=', ' Day', MONDAY]]);
  expect(shownBy(app)).toEqual({ 'event Sports Day': '03-01' });
});

test.each([0x00, 0x01, 0x07, 0x1a])('a stray control character %d does no harm', async (code) => {
  const { app } = await imported([allDay(`遠${String.fromCharCode(code)}足`, '2027-03-01')]);
  expect(shownBy(app)).toEqual({ 'event 遠足': '03-01' });
});
