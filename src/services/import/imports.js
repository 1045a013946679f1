import { leastUsedColour } from '../../calendar/automaticLook.js';
import { isImportedId } from '../../calendar/events/events.js';
import { isReminderOn, NO_REMINDER } from '../../calendar/reminders/notify.js';
import { ALL_DATES } from '../../formats/schedules/spans.js';
import { importedId } from '../../formats/titles/names.js';
import { drop, put, putsOf, setting } from '../../store/changes.js';
import { withChanges } from '../../store/data.js';
import { sortedBy } from '../../utils/collections.js';
import { isSame } from '../../utils/merging.js';
import { runJob } from '../jobs.js';
import { askToRemind } from '../reminders/reminders.js';
import { keepingTurns } from '../rota/closedDays.js';
import { translatorOf } from '../settings.js';
import { idsHeldBy, printOf, readReceipt, receiptLine, receiptsOf } from './editions/receipts.js';
import { planOf } from './plan/planImport.js';
import { withdrawRecords } from './plan/planRecords.js';
import { withdrawShare } from './plan/planRules.js';
import { RECORD_ROLES } from './plan/recordRoles.js';
import { shiftsAfterRemoval } from './plan/settleShifts.js';

const NOT_SAVED = 'importing.notSaved';
const LASTING_QUESTIONS = ['code', 'fortnight'];

// The events of one import share a colour.
function eventColourOf({ items }, data) {
  const [held] = items.find((item) => item.role === 'event' && item.held.length > 0)?.held ?? [];
  return (held && data.events.get(held.id)?.colour) || leastUsedColour(data);
}

async function recordChanges({ store, device }, plan, { notify }, progress) {
  const data = store.data();
  const context = { data, colour: eventColourOf(plan, data), notify: notify.event };
  const salt = device.newId();
  const changes = [];
  const receipts = plan.carried.receipts.map(receiptLine);
  const carriedIds = new Set(plan.carried.receipts.map(({ id }) => id));
  const repeats = plan.replaced?.repeats.filter(({ id }) => carriedIds.has(id)) ?? [];

  for (const item of plan.items.filter(({ role }) => RECORD_ROLES[role])) {
    const { table, maker } = RECORD_ROLES[item.role];
    const make = maker(context);
    function hold({ id, thing }) {
      receipts.push(receiptLine({ table, id, ...thing.print }));
      if (thing.schedule) repeats.push({ id, given: thing.schedule });
    }
    function add(thing) {
      changes.push(put(table, make(importedId(salt, changes.length), thing)));
      hold({ id: changes.at(-1).key, thing });
    }
    await progress.each(item.held, hold);
    await progress.each(item.additions, add, item.added / (plan.totals.added || 1));
  }
  return {
    changes: [...changes, ...plan.items.flatMap((item) => item.changes ?? [])],
    receipts,
    repeats,
  };
}

function ruleChanges({ rules }, plan, { notify }) {
  const withReminder = (rule) => ({
    ...rule,
    notify: rule.shift?.isOff ? NO_REMINDER : notify[rule.kind],
  });
  return plan.rules
    .filter((rule) => !isSame(rule, rules.get(rule.id)))
    .map((rule) => put('rules', rules.get(rule.id) ? rule : withReminder(rule)));
}

const aboutFile = ({ source, area, questions, answers }, { items }) => ({
  kind: source.kind,
  name: source.name,
  area: area?.name ?? '',
  roles: items
    .filter(({ group, role }) => role && role !== group.role)
    .map(({ group, role }) => ({ key: group.key, role })),
  answers: questions
    .filter(({ kind, key }) => LASTING_QUESTIONS.includes(kind) && answers[key])
    .map(({ key }) => ({ key, value: answers[key] })),
});

// A file that only calls things off leaves nothing to remember. One that corrects a category of a
// table is remembered as that table.
function memoryChanges({ device }, preview, plan, { receipts, repeats }) {
  const { replaced, items, carried } = plan;
  const id = replaced?.id ?? device.newId();
  const rules = [...items.flatMap(({ share }) => share ?? []), ...carried.shares];
  if (rules.length + receipts.length === 0) return replaced ? [drop('imports', id)] : [];
  const { isFormer, ...about } = (preview.keepsOtherRules && replaced) || aboutFile(preview, plan);
  const importedAt = new Date().toISOString();
  return [put('imports', { ...about, id, importedAt, rules, repeats, receipts })];
}

// Plans again on the data as it is now, so that a second tap or another tab adds nothing. It resolves
// once everything is stored, and gives the `plan` that was carried out.
export const commitImport = (app, preview, choices, watcher) =>
  runJob(app, watcher, NOT_SAVED, (progress) =>
    app.store.exclusively(async () => {
      progress.expect(2);
      const plan = await planOf(app, preview, choices, progress);
      if (!plan.hasEffect) return {};
      const { changes, ...held } = await recordChanges(app, plan, choices, progress);
      const data = app.store.data();
      const setsBreak =
        plan.items.some(({ role }) => role === 'garbage') &&
        !isSame(choices.yearEndBreak, data.settings.yearEndBreak);
      const all = [
        ...changes,
        ...ruleChanges(data, plan, choices),
        ...plan.changes,
        ...(setsBreak ? [setting('yearEndBreak', choices.yearEndBreak)] : []),
        ...memoryChanges(app, preview, plan, held),
      ];
      const undo = await app.store.commitDurably(keepingTurns(app.store.getState(), all), progress);
      const rings = ({ role, added }) =>
        added > 0 && isReminderOn(choices.notify[role] ?? NO_REMINDER);
      if (plan.items.some(rings)) askToRemind(app);
      return { plan, undo };
    }),
  );

// Format 1 remembered no imports, and its one-offs had a type that could delete them all.
// They are listed as one import instead.
function unrememberedImport({ imports, events }, t) {
  const held = new Set(
    imports.all().flatMap(({ receipts }) => receipts.map((line) => readReceipt(line).id)),
  );
  const left = events
    .all()
    .filter(({ id, typeId }) => isImportedId(id) && !typeId && !held.has(id));
  if (left.length === 0) return [];
  return {
    id: 'unremembered',
    kind: 'calendar',
    name: t('importing.list.otherEvents'),
    area: '',
    importedAt: left[0].createdAt,
    rules: [],
    receipts: left.map((event) =>
      receiptLine({ table: 'events', id: event.id, ...printOf(event) }),
    ),
  };
}

export const importsByAge = (data, t) =>
  sortedBy(data.imports.all(), ({ importedAt }) => importedAt)
    .reverse()
    .concat(unrememberedImport(data, t));

export const countsOfImport = ({ rules, receipts }) => ({
  rule: rules.length,
  ...Object.fromEntries(
    Object.entries(RECORD_ROLES).map(([role, { table }]) => [
      role,
      receipts.filter((line) => line.startsWith(table)).length,
    ]),
  ),
});

// Takes out all that an import brought. Days that the user or another import put into its rules
// stay, and a repeat or a shift that it had taken the place of comes back.
export const removeImport = (app, id, watcher) =>
  runJob(app, watcher, NOT_SAVED, async (progress) => {
    progress.expect(1);
    const { imports } = app.store.data();
    const listed = importsByAge(app.store.data(), translatorOf(app.store.getState()));
    const replaced = listed.find((each) => each.id === id);
    if (!replaced) return {};
    const receipts = await receiptsOf(replaced, progress);
    const sharedIds = await idsHeldBy(
      imports.all().filter((each) => each !== replaced),
      progress,
    );
    const records = await withdrawRecords(
      receipts,
      { data: app.store.data(), sharedIds },
      progress,
    );

    const state = app.store.getState();
    const context = { ...state, t: translatorOf(state), replaced, span: ALL_DATES };
    const rules = replaced.rules
      .map((share) => withdrawShare(share, context))
      .flatMap(({ rule, removal }) => removal ?? (rule ? put('rules', rule) : []));
    const roster = shiftsAfterRemoval(
      replaced,
      receipts,
      state.data,
      withChanges(state.data, rules),
    );
    const changes = keepingTurns(state, [
      ...records.changes,
      ...rules,
      ...putsOf(roster),
      drop('imports', id),
    ]);
    return { undo: await app.store.commitDurably(changes, progress) };
  });
