import * as v from 'valibot';
import { id, instant } from './fields.js';
import { schedule } from './schedule.js';

const text = v.string();
const listOf = (fields) => v.array(v.strictObject(fields));

export const tables = {
  // What each import brought, as its file had it, so that the user's own edits can be told apart.
  imports: {
    since: 2,
    key: 'id',
    schema: v.strictObject({
      id,
      kind: v.picklist(['garbageTable', 'calendar', 'list', 'contacts']),
      // Of the file. Pasted text has none.
      name: text,
      area: text,
      importedAt: instant,
      // What the user chose in the preview, which is offered again for the next edition.
      roles: listOf({ key: text, role: text }),
      answers: listOf({ key: text, value: text }),
      // `given` is the file's days. `own` is what the user had in the rule, or null if imports made
      // it. Where the file `takesOver`, its days stand in for the user's repeat while they last.
      rules: listOf({
        id,
        key: text,
        given: schedule,
        own: v.nullable(schedule),
        takesOver: v.boolean(),
      }),
      repeats: listOf({ id, given: schedule }),
      // One short line for each other record, as thousands of objects would slow every start.
      receipts: v.array(text),
    }),
  },
};
