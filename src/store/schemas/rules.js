import * as v from 'valibot';
import { GARBAGE_TYPES } from '../../calendar/garbageTypes.js';
import { isDate } from '../../utils/dates.js';
import { colour, id, instant, notify } from './fields.js';
import { schedule } from './schedule.js';

export const RULE_KINDS = ['garbage', 'duty'];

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
        createdAt: instant,
      }),
      v.check((rule) => (rule.kind === 'duty') === (rule.garbageType === null)),
    ),
  },
};

const monthDay = v.pipe(
  v.string(),
  v.check((value) => isDate(`2000-${value}`)),
);

export const settings = {
  yearEndBreak: {
    schema: v.nullable(v.strictObject({ from: monthDay, to: monthDay })),
    initial: null,
  },
};
