import { compareText, firstInOrder } from '../../utils/ordering.js';
import { KINDS, kindsWith } from '../kinds/index.js';

const byKind = (left, right) => compareText(left.kind, right.kind);
const byDate = (left, right) => compareText(left.date, right.date);
const byRecord = (left, right) =>
  byKind(left, right) ||
  compareText(left.record.id ?? left.record.index, right.record.id ?? right.record.index);

// The past leads, latest first, so the top row answers "when did I last…?".
const ORDER_BY_SECTION = {
  past: (left, right) => byDate(right, left) || byRecord(left, right),
  upcoming: (left, right) => byDate(left, right) || byRecord(left, right),
  notes: (left, right) => byKind(left, right) || byDate(right, left) || byRecord(left, right),
};

// The sections that have results share this many rows, until one is expanded.
const FIRST_ROWS = 9;

function sectionOf({ kind, date }, today) {
  if (KINDS[kind].search?.dateLine) return 'notes';
  return date <= today ? 'past' : 'upcoming';
}

export const SEARCHED_KINDS = kindsWith('search');

// Gives `entriesOf(kind)`, which does its work on the first call.
export function createSearchIndex(data, today, t) {
  const built = {};
  return (kind) => (built[kind] ??= KINDS[kind].search.entries(data, today, t));
}

const hasAll = ({ title, note }, words) =>
  words.every((word) => title.folded.includes(word) || note.folded.includes(word));

// Gives `{ name, total, entries }` for each section that has a match for all of the folded `words`.
// `expanded` names the sections that are shown whole, and `unfolded` the ids of the repeats that are.
export function search(entriesOf, { words, kinds, today, expanded = [], unfolded = [] }) {
  if (words.length === 0) return [];
  const matches = { past: [], upcoming: [], notes: [] };
  for (const kind of kinds) {
    for (const entry of entriesOf(kind)) {
      if (!hasAll(entry, words)) continue;
      matches[sectionOf(entry, today)].push(entry);
      if (entry.earlier && unfolded.includes(entry.record.id)) {
        matches.past = matches.past.concat(entry.earlier());
      }
    }
  }

  const names = Object.keys(matches).filter((name) => matches[name].length > 0);
  const share = Math.floor(FIRST_ROWS / names.length);
  return names.map((name) => {
    const total = matches[name].length;
    // "Show all" would take the room of a single hidden result.
    const count = expanded.includes(name) || total === share + 1 ? total : share;
    return { name, total, entries: firstInOrder(matches[name], count, ORDER_BY_SECTION[name]) };
  });
}
