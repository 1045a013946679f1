const hasNews = ({ items, national, company, isWorking }) =>
  items.length > 0 || national || company || isWorking;

// The agenda days that have something to tell. Today stands among them even when it has not.
export function journalDays(days, { showsGarbage, today }) {
  const shown = days.map((day) => ({
    ...day,
    items: day.items.filter(({ kind }) => showsGarbage || kind !== 'garbage'),
  }));
  return shown.some(hasNews) ? shown.filter((day) => hasNews(day) || day.date === today) : [];
}
