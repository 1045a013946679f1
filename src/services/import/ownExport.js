// The UIDs of our own export say what each event was.
const OWN_UID = /^(\w+)-(.+)@tsukimekuri$/;
const PART_OF_SERIES = /(-\d+){3}$/;

const ROLES = new Map([
  ['garbage', 'garbage'],
  ['duty', 'duty'],
  ['companyHoliday', 'holiday'],
]);
const TABLES = new Map([
  ['event', 'events'],
  ['leave', 'leave'],
  ['birthday', 'birthdays'],
  ['todo', 'todos'],
]);

export function exportedRole(uid) {
  const [, kind] = OWN_UID.exec(uid) ?? [];
  return kind && (ROLES.get(kind) ?? 'event');
}

// A record that is still here must not come back as an event beside itself.
export function isStillHere(uid, data) {
  const [, kind, key] = OWN_UID.exec(uid) ?? [];
  const table = data[TABLES.get(kind)];
  return Boolean(table && (table.get(key) ?? table.get(key.replace(PART_OF_SERIES, ''))));
}
