import { createStore as createZustandStore } from 'zustand/vanilla';
import { rowId } from '../utils/collections.js';
import { createProgress } from '../utils/progress.js';
import { putsOf } from './changes.js';
import { EMPTY_DATA, recordsIn, withChanges } from './data.js';
import { changesToSetAside, openRows } from './opening.js';
import { readHeader, readRows, toRow } from './rows.js';
import { FORMAT, isValidRecord } from './schemas/index.js';
import { INITIAL_STATE } from './state.js';
import { undoWhile } from './undo.js';
import { createWriteQueue } from './writeQueue.js';

// What could not be read back must never be written.
function assertStorable(changes) {
  const invalid = changes.find(({ kind, record }) => record && !isValidRecord(kind, record));
  if (invalid) throw new Error(`A record does not fit the schema of ${invalid.kind}`);
}

const rowsById = (changes) => new Map(changes.map((change) => [rowId(change), toRow(change)]));

const settingsAmong = (rows) =>
  withChanges(EMPTY_DATA, readRows(rows.filter(({ kind }) => kind === 'preferences')).changes);

// `onError` hears of each failure that no caller does.
export function createStore(storage, surroundings, onError) {
  const state = createZustandStore(() => ({ ...INITIAL_STATE, ...surroundings }));
  const queue = createWriteQueue(storage, { onProgress: state.setState, onError });
  const data = () => state.getState().data;
  const isReady = () => state.getState().status === 'ready';
  const isDamaged = ({ kind, key }) => data()[kind].isDamagedAt(key);
  let stopWatching;
  let unchecked = [];

  function setDamagedRowsAside() {
    const damaged = unchecked.map(({ row }) => row).filter((row) => row && isDamaged(row));
    unchecked = [];
    if (damaged.length > 0 && isReady()) commit(changesToSetAside(damaged, data()));
  }

  // Checks the stored records that nothing has read yet. From then on, `setAside` is complete.
  async function checkAll(progress = createProgress()) {
    await progress.each(unchecked, (entry) => entry.record);
    setDamagedRowsAside();
  }

  function prepareToCommit(changes) {
    if (!isReady()) throw new Error('The store is not open');
    assertStorable(changes);
    if (changes.some(isDamaged)) setDamagedRowsAside();
  }

  function takeFromOtherTab(rows) {
    const { format, savedAt } = readHeader(rows);
    if (format > FORMAT) {
      queue.close();
      state.setState({ status: 'newer' });
      return;
    }
    const changes = readRows(rows).changes.filter((change) => !queue.isUnsaved(change));
    state.setState({ savedAt, data: withChanges(data(), changes) });
  }

  // Gives the state to open with. An older format is rewritten first, in one transaction.
  async function stateFrom(rows) {
    const { format, savedAt } = readHeader(rows);
    if (format > FORMAT) return { status: 'newer' };
    try {
      const opened = openRows(rows, format);
      if (format < FORMAT) await queue.writeNow(rowsById(opened.rewrites));
      else queue.add(opened.rewrites);
      unchecked = opened.unchecked;
      return { status: 'ready', data: opened.data, savedAt };
    } catch (error) {
      onError(error);
      // The settings say which language to explain it in, and whether it may be reported.
      return { status: 'notUpgraded', data: settingsAmong(rows) };
    }
  }

  async function load() {
    const rows = await storage.load();
    if (readHeader(rows).format >= FORMAT) return stateFrom(rows);
    // Another tab may have upgraded them by the time that it is this one's turn.
    return storage.exclusively(async () => stateFrom(await storage.load()));
  }

  async function open() {
    const opened = await load().catch((error) => {
      onError(error);
      return { status: 'unreadable' };
    });
    state.setState(opened);
    if (!isReady()) return;
    stopWatching = storage.watch({
      onRows: takeFromOtherTab,
      onEmptied: () => queue.add(putsOf(recordsIn(data()))),
      onError,
    });
  }

  // The data, read without opening the store and so without any write. Null when it is newer.
  async function peek() {
    if (isReady()) return data();
    const rows = await storage.load();
    const { format } = readHeader(rows);
    return format > FORMAT ? null : openRows(rows, format).data;
  }

  // Gives the undo, which is possible for as long as none of the records has changed again.
  function show(changes, progress) {
    const before = data();
    const after = withChanges(before, changes);
    state.setState({ data: after, ...progress });
    const isUntouched = ({ kind, key }) => data()[kind].get(key) === after[kind].get(key);
    const asBefore = ({ kind, key }) => ({ kind, key, record: before[kind].get(key) ?? null });
    return undoWhile(
      () => isReady() && changes.every(isUntouched),
      () => commit(changes.map(asBefore)),
    );
  }

  // Shows the changes at once and saves them together.
  function commit(changes) {
    prepareToCommit(changes);
    queue.add(changes);
    const isFirstUnsaved = changes.length > 0 && state.getState().saving === 'done';
    return show(changes, isFirstUnsaved && { saving: 'underWay' });
  }

  // Saves first and shows after. When it rejects, nothing has changed. With a `progress`, it pauses
  // while it makes the rows, which is `amount` of the work.
  async function commitDurably(changes, progress, amount = 1) {
    const rows = new Map();
    function makeRow(change) {
      prepareToCommit([change]);
      rows.set(rowId(change), toRow(change));
    }
    if (progress) await progress.each(changes, makeRow, amount);
    else changes.forEach(makeRow);
    return queue.writeNow(rows, () => show(changes));
  }

  return {
    ...state,
    data,
    open,
    peek,
    checkAll,
    commit,
    commitDurably,
    flush: queue.flush,
    exclusively: storage.exclusively,
    close() {
      stopWatching?.();
      queue.close();
    },
  };
}
