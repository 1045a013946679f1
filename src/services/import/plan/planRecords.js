import { recordExportedAs } from '../../../formats/export/ownExport.js';
import {
  merged,
  outside,
  partsOf,
  scheduleOfParts,
} from '../../../formats/schedules/scheduleParts.js';
import { isWithin } from '../../../formats/schedules/spans.js';
import { shortened } from '../../../formats/titles/names.js';
import { isUsuallyOff } from '../../../formats/titles/suggestions.js';
import { drop, put } from '../../../store/changes.js';
import { addDays, LAST_DATE } from '../../../utils/dates.js';
import { isSame } from '../../../utils/merging.js';
import { printOf } from '../editions/receipts.js';
import { daysChanged } from './daysChanged.js';
import { RECORD_ROLES, roleOfTable } from './recordRoles.js';

const CHANGE_OF_FIELD = { title: 'renamed', date: 'moved', days: 'resized', note: 'noted' };

// The things of a group in a role, each once, and each with its `print`.
export async function thingsIn({ entries }, role, context, progress) {
  const things = new Map();
  await progress.each(
    entries,
    (entry) => {
      for (const thing of RECORD_ROLES[role].thingsOf(entry, context)) {
        thing.print = printOf(thing);
        const { title, note, date, days } = thing.print;
        const key =
          title + note + date + days + (thing.schedule ? JSON.stringify(thing.schedule) : '');
        if (!things.has(key)) things.set(key, thing);
      }
    },
    entries.length / context.entryCount,
  );
  const all = [...things.values()];
  // A calendar of every day calls each weekday a working day.
  const unusual =
    role === 'workday' ? all.filter(({ date }) => isUsuallyOff(context.data, date)) : [];
  return unusual.length > 0 ? unusual : all;
}

const fieldsThatDiffer = (print, receipt) =>
  Object.keys(CHANGE_OF_FIELD).filter((field) => print[field] !== receipt[field]);

// Later visits that the user has deleted stay out, on whichever days the file now has them.
function nextRepeat(stored, before, after) {
  const parts = merged(...[stored, before, after].map(partsOf));
  const isCutShort = stored.last && stored.last < (before.last ?? LAST_DATE);
  const left = isCutShort ? outside({ from: addDays(stored.last, 1), to: null }, parts) : parts;
  return scheduleOfParts(left, stored);
}

function withFields(fields, thing, stored, was, { fieldsOf }) {
  const values = Object.fromEntries(fields.map((field) => [field, thing[field]]));
  const lineOf = (field) => ({
    type: CHANGE_OF_FIELD[field],
    title: thing.title,
    dates: [thing.date],
    was: was[field],
    now: thing[field],
  });
  return {
    record: { ...stored, ...fieldsOf(values) },
    listed: fields.filter((field) => !(field === 'date' && thing.schedule)).map(lineOf),
  };
}

// Format 1 stored quoted-printable words as written, and shortened them for the name of a type.
function decodingOf(thing, stored, role, { data }) {
  const was = role.thingOf(stored, data);
  const isUndecoded = (line) =>
    Object.values(thing.undecoded).some((text) => line && shortened(text, line.length) === line);
  const fields = ['title', 'note'].filter(
    (field) => was[field] !== thing[field] && was[field].split('\n').every(isUndecoded),
  );
  return withFields(fields, thing, stored, was, role);
}

// A field follows the file unless the user has changed it.
function updateOf(thing, receipt, stored, role, context) {
  const given = context.earlier.repeats.find(({ id }) => id === receipt.id)?.given ?? null;
  const schedule = thing.schedule ?? null;
  const inFile = fieldsThatDiffer(thing.print, receipt);
  if (inFile.length === 0 && isSame(given, schedule)) return null;

  const was = role.thingOf(stored, context.data);
  const edited = fieldsThatDiffer(printOf(was), receipt);
  // A note of format 1 may be the user's or the file's, so a revised one goes above it.
  const addsNote =
    context.earlier.isFormer &&
    thing.isRevised &&
    edited.includes('note') &&
    !was.note.includes(thing.note);
  const fields = inFile.filter(
    (field) => !edited.includes(field) || (addsNote && field === 'note'),
  );
  const next = addsNote ? { ...thing, note: [thing.note, was.note].join('\n') } : thing;
  const { record, listed } = withFields(fields, next, stored, was, role);

  if (!isSame(given, schedule) && Boolean(given) === Boolean(stored.schedule)) {
    record.schedule = given && schedule ? nextRepeat(stored.schedule, given, schedule) : schedule;
    const [from, to] = [stored, record].map(
      (each) => each.schedule ?? scheduleOfParts({ ...partsOf(null), dates: [each.date] }),
    );
    listed.push(...daysChanged(thing.title, from, to, context));
  }
  return { record, listed };
}

// What a group's things do to the calendar. Gives the `additions`, the `changes` to stored records
// with what is `listed` of them, and the `held` pairs of a thing and the id of its record.
export async function planRecords(things, role, { pairs, find, isImported, ...context }, progress) {
  const { data, restores } = context;
  const { table } = RECORD_ROLES[role];
  const plan = { additions: [], changes: [], listed: [], held: [], deleted: 0 };

  function planThing(thing) {
    const receipt = pairs.get(thing);
    const stored = receipt && data[table].get(receipt.id);
    const shown = stored ?? recordExportedAs(thing.uid, data) ?? find(thing);
    if (!shown && (!receipt || restores)) return plan.additions.push(thing);
    if (!shown) plan.deleted += 1;

    // What another import brought becomes this one's too. What the user entered stays theirs.
    const isShared =
      shown && isImported(shown) && Boolean(shown.schedule) === Boolean(thing.schedule);
    const id = receipt?.id ?? (isShared && (shown.id ?? shown.date));
    if (id) plan.held.push({ id, thing });
    const update = stored
      ? updateOf(thing, receipt, stored, RECORD_ROLES[role], context)
      : isShared && thing.undecoded && decodingOf(thing, shown, RECORD_ROLES[role], context);
    if (update?.listed?.length > 0) {
      plan.changes.push(put(table, update.record));
      plan.listed.push(...update.listed);
    }
  }
  await progress.each(things, planThing);
  return {
    ...plan,
    added: plan.additions.length,
    updated: plan.changes.length,
    count: things.length,
  };
}

// Whether the span that a file stands for takes in this receipt's record.
export function liesIn(span, { table, id, date }, { repeats }) {
  const given = table === 'events' && repeats.find((each) => each.id === id)?.given;
  if (given) return date <= (span.to ?? date) && (given.last ?? LAST_DATE) >= (span.from ?? date);
  return table === 'birthdays' || isWithin(span, date);
}

// Takes out the records of receipts that their file no longer has. One that another import has too
// stays, and with `keepsEdited` so does one that the user has changed.
export async function withdrawRecords(receipts, { data, sharedIds, keepsEdited }, progress) {
  const plan = { changes: [], listed: [] };
  await progress.each(receipts, (receipt) => {
    const { table, id } = receipt;
    const role = roleOfTable(table);
    const stored = role && data[table].get(id);
    if (!stored || sharedIds.has(id)) return;
    const { thingOf, isAddedTo } = RECORD_ROLES[role];
    const thing = thingOf(stored, data);
    const stays =
      keepsEdited && (isAddedTo?.(stored) || fieldsThatDiffer(printOf(thing), receipt).length > 0);
    if (!stays) plan.changes.push(drop(table, id));
    plan.listed.push({
      type: stays ? 'kept' : 'removed',
      role,
      title: thing.title,
      dates: [thing.date],
    });
  });
  return plan;
}
