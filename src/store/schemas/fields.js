import * as v from 'valibot';
import { ITEM_COLOURS } from '../../theme/colours.js';
import { isDate } from '../../utils/dates.js';

export const id = v.pipe(v.string(), v.nonEmpty());
export const date = v.custom(isDate);
export const instant = v.pipe(v.string(), v.isoTimestamp());
export const colour = v.picklist(ITEM_COLOURS);

export const wholeNumber = (min, max) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const timeOrOff = v.nullable(v.pipe(v.string(), v.isoTime()));
export const notify = v.strictObject({ dayBefore: timeOrOff, sameDay: timeOrOff });
