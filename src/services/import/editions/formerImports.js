// Format 1 remembered no imports. But it made each id from what the file said, and all of a file's
// records within a second, so what one import brought can be worked out afterwards.

import { daysCoveredBy, partsOfGroup } from '../../../formats/schedules/fileSchedule.js';
import { partsOf } from '../../../formats/schedules/scheduleParts.js';
import { spanOfDates } from '../../../formats/schedules/spans.js';
import { importedId, nameKey } from '../../../formats/titles/names.js';
import { groupInto, sortedBy } from '../../../utils/collections.js';
import { isSame } from '../../../utils/merging.js';
import { translatorOf } from '../../settings.js';
import { formerEventOf, titleOf } from '../plan/eventRecords.js';
import { formerlyGiven, spanListedAlike } from './formerSchedules.js';
import { idsHeldBy, printOf, receiptLine } from './receipts.js';

const SECOND_MS = 1000;

// A map from each record that format 1 made of something in this file to that entry or group.
async function recordsMadeOf(groups, { data, today }, progress) {
  const found = new Map();
  for (const group of groups) {
    for (const kind of ['garbage', 'duty'])
      found.set(data.rules.get(importedId(kind, group.name)), group);
    await progress.each(data.events.size > 0 ? group.entries : [], (entry) => {
      for (const date of entry.dates ? daysCoveredBy(entry, today) : [null])
        found.set(formerEventOf({ ...entry, date }, data), entry);
    });
  }
  found.delete(undefined);
  return found;
}

function withItsFile(rule, group = { entries: [] }, today) {
  const key = group.name ?? nameKey(rule.label);
  if (rule.rota || rule.id !== importedId(rule.kind, key)) return [];
  const isRevised = group.entries.some((entry) => entry.isRevised);
  return { rule, key, file: { ...partsOfGroup(group, today), isRevised } };
}

// An event that the user has renamed or moved gets no receipt. Nor do the days of a longer event,
// which format 1 stored one by one.
function remember({ receipts, repeats }, event, entry, context) {
  const { id, date, schedule, note } = event;
  const { data, followsFile } = context;
  const hasFilesNote = note === entry?.note || (followsFile && entry?.note !== '');
  function keep(thing) {
    const print = printOf(hasFilesNote ? { ...thing, note } : thing);
    receipts.push(receiptLine({ table: 'events', id, ...print }));
  }
  const title = titleOf(event, data);
  if (schedule && entry?.schedule) {
    keep({ ...entry, date: entry.schedule.first });
    const file = { ...partsOf(entry.schedule), isRevised: entry.isRevised };
    repeats.push({ id, given: formerlyGiven(event, data.events, file, context) });
  } else if (!schedule && !(entry?.days > 1) && formerEventOf({ title, date }, data) === event) {
    keep({ title, date });
  }
}

// Gives the `former` import that this file has most in common with, if any. Whatever the user or
// an earlier edition may have changed counts there as the user's. Where there is such a thing,
// `unedited` is the same import had the user changed nothing.
export async function formerImportOf({ store, device }, { source, groups, cancelled }, progress) {
  const state = store.getState();
  const { data, today } = state;
  const found = await recordsMadeOf(groups, state, progress);
  const held = await idsHeldBy(found.size > 0 ? data.imports.all() : [], progress);
  const free = [...found.keys()].filter(({ id }) => !held.has(id));
  if (free.length === 0) return {};

  const bySecond = groupInto(free, ({ createdAt }) => createdAt.slice(0, 19));
  const [[{ createdAt: importedAt }]] = sortedBy([...bySecond.values()], ({ length }) => -length);
  const belongs = (record) =>
    !held.has(record.id) &&
    (found.has(record) ||
      Math.abs(Date.parse(record.createdAt) - Date.parse(importedAt)) < SECOND_MS);
  const pairs = data.rules
    .all()
    .filter(belongs)
    .flatMap((rule) => withItsFile(rule, found.get(rule), today));
  const revised = groups.flatMap(({ entries }) => entries.filter(({ isRevised }) => isRevised));
  const corrected = [...revised, ...cancelled].flatMap(({ dates = [] }) => dates);
  const ends = groups.flatMap(({ extent }) => [extent.first, extent.last]);
  const evidence = {
    extent: spanOfDates([...ends, ...corrected]),
    alikeSpan: spanListedAlike(pairs),
    corrected: new Set(corrected),
    isCalendar: source.kind === 'calendar',
  };
  const about = {
    isFormer: true,
    id: device.newId(),
    kind: source.kind,
    name: translatorOf(state)(`importing.kinds.${source.kind}`),
    area: '',
    importedAt,
    roles: [],
    answers: [],
  };

  async function recordWith(followsFile) {
    const context = { ...state, ...evidence, followsFile };
    const rules = pairs.map(({ rule, key, file }) => {
      const given = formerlyGiven(rule, data.rules, file, context);
      return { id: rule.id, key, given, own: null, takesOver: false };
    });
    const record = { ...about, rules, repeats: [], receipts: [] };
    await progress.each(data.events.all(), (event) => {
      const entry = found.get(event);
      if (belongs(event) && !entry?.undecoded) remember(record, event, entry, context);
    });
    return record;
  }
  const [former, unedited] = [await recordWith(false), await recordWith(true)];
  return isSame(former, unedited) ? { former } : { former, unedited };
}
