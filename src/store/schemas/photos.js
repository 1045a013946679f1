import * as v from 'valibot';
import { areUnique, groupInto } from '../../utils/collections.js';
import { monthOf } from '../../utils/dates.js';
import { date, id, instant } from './fields.js';

export const MAX_PHOTOS_A_DAY = 3;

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
      cameraRollId: v.nullable(v.string()),
      caption: v.string(),
      takenAt: instant,
    }),
  },
};

export const settings = {
  pendingPhotoDate: { schema: v.nullable(date), initial: null, ofDevice: true },
};
