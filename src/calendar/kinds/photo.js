import { datedItems, linkToRecord } from './parts.js';
import { foldedOnce, searchEntry } from './searchParts.js';

const look = { icon: 'camera', colour: 'grey' };
const captionOf = foldedOnce((record) => record.caption);

const entries = ({ photos }) =>
  photos
    .all()
    .filter(({ caption }) => caption !== '')
    .map((record) =>
      searchEntry({ kind: 'photo', record, date: record.date, title: captionOf(record) }),
    );

export const photo = {
  label: 'items.kinds.photos',
  look,
  reads: { tables: ['photos'], settings: [] },
  itemsIn: ({ photos }, range) => datedItems('photo', photos, range),
  lookOf: () => look,
  marker: () => ({ icon: look.icon, words: '', colour: 'accent', style: 'corner' }),
  title: (_, t) => t('items.photo'),
  details: ({ record }) => [record.caption],
  link: linkToRecord('/photo/[id]'),
  widgetName: null,
  series: null,
  reminder: null,
  search: { entries },
  exported: null,
  home: null,
};
