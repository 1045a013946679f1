import * as v from 'valibot';
import { date, instant, wholeNumber } from './fields.js';

export const settings = {
  weekStart: { schema: v.picklist([0, 1]), initial: 0 },
  fiscalStartMonth: { schema: wholeNumber(1, 12), initial: 4 },
  language: { schema: v.picklist(['system', 'en', 'ja']), initial: 'system' },
  theme: { schema: v.picklist(['system', 'light', 'dark']), initial: 'system' },
  textSize: { schema: v.picklist(['system', 'large', 'larger', 'largest']), initial: 'system' },
  signsOnly: { schema: v.boolean(), initial: false },
  showsRokuyo: { schema: v.boolean(), initial: false },
  showsEra: { schema: v.boolean(), initial: false },
  reportErrors: { schema: v.boolean(), initial: true },
  monthView: { schema: v.picklist(['grid', 'journal']), initial: 'grid', isIncidental: true },
  journalShowsGarbage: { schema: v.boolean(), initial: true, isIncidental: true },
  // Null until the user has chosen.
  panelFolded: { schema: v.nullable(v.boolean()), initial: null, ofDevice: true },
  welcomeDismissed: { schema: v.boolean(), initial: false, ofDevice: true },
  // Android can replay the tap on an old reminder, even in a new process.
  openedReminders: { schema: v.array(v.string()), initial: [], ofDevice: true },
  lastBackupAt: { schema: v.nullable(instant), initial: null, ofDevice: true },
  // The day of the first change after a backup, and whether the panel has spoken of it.
  notBackedUp: {
    schema: v.nullable(
      v.strictObject({ since: date, afterBackup: v.nullable(instant), wasSaid: v.boolean() }),
    ),
    initial: null,
    ofDevice: true,
  },
  // The records that the last restore replaced, for as long as it can be undone.
  beforeRestore: {
    schema: v.nullable(
      v.strictObject({
        format: v.number(),
        records: v.looseObject({ photos: v.array(v.looseObject({ fileName: v.string() })) }),
      }),
    ),
    initial: null,
    ofDevice: true,
  },
};
