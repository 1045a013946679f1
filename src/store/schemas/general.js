import * as v from 'valibot';
import { instant, wholeNumber } from './fields.js';

export const settings = {
  weekStart: { schema: v.picklist([0, 1]), initial: 0 },
  fiscalStartMonth: { schema: wholeNumber(1, 12), initial: 4 },
  language: { schema: v.picklist(['system', 'en', 'ja']), initial: 'system' },
  theme: { schema: v.picklist(['system', 'light', 'dark']), initial: 'system' },
  reportErrors: { schema: v.boolean(), initial: true },
  monthView: { schema: v.picklist(['grid', 'journal']), initial: 'grid' },
  journalShowsGarbage: { schema: v.boolean(), initial: true },
  // Android can replay the tap on an old reminder, even in a new process.
  openedReminders: { schema: v.array(v.string()), initial: [] },
  lastBackupAt: { schema: v.nullable(instant), initial: null },
};
