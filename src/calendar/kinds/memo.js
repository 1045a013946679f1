import { formatDate } from '../../i18n/formatDate.js';
import { clipped } from '../../i18n/sentences.js';
import { sortedBy } from '../../utils/collections.js';
import { localDate } from '../../utils/dates.js';
import { memoTitle } from '../memos.js';
import { foldedOnce, searchEntry } from './searchParts.js';

const CAPTION_LENGTH = 40;

const look = { icon: 'document-text', colour: 'gold' };
const titleOf = foldedOnce((record) => record.title);
const bodyOf = foldedOnce((record) => record.body);

const link = ({ record }) => `/memo?page=${record.index + 1}`;

const entryOf = (record) =>
  searchEntry({
    kind: 'memo',
    record,
    date: localDate(new Date(record.updatedAt)),
    title: titleOf(record),
    note: bodyOf(record),
  });

function caption({ memos }, { t }) {
  const written = memos.all().filter(({ title, body }) => title || body);
  const latest = sortedBy(written, ({ updatedAt }) => updatedAt).at(-1);
  return [latest ? clipped(memoTitle(latest, t), CAPTION_LENGTH) : t('memo.blankCaption')];
}

export const memo = {
  label: 'items.kinds.memos',
  look,
  reads: null,
  itemsIn: null,
  lookOf: () => look,
  marker: null,
  title: ({ record }, t) => memoTitle(record, t),
  details: () => [],
  link,
  widgetName: null,
  series: null,
  reminder: null,
  search: {
    entries: ({ memos }) => memos.all().map(entryOf),
    linkToMatch: (entry, { start, end }) => `${link(entry)}&start=${start}&end=${end}`,
    dateLine: ({ date }, _, t) => t('memo.edited', { date: formatDate(date, 'shortWithYear', t) }),
  },
  exported: null,
  home: { label: 'memo.title', href: '/memo', caption },
};
