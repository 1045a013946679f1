// The UIDs of our own export say what each event was.
const OWN_UID = /^(\w+)-(.+)@tsukimekuri$/;
const PART_OF_SERIES = /(-\d+){3}$/;

const ROLES = new Map([
  ['garbage', 'garbage'],
  ['duty', 'duty'],
  ['companyHoliday', 'holiday'],
  ['workingDay', 'workday'],
]);
const TABLES = new Map([
  ['garbage', 'rules'],
  ['duty', 'rules'],
  ['event', 'events'],
  ['companyHoliday', 'companyHolidays'],
  ['leave', 'leave'],
  ['birthday', 'birthdays'],
  ['todo', 'todos'],
]);

export function exportedRole(uid) {
  const [, kind] = OWN_UID.exec(uid) ?? [];
  return kind && (ROLES.get(kind) ?? 'event');
}

// A record that is still here is at least as new as its export, and is left alone.
export function recordExportedAs(uid, data) {
  const [, kind, key] = OWN_UID.exec(uid) ?? [];
  const table = data[TABLES.get(kind)];
  return table?.get(key) ?? table?.get(key.replace(PART_OF_SERIES, ''));
}
