export const sumOf = (items, field) => items.reduce((sum, item) => sum + item[field], 0);
