import * as v from 'valibot';
import { date, instant, wholeNumber } from './fields.js';

// Someone may have to change these just to read what a restore has brought.
const ofView = (schema, initial) => ({ schema, initial, isIncidental: true });

export const settings = {
  weekStart: ofView(v.picklist([0, 1]), 0),
  language: ofView(v.picklist(['system', 'en', 'ja']), 'system'),
  theme: ofView(v.picklist(['system', 'light', 'dark']), 'system'),
  textSize: ofView(v.picklist(['system', 'large', 'larger', 'largest']), 'system'),
  signsOnly: ofView(v.boolean(), false),
  showsRokuyo: ofView(v.boolean(), false),
  showsEra: ofView(v.boolean(), false),
  monthView: ofView(v.picklist(['grid', 'journal']), 'grid'),
  journalShowsGarbage: ofView(v.boolean(), true),
  fiscalStartMonth: { schema: wholeNumber(1, 12), initial: 4 },
  reportErrors: { schema: v.boolean(), initial: true },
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
        lastBackupAt: v.nullable(instant),
        records: v.looseObject({ photos: v.array(v.looseObject({ fileName: v.string() })) }),
      }),
    ),
    initial: null,
    ofDevice: true,
  },
};
