// iCalendar's names for the weekdays, from Sunday.
export const ICS_WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
