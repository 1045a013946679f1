import * as v from 'valibot';
import { GARBAGE_TYPES } from '../../calendar/rules/garbageTypes.js';
import { isDate } from '../../utils/dates.js';
import { colour, date, id, instant, notify, wholeNumber } from './fields.js';
import { schedule } from './schedule.js';

export const RULE_KINDS = ['garbage', 'duty'];
export const ROTA_CHANGES = ['occurrence', 'week', 'month'];

const position = wholeNumber(0, Number.MAX_SAFE_INTEGER);

// From its date until the next lineup's, `names` take the turns in order. Turns count from 0,
// which falls to the name at `startsAt`. A weekly turn begins on `weekday`. A handover gives one
// turn to another name.
const lineup = v.strictObject({
  from: date,
  changes: v.picklist(ROTA_CHANGES),
  weekday: wholeNumber(0, 6),
  names: v.pipe(v.array(v.string()), v.nonEmpty()),
  startsAt: position,
  handovers: v.array(v.strictObject({ turn: position, name: v.string() })),
});

const areInOrder = (lineups) =>
  lineups.slice(1).every(({ from }, index) => from > lineups[index].from);

const rota = v.strictObject({
  lineups: v.pipe(v.array(lineup), v.nonEmpty(), v.check(areInOrder)),
  ownName: v.string(),
  remindsOfAll: v.boolean(),
  pausesAtYearEnd: v.boolean(),
});

// `place` orders the roster's keys, and is null once the shift has ended.
const shift = v.strictObject({ place: v.nullable(position), isOff: v.boolean() });

const fitsItsKind = (rule) =>
  rule.kind === 'duty'
    ? rule.garbageType === null && !(rule.rota && rule.shift)
    : rule.garbageType !== null && !rule.rota && !rule.shift;

export const tables = {
  rules: {
    label: 'items.kinds.rules',
    key: 'id',
    schema: v.pipe(
      v.strictObject({
        id,
        kind: v.picklist(RULE_KINDS),
        garbageType: v.nullable(v.picklist(Object.keys(GARBAGE_TYPES))),
        label: v.string(),
        mark: v.string(),
        note: v.string(),
        colour,
        schedule,
        notify,
        rota: v.nullable(rota),
        shift: v.nullable(shift),
        createdAt: instant,
      }),
      v.check(fitsItsKind),
    ),
  },
};

const monthDay = v.pipe(
  v.string(),
  v.check((value) => isDate(`2000-${value}`)),
);

export const settings = {
  stampsInOrder: { schema: v.boolean(), initial: false, isIncidental: true },
  yearEndBreak: {
    schema: v.nullable(v.strictObject({ from: monthDay, to: monthDay })),
    initial: null,
  },
};
