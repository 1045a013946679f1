import { clipped } from '../../i18n/sentences.js';
import { isReminderOn } from '../reminders/notify.js';
import { ruleLabel, ruleLook, rulesOfKind } from '../rules/rules.js';
import { linkToRecord, movedFromText, repeatedItems } from './parts.js';
import { ruleEntries } from './ruleSearch.js';

const NOTE_IN_REMINDER = 60;

const withNote = (name, { note }, t) =>
  note ? t('rule.withNote', { name, note: clipped(note, NOTE_IN_REMINDER) }) : name;

// What garbage and duty have in common.
export function ruleKind(kind, title = ({ record }, t) => ruleLabel(record, t)) {
  const seriesIn = (data) => rulesOfKind(data, kind).map((record) => ({ kind, record }));
  return {
    reads: { tables: ['rules'], settings: ['yearEndBreak'] },
    itemsIn: (data, range) => seriesIn(data).flatMap((each) => repeatedItems(each, data, range)),
    lookOf: ({ record }) => ruleLook(record),
    title,
    details: (item, t) => [item.record.note, movedFromText(item, t)],
    link: linkToRecord('/rule/form'),
    widgetName: title,
    series: { table: 'rules', wording: () => ({ edit: 'rule.edit' }) },
    reminder: {
      notifyOf: ({ record }) => record.notify,
      isWanted: (data) => rulesOfKind(data, kind).some(({ notify }) => isReminderOn(notify)),
      name: (item, t) => withNote(title(item, t), item.record, t),
    },
    search: {
      entries: (data, today, t) =>
        seriesIn(data).flatMap((series) => ruleEntries(series, { data, today, t, title })),
    },
    exported: { items: seriesIn },
    home: null,
  };
}
