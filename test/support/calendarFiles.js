// Each event is its lines, without BEGIN and END.
export const calendarOf = (events, preamble = []) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...preamble,
    ...events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
    '',
  ].join('\r\n');

export const allDay = (title, date, ...lines) => [
  `SUMMARY:${title}`,
  `DTSTART;VALUE=DATE:${date.replaceAll('-', '')}`,
  ...lines,
];

// As Outlook describes a zone that no system knows by name.
export const WEST_COAST_ZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:West Coast',
  'BEGIN:STANDARD',
  'DTSTART:16010101T020000',
  'TZOFFSETFROM:-0700',
  'TZOFFSETTO:-0800',
  'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11',
  'END:STANDARD',
  'BEGIN:DAYLIGHT',
  'DTSTART:16010101T020000',
  'TZOFFSETFROM:-0800',
  'TZOFFSETTO:-0700',
  'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3',
  'END:DAYLIGHT',
  'END:VTIMEZONE',
];

export const club = (...lines) => ['UID:club', 'SUMMARY:Club', ...lines];
export const MONDAY = 'DTSTART;VALUE=DATE:20270301';
export const THREE_WEEKS = 'RRULE:FREQ=WEEKLY;COUNT=3';
export const SECOND_WEEK = 'RECURRENCE-ID;VALUE=DATE:20270308';
