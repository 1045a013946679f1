import * as v from 'valibot';
import { areUnique, groupInto } from '../../utils/collections.js';
import { monthOf } from '../../utils/dates.js';
import { date, id, instant } from './fields.js';

export const MAX_PHOTOS_A_DAY = 3;

const PICKERS = ['camera', 'library'];

export const tables = {
  photos: {
    label: 'items.kinds.photos',
    key: 'id',
    groupOf: (photo) => monthOf(photo.date),
    goTogether: (photos) =>
      areUnique(photos.map(({ fileName }) => fileName)) &&
      [...groupInto(photos, (photo) => photo.date).values()].every(
        (day) => day.length <= MAX_PHOTOS_A_DAY,
      ),
    schema: v.strictObject({
      id,
      date,
      // A bare name, so that no record can point outside the photo folder.
      fileName: v.pipe(v.string(), v.regex(/^[\w-]+\.\w+$/)),
      // How it came to this device.
      source: v.picklist([...PICKERS, 'backup']),
      cameraRollId: v.nullable(v.string()),
      caption: v.string(),
      takenAt: instant,
    }),
  },
};

export const settings = {
  // What the open camera or library is for, as Android may end the app behind it.
  pendingPhoto: {
    schema: v.nullable(v.strictObject({ date, source: v.picklist(PICKERS), openedAt: instant })),
    initial: null,
    ofDevice: true,
  },
};
