export const MEMO_INDEXES = [0, 1, 2];

const BLANK_PAGES = MEMO_INDEXES.map((index) => ({ index, title: '', body: '', updatedAt: null }));

// A page is stored only once something was written on it.
export const memoPage = (data, index) => data.memos.get(index) ?? BLANK_PAGES[index];

export const defaultMemoTitle = (index, t) => t('memo.defaultTitle', { number: index + 1 });

// An empty title stands for the default, so it follows the language.
export const memoTitle = ({ index, title }, t) => title || defaultMemoTitle(index, t);
