// Names and titles are edited in single-line fields.
export const oneLine = (text) => text.replace(/[\0-\x1F]+/g, ' ').trim();
