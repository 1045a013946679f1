import { markOf } from '../../calendar/automaticLook.js';
import { closuresFor } from '../../calendar/holidays/holidays.js';
import { ruleLabel, ruleLook } from '../../calendar/rules.js';
import { nextDates } from '../../calendar/schedule/recurrence.js';
import { garbageTypeOf } from '../../formats/garbageTable/garbageNames.js';
import { translatorFor } from '../../i18n/index.js';
import { put } from '../../store/changes.js';
import { sortedBy } from '../../utils/collections.js';
import { appearanceOf, MAX_LABEL } from '../rules.js';
import { combinedSchedule, spanOf, updatedOrExtended } from './mergeSchedules.js';
import { importedId, nameKey, shortened } from './names.js';
import { recordExportedAs } from './ownExport.js';
import { DATES_SHOWN } from './upcoming.js';

const isNamedAfter = (rule, { key }) =>
  ['en', 'ja'].some((language) => nameKey(ruleLabel(rule, translatorFor(language))) === key);

// The rule that an earlier import made of this group, or else one of the same name.
export const ruleOfGroup = (rules, group) =>
  rules.find((rule) => rule.id === importedId(rule.kind, group.key)) ??
  sortedBy(rules, (rule) => rule.schedule.last !== null).find((rule) => isNamedAfter(rule, group));

// The user's "Burnable" is the town's 燃やすごみ. Other kinds differ from town to town,
// so there only a rule without a name of its own is taken for the same thing.
function ruleOfSameType(rules, group, groups) {
  const type = garbageTypeOf(group.title);
  const others = groups.filter((other) => other !== group && other.role === 'garbage');
  if (type === 'other' || others.some(({ title }) => garbageTypeOf(title) === type)) return null;
  return rules.find(
    (rule) =>
      rule.garbageType === type &&
      (rule.label === '' || type === 'burnable') &&
      !others.some((other) => ruleOfGroup([rule], other)),
  );
}

function newRule({ key, title }, kind, schedule, { data, choices, createdAt }) {
  const draft = {
    kind,
    garbageType: garbageTypeOf(title),
    label: shortened(title, MAX_LABEL),
    mark: markOf({ name: title, mark: '' }),
  };
  // The id is taken when the user has turned an imported rule into the other kind.
  let id = importedId(kind, key);
  while (data.rules.get(id)) id = importedId(id);
  return {
    id,
    ...appearanceOf(draft),
    note: '',
    schedule,
    notify: choices.notify,
    rota: null,
    shift: null,
    createdAt,
  };
}

function outcomeOf(group, kind, incoming, context) {
  const { data, groups, changesFrom, t } = context;
  const original = recordExportedAs(group.entries[0].uid, data);
  if (original?.kind === kind) return { rule: original };

  const rules = data.rules.all().filter((rule) => rule.kind === kind);
  const stored = ruleOfGroup(rules, group) ?? ruleOfSameType(rules, group, groups);
  if (!stored) {
    const rule = newRule(group, kind, incoming, context);
    return { rule, added: 1, shortenedTo: rule.label === group.title ? null : MAX_LABEL };
  }
  const { from, to } = spanOf(incoming);
  const span = { from: from > changesFrom ? from : changesFrom, to };
  const update = updatedOrExtended(stored.schedule, incoming, span, closuresFor(data, kind));
  if (!update) return { rule: stored, isOver: to !== null && to < context.today };
  return {
    rule: {
      ...stored,
      label: stored.label || shortened(group.title, MAX_LABEL),
      schedule: update.schedule,
    },
    updated: 1,
    replaces: { name: ruleLabel(stored, t), ...span, lost: update.lost },
  };
}

// A group as one garbage or duty rule: a new one, or an update of the one that it matches.
export function planRule(group, kind, context) {
  const schedule = combinedSchedule(group.entries);
  const { rule, ...outcome } = outcomeOf(group, kind, schedule, context);
  return {
    ...outcome,
    schedule,
    look: ruleLook(rule),
    next: nextDates(rule.schedule, context.today, DATES_SHOWN, closuresFor(context.data, kind)),
    takesReminder: outcome.added > 0,
    changes: outcome.added || outcome.updated ? [put('rules', rule)] : [],
  };
}
