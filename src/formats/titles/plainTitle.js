// Emoji, with the marks that shape them, and the signs that decorate a title.
const PICTURES = /[\u25A0-\u27BF\u2B00-\u2BFF\uFE0F\u200D]|[\uD83C-\uD83E][\uDC00-\uDFFF]/g;
const REMARK = /[(（【[][^)）】\]]{0,60}[)）】\]]/g;

export const withoutPictures = (title) => title.replace(PICTURES, '').trim() || title;

// A title that is all in brackets loses only those.
export const withoutRemarks = (title) =>
  title.replace(REMARK, ' ').trim() || title.replace(/[(（【[)）】\]]/g, ' ').trim();

// True of 遠足（中止）, but not of 遠足（雨天中止）.
export const namesCancelled = (words) =>
  /(?:^|[(（【[→※])(?:中止|cancell?ed)(?:$|[)）】\]])/i.test(words);

// A sign or a number in a table's cell, which means something only by the table's key.
export const isCode = (title) =>
  /^(?:[a-zａ-ｚ]?[\d０-９]{1,2}|[a-zａ-ｚ①-⑳○◯〇●◎△▲▽▼□■◇◆☆★✓✔レ燃可不資埋粗プペビ]|true|false)$/i.test(
    title,
  );
