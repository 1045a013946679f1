import { memoPage } from '../calendar/memos.js';
import { put } from '../store/changes.js';

// Changes one field of the page as it is now, which another tab may have changed too.
function changeMemo({ store }, index, field, text) {
  const page = memoPage(store.data(), index);
  if (page[field] !== text) {
    store.commit([put('memos', { ...page, [field]: text, updatedAt: new Date().toISOString() })]);
  }
  return { text };
}

export const renameMemo = (app, index, title) => changeMemo(app, index, 'title', title.trim());

export const writeMemo = (app, index, body) => changeMemo(app, index, 'body', body);

// The title stays. Undo puts the old text in front of whatever was written since.
export function clearMemo(app, index) {
  const body = () => memoPage(app.store.data(), index).body;
  const cleared = body();
  if (cleared === '') return {};
  writeMemo(app, index, '');
  return { undo: () => writeMemo(app, index, [cleared, body()].filter(Boolean).join('\n')) };
}
