import { useMemo } from 'react';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useSetting, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { range } from '../../utils/collections.js';
import { addMonths } from '../../utils/dates.js';

// The `pages` of `count` months from `first`, with what there is to choose in those months.
// Null until there is a `layout`, which loadPageLayout gives.
export function usePages(layout, { first, count, topics, withNotes }) {
  const t = useT();
  const today = useToday();
  const data = useCalendarData();
  const weekStart = useSetting('weekStart');
  const showsRokuyo = useSetting('showsRokuyo');
  const showsEra = useSetting('showsEra');

  const months = useMemo(
    () =>
      layout &&
      range(0, count - 1).map((later) =>
        layout.readMonth(data, addMonths(first, later), { weekStart, showsRokuyo, showsEra }, t),
      ),
    [layout, data, first, count, weekStart, showsRokuyo, showsEra, t],
  );
  return useMemo(() => {
    if (!months) return null;
    const choices = { topics: topics.map(({ value }) => value), withNotes, today, t };
    return {
      pages: months.map((month) => layout.layPage(month, choices)),
      ...layout.choicesIn(months, choices.topics),
    };
  }, [layout, months, topics, withNotes, today, t]);
}
