// Each gives a service's result: `{ undo }`, or `{}` when there was nothing to do.

import { drop } from '../store/changes.js';

export const commitAny = (store, changes) =>
  changes.length > 0 ? { undo: store.commit(changes) } : {};

export const dropIfStored = (store, table, id) =>
  commitAny(store, store.data()[table].get(id) ? [drop(table, id)] : []);
