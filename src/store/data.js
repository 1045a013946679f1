import { groupInto } from '../utils/collections.js';
import { TABLES, SETTINGS } from './schemas/index.js';
import { createTable } from './table.js';

function settingsFrom(preferences) {
  const settings = {};
  for (const [name, { initial }] of Object.entries(SETTINGS)) settings[name] = initial;
  for (const { name, value } of preferences)
    if (Object.hasOwn(SETTINGS, name)) settings[name] = value;
  return settings;
}

// All that the user has stored: a table for each kind, and `settings` as plain values.
export const EMPTY_DATA = {
  ...Object.fromEntries(Object.keys(TABLES).map((kind) => [kind, createTable(kind)])),
  settings: settingsFrom([]),
};

export function withChanges(data, changes) {
  const next = { ...data };
  for (const [kind, ofKind] of groupInto(changes, (change) => change.kind)) {
    next[kind] = data[kind].changedBy(ofKind);
  }
  if (next.preferences !== data.preferences) next.settings = settingsFrom(next.preferences.all());
  return next;
}

// A plain list for each table.
export const recordsIn = (data) =>
  Object.fromEntries(Object.keys(TABLES).map((kind) => [kind, data[kind].all()]));

const usersOwn = (declared) =>
  Object.keys(declared).filter(
    (name) => name !== 'preferences' && !declared[name].isIncidental && !declared[name].ofDevice,
  );

const USERS_TABLES = usersOwn(TABLES);
const USERS_SETTINGS = usersOwn(SETTINGS);

// Leaves out what the app notes down by itself, and how the records are shown.
export const hasUserChanged = (before, after) =>
  USERS_TABLES.some(
    (kind) => before[kind] !== after[kind] && before[kind].size + after[kind].size > 0,
  ) || USERS_SETTINGS.some((name) => before.settings[name] !== after.settings[name]);
