import * as v from 'valibot';
import { monthOf } from '../../utils/dates.js';
import { date, id, instant } from './fields.js';

export const tables = {
  photos: {
    label: 'items.kinds.photos',
    key: 'id',
    groupOf: (photo) => monthOf(photo.date),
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
  pendingPhotoDate: { schema: v.nullable(date), initial: null },
};
