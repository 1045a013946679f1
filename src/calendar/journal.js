// The agenda days that have something to tell.
export const journalDays = (days, showsGarbage) =>
  days
    .map((day) => ({
      ...day,
      items: day.items.filter(({ kind }) => showsGarbage || kind !== 'garbage'),
    }))
    .filter(({ items, national, company }) => items.length > 0 || national || company);
