import { notAfter, notBefore, toDate, yearOf } from '../../utils/dates.js';
import { markedName } from '../month/marker.js';
import { spanText, turnRemarks } from '../rota/rotaText.js';
import { rotaItems } from '../rota/turns.js';
import { ruleLabel, rulesOfKind } from '../rules/rules.js';
import { linkToRecord, repeatedItems } from './parts.js';
import { ruleKind } from './rule.js';

// An item of a rota also has its `turn`.
function title({ record, turn }, t) {
  const label = ruleLabel(record, t);
  return turn ? t('rota.title', { label, name: turn.name }) : label;
}

// The name leads, as a narrow row loses its end.
function widgetName({ record, turn }, t) {
  const label = ruleLabel(record, t);
  if (!turn) return label;
  return t('rota.nameFirst', { label, name: turn.isOwn ? `★${turn.name}` : turn.name });
}

const common = ruleKind('duty', title);

const itemsIn = (data, range) =>
  rulesOfKind(data, 'duty').flatMap((record) =>
    record.rota
      ? rotaItems(record, data, range)
      : repeatedItems({ kind: 'duty', record }, data, range),
  );

function marker({ record: { mark, label, colour, shift }, turn }, { t }) {
  if (turn?.isOwn) return { icon: 'star', words: turn.name, colour, style: 'tinted' };
  if (turn) return { words: turn.name, colour, style: 'quiet' };
  const named = { ...markedName(mark, label || mark || t('items.duty')), colour };
  if (!shift) return { ...named, style: 'tinted' };
  return { ...named, style: shift.isOff ? 'quiet' : 'solid', leads: true, tintsDay: shift.isOff };
}

function editorOf({ rota, shift }) {
  if (rota) return '/rule/rota';
  return shift ? '/rule/shift' : '/rule/form';
}

// Beside a shift that is called "Off", a skipped day must not read as a day off.
const SHIFT_WORDING = {
  skip: 'roster.shift.erase',
  skipped: 'roster.shift.erasedOn',
  edit: 'roster.shift.edit',
};

function wording(record) {
  if (record.rota) return { edit: 'rota.edit' };
  return record.shift ? SHIFT_WORDING : common.series.wording(record);
}

const rotationText = ({ shift }, patterns, t) =>
  shift && patterns[0].type === 'cycle' && t('roster.rotation.title');

const beginsItsBand = ({ date, span }) => !span || span.first === date;

function rings(item) {
  const { rota, shift } = item.record;
  if (!item.turn) return !shift?.isOff;
  return beginsItsBand(item) && (item.turn.isOwn || rota.remindsOfAll || rota.ownName === '');
}

// No repeat rule can say who is on, so a calendar file gets each day or band of a rota by itself.
// The last year comes first, so that turns are counted only once.
function* yearsOfRota(rule, data, lastYear) {
  const first = notAfter(rule.rota.lineups[0].from, rule.schedule.first);
  for (let year = lastYear; year >= yearOf(first); year -= 1) {
    const range = { from: notBefore(toDate(year, 1, 1), first), to: toDate(year, 12, 31) };
    yield rotaItems(rule, data, range).filter(beginsItsBand);
  }
}

const split = ({ record }, data, lastYear) => record.rota && yearsOfRota(record, data, lastYear);

export const duty = {
  ...common,
  label: 'items.duty',
  look: { icon: 'briefcase', colour: 'violet' },
  itemsIn,
  marker,
  details: (item, t) => [
    ...(item.turn ? turnRemarks(item.turn, t) : []),
    item.span && spanText(item.span, t),
    ...common.details(item, t),
  ],
  link: (item) => linkToRecord(editorOf(item.record))(item),
  widgetName,
  series: { ...common.series, wording, text: rotationText },
  reminder: {
    ...common.reminder,
    notifyOf: (item) => (rings(item) ? item.record.notify : null),
  },
  exported: { ...common.exported, split },
};
