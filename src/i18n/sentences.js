export const joinDetails = (parts, t) => parts.filter(Boolean).join(t('common.dot'));

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

// "A, B, and 3 more". Only the first `limit` things are put into words, so a long list costs nothing.
export function listSome(things, limit, wordsOf, t) {
  const named = things.slice(0, limit).map((thing) => wordsOf(thing));
  const left = things.length - named.length;
  if (left > 0) named.push(t('common.andMore', { number: left }));
  return named.join(t('common.comma'));
}

// The start of a text that has no limit of its own, for a place that can show only a little.
export const clipped = (text, length) =>
  text.length > length ? `${text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '')}…` : text;
