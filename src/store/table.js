// An immutable set of records, found by key or by group. It holds entries of
// `{ key, group, record }`, where that of a damaged row has no record.

import { groupInto } from '../utils/collections.js';
import { groupOf } from './schemas/index.js';

const recordsOf = (entries) => entries?.map((entry) => entry.record).filter(Boolean) ?? [];

const inGroups = (entries) => groupInto(entries, (entry) => entry.group);

function indexOf(groups) {
  const byKey = new Map();
  groups.forEach((entries) => entries.forEach((entry) => byKey.set(entry.key, entry)));
  return byKey;
}

function tableOf(kind, groups, size, index) {
  let all;
  const byKey = () => (index ??= indexOf(groups));
  const get = (key) => byKey().get(String(key))?.record;

  function changedBy(changes) {
    // The next table takes the index over. This one makes another if it is ever asked again.
    const nextByKey = byKey();
    index = undefined;
    const added = [];
    const touched = new Set();
    for (const { key, record } of changes) {
      if (nextByKey.has(key)) touched.add(nextByKey.get(key).group);
      if (record) {
        const entry = { key, group: groupOf(kind, record), record };
        nextByKey.set(key, entry);
        added.push(entry);
        touched.add(entry.group);
      } else {
        nextByKey.delete(key);
      }
    }

    const addedTo = inGroups(added);
    const nextGroups = new Map(groups);
    const stands = (entry) => nextByKey.get(entry.key) === entry;
    for (const name of touched) {
      nextGroups.set(name, (groups.get(name) ?? []).concat(addedTo.get(name) ?? []).filter(stands));
    }
    return tableOf(kind, nextGroups, nextByKey.size, nextByKey);
  }

  return {
    size,
    get,
    // In no particular order, like `group`.
    all: () => (all ??= recordsOf([...byKey().values()])),
    group: (name) => recordsOf(groups.get(String(name))),
    isDamagedAt: (key) => byKey().has(key) && !get(key),
    changedBy,
  };
}

export const createTable = (kind, entries = []) => tableOf(kind, inGroups(entries), entries.length);
