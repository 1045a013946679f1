// Names and titles are edited in single-line fields.
export const oneLine = (text) => text.replace(/[\t\n]+/g, ' ').trim();
